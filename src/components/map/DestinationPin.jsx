import Flag from "lucide-react-native/icons/flag";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import palette from "@assets/palette";
import markerMetrics from "./markerMetrics";

const { pinWidth, pinHeight } = markerMetrics;

/** The tip of the pin is at the center of its bottom edge. */
const DestinationPin = () => (
  <View aria-hidden style={styles.pin}>
    <Svg width={pinWidth} height={pinHeight} viewBox="0 0 40 50">
      <Path
        d="M20 48.5C15 41 2 32 2 20a18 18 0 0 1 36 0c0 12-13 21-18 28.5z"
        fill={palette.primary}
        stroke={palette.surface}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
    <View style={styles.flag}>
      <Flag size={18} color={palette.accent} />
    </View>
  </View>
);

export default DestinationPin;

const styles = StyleSheet.create({
  pin: { width: pinWidth, height: pinHeight },
  flag: { position: "absolute", top: 11, left: 11 },
});
