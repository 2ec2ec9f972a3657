import L from "leaflet";
import { useImperativeHandle, useState } from "react";
import useOverlay from "./useOverlay";

const applyLatLngs = (line, latLngs) => line.setLatLngs(latLngs);

const LeafletLine = ({ ref, initialPositions, color, width }) => {
  const [line] = useState(() => L.polyline([], { color, weight: width, interactive: false }));
  const setPositions = useOverlay(line, initialPositions, applyLatLngs);
  useImperativeHandle(ref, () => ({ setPositions }), [setPositions]);
  return null;
};

export default LeafletLine;
