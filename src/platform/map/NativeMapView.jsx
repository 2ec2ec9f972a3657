import { useImperativeHandle, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import MapView, { PROVIDER_GOOGLE } from "react-native-maps";
import MapOverlayContext from "@components/map/MapOverlayContext";
import { toLatLng, toPosition } from "./coordinates";
import NativeLine from "./NativeLine";
import NativeMarker from "./NativeMarker";

const OVERLAYS = { Marker: NativeMarker, Line: NativeLine };

/** Android throws if `initialCamera` lacks `heading` or `pitch`. */
const toNativeCamera = (camera) => ({
  center: toLatLng(camera),
  zoom: camera.zoom,
  heading: 0,
  pitch: 0,
});

/** A MapView adapter on the Google Maps SDK. MapSurface documents its props. */
const NativeMapView = ({
  ref,
  attributionInset,
  getInitialCamera,
  onCameraIdle,
  onGestureStart,
  onPress,
  children,
}) => {
  const mapRef = useRef(null);
  const [initialCamera] = useState(getInitialCamera);
  const targetCameraRef = useRef(initialCamera);
  const [readyCount, setReadyCount] = useState(0);

  const getCamera = async () => {
    const { center, zoom } = await mapRef.current.getCamera();
    return { ...toPosition(center), zoom };
  };
  useImperativeHandle(ref, () => ({
    getCamera,
    moveCamera(camera, durationMs) {
      targetCameraRef.current = camera;
      // `animateCamera` replaces a duration of 0 with 500 ms.
      if (durationMs === 0) mapRef.current.setCamera(toNativeCamera(camera));
      else mapRef.current.animateCamera(toNativeCamera(camera), { duration: durationMs });
    },
  }));

  // Android recreates the native map after it was off screen, and iOS after `display: "none"`. The
  // new map lacks the effect of every camera and marker command sent in between.
  const handleMapReady = () => {
    mapRef.current.setCamera(toNativeCamera(targetCameraRef.current));
    onCameraIdle(targetCameraRef.current);
    setReadyCount((count) => count + 1);
  };

  const handleRegionChangeComplete = async (_region, { isGesture }) => {
    // `getCamera` rejects if the native view was removed after it sent this event.
    const camera = await getCamera().catch(() => null);
    if (!camera) return;
    if (isGesture) targetCameraRef.current = camera;
    onCameraIdle(camera);
  };

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel="Map"
      initialCamera={toNativeCamera(initialCamera)}
      // The bottom padding lifts Google's logo. The top padding keeps the camera at the center.
      mapPadding={{ top: attributionInset, bottom: attributionInset, left: 0, right: 0 }}
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      onMapReady={handleMapReady}
      onRegionChangeStart={(_region, { isGesture }) => isGesture && onGestureStart()}
      onRegionChangeComplete={handleRegionChangeComplete}
      onPress={({ nativeEvent }) => onPress?.(toPosition(nativeEvent.coordinate))}
      onPoiClick={({ nativeEvent }) => onPress?.(toPosition(nativeEvent.coordinate))}
      style={StyleSheet.absoluteFill}
    >
      {readyCount > 0 && (
        <MapOverlayContext key={readyCount} value={OVERLAYS}>
          {children}
        </MapOverlayContext>
      )}
    </MapView>
  );
};

export default NativeMapView;
