import L from "leaflet";
import { useEffect, useImperativeHandle, useLayoutEffect, useState } from "react";
import { createPortal } from "react-dom";
import metrics from "@assets/metrics";
import useOverlay from "./useOverlay";

/** Leaflet adds a marker's vertical pixel position to its z-index offset. */
const Z_INDEX_STEP = 10_000;
const ICON_SIZE = [metrics.minTargetSize, metrics.minTargetSize];

const applyLatLngs = (marker, [latLng]) => marker.setLatLng(latLng);

const createMarker = (anchorY, isInteractive) => {
  const content = document.createElement("div");
  content.style.marginTop = `${metrics.minTargetSize / 2 - anchorY}px`;
  const marker = L.marker([0, 0], {
    icon: L.divIcon({ html: content, className: "map-marker", iconSize: ICON_SIZE }),
    interactive: isInteractive,
    keyboard: isInteractive,
  });
  return { marker, content };
};

const LeafletMarker = ({ ref, initialPosition, anchorY, zIndex, label, onPress, children }) => {
  const [{ marker, content }] = useState(() => createMarker(anchorY, Boolean(onPress)));
  const setPositions = useOverlay(marker, [initialPosition], applyLatLngs);
  useImperativeHandle(ref, () => ({ setPosition: (position) => setPositions([position]) }), [
    setPositions,
  ]);

  useLayoutEffect(() => {
    const element = marker.setZIndexOffset(zIndex * Z_INDEX_STEP).getElement();
    if (!label) return;
    element.setAttribute("role", marker.options.interactive ? "button" : "img");
    element.setAttribute("aria-label", label);
  }, [label, marker, zIndex]);

  useEffect(() => {
    if (!onPress) return undefined;
    const handlers = {
      click: () => onPress(),
      // Space is the talk key.
      keypress: ({ originalEvent }) => originalEvent.key === "Enter" && onPress(),
    };
    marker.on(handlers);
    return () => {
      marker.off(handlers);
    };
  }, [marker, onPress]);

  return createPortal(children, content);
};

export default LeafletMarker;
