import L from "leaflet";
import { wrapLongitude } from "@common/mercator";
import { MAX_ZOOM, MIN_ZOOM } from "@utils/map/camera";
import toNearestLatLng from "./toNearestLatLng";

const NAVIGATION_KEY_PATTERN = /^(Arrow.+|[-+=_])$/;
/** Makes a pan a quadratic ease-out like a marker's glide, so that a followed marker holds still. */
const EASE_LINEARITY = 0.5;
/** One notch of a mouse wheel. */
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 120;

const toPosition = ({ lat, lng }) => ({ lat, lon: wrapLongitude(lng) });

export const getMapCamera = (map) => ({ ...toPosition(map.getCenter()), zoom: map.getZoom() });

/** Creates a map in `container`, and returns it with the methods of a MapView's ref. */
const createLeafletMap = (container, options) => {
  const { initialCamera, isAnimated, onCameraIdle, onGestureStart, onPress } = options;
  const map = L.map(container, {
    center: [initialCamera.lat, initialCamera.lon],
    zoom: initialCamera.zoom,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    attributionControl: false,
    zoomControl: false,
    boxZoom: false,
    wheelPxPerZoomLevel: WHEEL_PIXELS_PER_ZOOM_LEVEL,
    trackResize: false,
    zoomAnimation: isAnimated,
    fadeAnimation: isAnimated,
    inertia: isAnimated,
  });

  // During a zoom animation Leaflet ignores `setView`, and `remove` makes the animation's timer throw.
  let isZooming = false;
  let deferredAction = null;
  const runAfterZoom = (action) => {
    deferredAction = isZooming ? action : null;
    if (!isZooming) action();
  };

  const reportGesture = () => {
    deferredAction = null;
    onGestureStart();
  };

  map.on({
    zoomstart() {
      isZooming = true;
    },
    zoomend() {
      isZooming = false;
    },
    moveend() {
      onCameraIdle(getMapCamera(map));
      // The layers must handle this event before the next move starts.
      queueMicrotask(() => deferredAction && runAfterZoom(deferredAction));
    },
    click: ({ latlng }) => onPress(toPosition(latlng)),
    dragstart: reportGesture,
    dblclick: reportGesture,
    keydown: ({ originalEvent }) =>
      NAVIGATION_KEY_PATTERN.test(originalEvent.key) && reportGesture(),
  });
  const subscription = new AbortController();
  const listenerOptions = { passive: true, signal: subscription.signal };
  container.addEventListener("wheel", reportGesture, listenerOptions);
  container.addEventListener(
    "touchstart",
    ({ touches }) => touches.length > 1 && reportGesture(),
    listenerOptions,
  );
  // A hidden screen has no size. The map keeps its last one, and is measured once it is shown.
  const resizeObserver = new ResizeObserver(
    () => container.clientWidth > 0 && map.invalidateSize(),
  );
  resizeObserver.observe(container);
  onCameraIdle(initialCamera);

  // `setView` starts its zoom animation in the next frame, which is when `isZooming` becomes true.
  let frameId;
  const scheduleAction = (action) => {
    cancelAnimationFrame(frameId);
    frameId = requestAnimationFrame(() => runAfterZoom(action));
  };

  return {
    map,
    getCamera: async () => getMapCamera(map),
    moveCamera: (camera, durationMs) =>
      scheduleAction(() =>
        map.setView(toNearestLatLng(camera, map.getCenter().lng), camera.zoom, {
          // With `animate` unset, Leaflet animates only a move of less than one screen.
          ...(durationMs === 0 && { animate: false }),
          pan: { duration: durationMs / 1000, easeLinearity: EASE_LINEARITY },
        }),
      ),
    dispose() {
      subscription.abort();
      resizeObserver.disconnect();
      scheduleAction(() => map.remove());
    },
  };
};

export default createLeafletMap;
