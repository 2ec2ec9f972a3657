import {
  CircleSymbolizer,
  GroupSymbolizer,
  leafletLayer,
  LineSymbolizer,
  OffsetTextSymbolizer,
  Padding,
  PolygonSymbolizer,
  TextPlacements,
} from "protomaps-leaflet";
import mapColors from "@assets/mapColors";
import typography from "@assets/typography";
import { MAX_ZOOM } from "@utils/map/camera";

/** A town's `magnitude` is the rounded base-10 logarithm of its population. */
const CITY_MAGNITUDE = 6;
const TOWN_FONT = `400 11px ${typography.caption.fontFamily}, sans-serif`;
const CITY_FONT = `400 13px ${typography.caption.fontFamily}, sans-serif`;
/** Has a letter from each subset of the font that town names use. */
const FONT_SAMPLE_TEXT = "ałế";

const PAINT_RULES = [
  {
    dataLayer: "land",
    // The stroke closes the gaps between countries, which are simplified separately.
    symbolizer: new PolygonSymbolizer({ fill: mapColors.land, stroke: mapColors.land, width: 1 }),
  },
  { dataLayer: "borders", symbolizer: new LineSymbolizer({ color: mapColors.border, width: 0.8 }) },
];

const LABEL_RULES = [
  {
    dataLayer: "towns",
    filter: (zoom, { props }) => props.minZoom <= zoom,
    sort: (first, second) => first.minZoom - second.minZoom,
    symbolizer: new Padding(
      4,
      new GroupSymbolizer([
        new CircleSymbolizer({ radius: 2, fill: mapColors.town }),
        new OffsetTextSymbolizer({
          labelProps: ["name"],
          font: (_zoom, { props }) => (props.magnitude >= CITY_MAGNITUDE ? CITY_FONT : TOWN_FONT),
          fill: mapColors.label,
          stroke: mapColors.land,
          width: 1.25,
          lineHeight: 1.45,
          maxLineChars: 18,
          offsetY: -5,
          placements: [TextPlacements.N],
        }),
      ]),
    ),
  },
];

/** Draws the server's own tiles of coasts, lakes, borders and towns. */
const addOverviewLayer = ({ map, client, serverUrl, basemap: { version, maxZoom } }) => {
  // With a URL in place of this PMTiles interface, the layer leaves a failed tile blank for good.
  const tileSource = {
    getZxy: async (z, x, y, signal) => ({
      data: await client.sendRequest({
        url: `${serverUrl}/basemap/tiles/${z}/${x}/${y}`,
        params: { v: version },
        responseType: "arraybuffer",
        signal,
      }),
    }),
  };
  leafletLayer({
    url: tileSource,
    maxDataZoom: maxZoom,
    maxZoom: MAX_ZOOM,
    updateWhenIdle: false,
    backgroundColor: mapColors.water,
    paintRules: PAINT_RULES,
    labelRules: LABEL_RULES,
    tasks: [Promise.allSettled([document.fonts.load(TOWN_FONT, FONT_SAMPLE_TEXT)])],
  }).addTo(map);
};

export default addOverviewLayer;
