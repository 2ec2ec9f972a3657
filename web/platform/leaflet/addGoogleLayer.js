import L from "leaflet";
import { wrapLongitude } from "@common/mercator";
import { MAX_ZOOM } from "@utils/map/camera";

const API_URL = "https://tile.googleapis.com";
const SESSION_RENEWAL_MARGIN_MS = 60 * 60 * 1000;
const COPYRIGHT_THROTTLE_MS = 2000;
/** The viewport request accepts only coordinates strictly inside ±90 and ±180 degrees. */
const MAX_LATITUDE = 85;
const MAX_LONGITUDE = 179.999;

/** `{session, expiry}`, shared by the maps of this page. `expiry` is in seconds since the epoch. */
let cachedSession = null;

const getSessionToken = async (client, apiKey) => {
  if (!cachedSession || cachedSession.expiry * 1000 - Date.now() < SESSION_RENEWAL_MARGIN_MS) {
    const { baseName, region } = new Intl.Locale(navigator.language);
    cachedSession = await client.sendRequest({
      method: "POST",
      url: `${API_URL}/v1/createSession`,
      params: { key: apiKey },
      data: {
        mapType: "roadmap",
        language: baseName,
        // The API requires two letters, which locales such as "de" and "es-419" lack.
        region: region?.length === 2 ? region : "US",
        ...(window.devicePixelRatio > 1 && { scale: "scaleFactor2x", highDpi: true }),
      },
    });
  }
  return cachedSession.session;
};

const clampMagnitude = (value, limit) => Math.min(Math.max(value, -limit), limit);

const getViewportParameters = (map) => {
  const bounds = map.getBounds();
  const showsWholeWorld = bounds.getEast() - bounds.getWest() >= 360;
  return {
    zoom: Math.round(map.getZoom()),
    north: clampMagnitude(bounds.getNorth(), MAX_LATITUDE),
    south: clampMagnitude(bounds.getSouth(), MAX_LATITUDE),
    east: clampMagnitude(showsWholeWorld ? 180 : wrapLongitude(bounds.getEast()), MAX_LONGITUDE),
    west: clampMagnitude(showsWholeWorld ? -180 : wrapLongitude(bounds.getWest()), MAX_LONGITUDE),
  };
};

const retryFailedTiles = (layer, client) => {
  const failureCounts = new WeakMap();
  layer.on("tileload", () => client.reportAvailability(true));
  layer.on("tileerror", async ({ tile }) => {
    const failureCount = failureCounts.get(tile) ?? 0;
    failureCounts.set(tile, failureCount + 1);
    client.reportAvailability(false);
    await client.waitForRetry(failureCount);
    if (tile.isConnected) tile.setAttribute("src", tile.src);
  });
};

/** Draws the tiles of Google's Map Tiles API, and reports the copyright text that it requires. */
const addGoogleLayer = async ({ map, client, basemap: { apiKey }, onCopyrightChange, onError }) => {
  const getCredentials = async () => ({
    session: await getSessionToken(client, apiKey),
    key: apiKey,
  });
  const buildTileUrl = (credentials) =>
    `${API_URL}/v1/2dtiles/{z}/{x}/{y}?${new URLSearchParams(credentials)}`;

  const layer = L.tileLayer(buildTileUrl(await getCredentials()), { maxZoom: MAX_ZOOM });
  retryFailedTiles(layer.addTo(map), client);

  // One request at a time, so that a dead zone does not queue a request for each move.
  let hasMoved = false;
  let isUpdating = false;
  const updateViewport = async () => {
    hasMoved = true;
    if (isUpdating) return;
    isUpdating = true;
    try {
      while (hasMoved && !client.isDisposed) {
        hasMoved = false;
        const credentials = await getCredentials();
        layer.setUrl(buildTileUrl(credentials));
        const { copyright } = await client.sendRequest({
          url: `${API_URL}/tile/v1/viewport`,
          params: { ...credentials, ...getViewportParameters(map) },
        });
        onCopyrightChange(copyright);
      }
    } catch (error) {
      onError(error);
    }
    isUpdating = false;
  };
  map.on("moveend", L.Util.throttle(updateViewport, COPYRIGHT_THROTTLE_MS));
  await updateViewport();
};

export default addGoogleLayer;
