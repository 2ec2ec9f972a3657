import { useEffect, useEffectEvent, useImperativeHandle, useState } from "react";
import { Pressable, StyleSheet } from "react-native";
import MapCaption from "@components/map/MapCaption";
import MapOverlayContext from "@components/map/MapOverlayContext";
import { offsetPosition } from "@utils/map/camera";
import SchematicMarker, { CameraContext } from "./SchematicMarker";

const OVERLAYS = { Marker: SchematicMarker, Line: () => null };

/** A MapView adapter with markers at their relative positions, but no basemap and no panning. */
const SchematicMapView = ({
  ref,
  size,
  attributionInset,
  getInitialCamera,
  onCameraIdle,
  onPress,
  children,
}) => {
  const [camera, setCamera] = useState(getInitialCamera);
  const reportCamera = useEffectEvent(onCameraIdle);
  useEffect(() => {
    reportCamera(camera);
  }, [camera]);
  useImperativeHandle(ref, () => ({
    getCamera: async () => camera,
    moveCamera: (nextCamera) => setCamera(nextCamera),
  }));

  const handlePress = ({ nativeEvent: { locationX, locationY } }) => {
    const offset = { x: locationX - size.width / 2, y: locationY - size.height / 2 };
    onPress(offsetPosition(camera, offset, camera.zoom));
  };

  return (
    <CameraContext value={camera}>
      {onPress && (
        <Pressable
          role="button"
          aria-label="Map"
          onPress={handlePress}
          style={StyleSheet.absoluteFill}
        />
      )}
      <MapOverlayContext value={OVERLAYS}>{children}</MapOverlayContext>
      <MapCaption bottomInset={attributionInset}>Street map unavailable</MapCaption>
    </CameraContext>
  );
};

export default SchematicMapView;
