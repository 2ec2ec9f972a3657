import { useImperativeHandle, useState } from "react";
import { Polyline } from "react-native-maps";
import { toLatLng } from "./coordinates";

const NativeLine = ({ ref, initialPositions, color, width }) => {
  const [positions, setPositions] = useState(initialPositions);
  useImperativeHandle(ref, () => ({ setPositions }), []);
  return <Polyline coordinates={positions.map(toLatLng)} strokeColor={color} strokeWidth={width} />;
};

export default NativeLine;
