import { Suspense } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import mapColors from "@assets/mapColors";
import palette from "@assets/palette";
import useServices from "@hooks/useServices";

/**
 * Fills its parent with `services.MapView`, once `onSizeChange` has given the parent a `size`.
 *
 * A camera is `{lat, lon, zoom}`, and north is always up. Every MapView adapter takes these props:
 * - `size`: `{width, height}`.
 * - `getInitialCamera()`: called when the map mounts.
 * - `attributionInset`: the height at the bottom that is covered. Attribution is drawn above it.
 * - `onCameraIdle(camera)`: the map is ready, or has stopped moving.
 * - `onGestureStart()`: the user has started to pan or zoom.
 * - `onPress(position)`: the user has tapped the map itself. Optional.
 * - `onDetailZoomChange(zoom)`: the basemap has no further detail beyond `zoom`.
 * - `ref`: `moveCamera(camera, durationMs)`, and `getCamera()`, which returns a promise.
 * - `children`: rendered inside a MapOverlayContext once the map is ready.
 */
const MapSurface = ({ size, onSizeChange, attributionInset = 0, ...mapProps }) => {
  const { MapView } = useServices();

  const handleLayout = ({ nativeEvent }) => {
    const { width, height } = nativeEvent.layout;
    // A browser reports an empty layout for a hidden tab.
    if (width === 0 || height === 0) return;
    if (width !== size?.width || height !== size?.height) onSizeChange({ width, height });
  };

  return (
    <View testID="map-container" onLayout={handleLayout} style={styles.surface}>
      <Suspense
        fallback={<ActivityIndicator aria-label="Loading the map" color={palette.textMuted} />}
      >
        {size && <MapView size={size} attributionInset={attributionInset} {...mapProps} />}
      </Suspense>
    </View>
  );
};

export default MapSurface;

const styles = StyleSheet.create({
  surface: {
    flex: 1,
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: mapColors.land,
  },
});
