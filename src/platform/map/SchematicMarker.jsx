import { createContext, useContext, useImperativeHandle, useState } from "react";
import { StyleSheet, View } from "react-native";
import Touchable from "@components/Touchable";
import { projectNearCamera } from "@utils/map/camera";

export const CameraContext = createContext(null);

const SchematicMarker = ({ ref, initialPosition, anchorY, zIndex, label, onPress, children }) => {
  const camera = useContext(CameraContext);
  const [position, setPosition] = useState(initialPosition);
  useImperativeHandle(ref, () => ({ setPosition }), []);

  const point = projectNearCamera(position, camera);
  const center = projectNearCamera(camera, camera);
  const offset = { marginLeft: point.x - center.x, marginTop: point.y - center.y - anchorY };
  const Container = onPress ? Touchable : View;

  return (
    <Container
      accessible={Boolean(label)}
      role={onPress ? "button" : "img"}
      aria-label={label}
      onPress={onPress}
      style={[styles.marker, offset, { zIndex }]}
    >
      {children}
    </Container>
  );
};

export default SchematicMarker;

const styles = StyleSheet.create({
  marker: { position: "absolute", top: "50%", left: "50%", transform: [{ translateX: "-50%" }] },
});
