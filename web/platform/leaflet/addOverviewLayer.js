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
import palette from "@assets/palette";
import typography from "@assets/typography";
import { unprojectPoint } from "@common/mercator";
import { STREET_ZOOM } from "@utils/map/camera";
import { MIN_POINTER_ZOOM } from "@utils/map/selectTownPointers";
import createLandSymbolizer from "./createLandSymbolizer";

/** A town's `magnitude` is the rounded base-10 logarithm of its population. */
const CITY_MAGNITUDE = 6;
const TOWN_FONT = `400 11px ${typography.caption.fontFamily}, sans-serif`;
const CITY_FONT = `400 13px ${typography.caption.fontFamily}, sans-serif`;
/** Has a letter from each subset of the font that town names use. */
const FONT_SAMPLE_TEXT = "ałế";

/** Below this zoom level, a coast's corners are too small to see and too many to round quickly. */
const MIN_ROUNDED_ZOOM = 9;

const PAINT_RULES = [
  {
    dataLayer: "land",
    maxzoom: MIN_ROUNDED_ZOOM - 1,
    symbolizer: new PolygonSymbolizer({ fill: mapColors.land }),
  },
  {
    dataLayer: "land",
    minzoom: MIN_ROUNDED_ZOOM,
    symbolizer: createLandSymbolizer(mapColors.land),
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
        new CircleSymbolizer({
          radius: 1.75,
          fill: palette.surface,
          stroke: mapColors.town,
          width: 1.25,
        }),
        new OffsetTextSymbolizer({
          labelProps: ["name"],
          font: (_zoom, { props }) => (props.magnitude >= CITY_MAGNITUDE ? CITY_FONT : TOWN_FONT),
          fill: mapColors.label,
          stroke: mapColors.land,
          width: 1.25,
          lineHeight: 1.45,
          maxLineChars: 18,
          // A destination pin on the town would cover a name above it.
          offsetY: 6,
          placements: [TextPlacements.S],
        }),
      ]),
    ),
  },
];

/** A label rule that draws nothing, and adds the towns of each loaded tile to `townsById`. */
const createTownCollector = (townsById) => ({
  dataLayer: "towns",
  minzoom: MIN_POINTER_ZOOM,
  symbolizer: {
    place({ zoom }, [[point]], { props: { name } }) {
      const { lat, lon } = unprojectPoint(point, zoom);
      const id = `${lat} ${lon}`;
      townsById.set(id, { id, name, lat, lon });
    },
  },
});

/**
 * Draws the server's own tiles of coasts, lakes, borders and towns. Returns `{layer, listTowns}`,
 * where `listTowns()` returns the `{id, name, lat, lon}` of the towns around the views shown so far.
 */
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
  const townsById = new Map();
  const layer = leafletLayer({
    url: tileSource,
    maxDataZoom: maxZoom,
    updateWhenIdle: false,
    // The delay is per tile of distance from the center, measured the long way around the
    // antimeridian. The layer replaces 0 with its default.
    tileDelay: Number.MIN_VALUE,
    backgroundColor: mapColors.water,
    paintRules: PAINT_RULES,
    labelRules: [...LABEL_RULES, createTownCollector(townsById)],
    tasks: [Promise.allSettled([document.fonts.load(TOWN_FONT, FONT_SAMPLE_TEXT)])],
  }).addTo(map);
  map.setMaxZoom(STREET_ZOOM);
  return { layer, listTowns: () => [...townsById.values()] };
};

export default addOverviewLayer;
