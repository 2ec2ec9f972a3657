import { getDistance } from "geolib";
import { StyleSheet, View } from "react-native";
import mapColors from "@assets/mapColors";
import palette from "@assets/palette";
import { formatDistance } from "@utils/formatMeasurement";
import { offsetPosition } from "@utils/map/camera";
import AppText from "../AppText";

const BAR_WIDTH = 56;

const ScaleBar = ({ camera, bottomInset }) => {
  const barEnd = offsetPosition(camera, { x: BAR_WIDTH, y: 0 }, camera.zoom);
  const distanceText = formatDistance(getDistance(camera, barEnd));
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
      <View style={styles.bar} />
    </View>
  );
};

export default ScaleBar;

const styles = StyleSheet.create({
  scale: {
    position: "absolute",
    right: 4,
    paddingHorizontal: 7,
    paddingBottom: 3,
    borderRadius: 8,
    backgroundColor: mapColors.attributionSurface,
    pointerEvents: "none",
  },
  distance: { marginBottom: -3, fontSize: 11, lineHeight: 14, textAlign: "center" },
  bar: {
    width: BAR_WIDTH,
    height: 5,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palette.primaryRaised,
  },
});
