import { getDistance } from "geolib";
import { StyleSheet, View } from "react-native";
import mapColors from "@assets/mapColors";
import palette from "@assets/palette";
import { getScaleDistance } from "@utils/formatMeasurement";
import { offsetPosition } from "@utils/map/camera";
import AppText from "../AppText";

const MAX_BAR_WIDTH = 60;

const ScaleBar = ({ camera, bottomInset }) => {
  const barEnd = offsetPosition(camera, { x: MAX_BAR_WIDTH, y: 0 }, camera.zoom);
  const maxDistanceM = getDistance(camera, barEnd);
  const { distanceM, text: distanceText } = getScaleDistance(maxDistanceM);
  return (
    <View
      role="img"
      aria-label={`Scale: ${distanceText}`}
      style={[styles.scale, { bottom: bottomInset + 3 }]}
    >
      <AppText
        variant="caption"
        color={palette.primaryRaised}
        allowFontScaling={false}
        style={styles.distance}
      >
        {distanceText}
      </AppText>
      <View style={[styles.bar, { width: (MAX_BAR_WIDTH * distanceM) / maxDistanceM }]} />
    </View>
  );
};

export default ScaleBar;

const styles = StyleSheet.create({
  scale: {
    position: "absolute",
    right: 4,
    alignItems: "center",
    paddingHorizontal: 7,
    paddingBottom: 3,
    borderRadius: 8,
    backgroundColor: mapColors.attributionSurface,
    pointerEvents: "none",
  },
  distance: { marginBottom: -1, fontSize: 11, lineHeight: 14 },
  bar: {
    height: 4,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palette.primaryRaised,
  },
});
