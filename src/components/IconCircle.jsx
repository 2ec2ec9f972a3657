import { StyleSheet, View } from "react-native";
import metrics from "@assets/metrics";
import palette from "@assets/palette";

/** The decorative icon at the start of a row. */
const IconCircle = ({
  icon: Icon,
  color = palette.primary,
  backgroundColor = palette.surfaceMuted,
}) => (
  <View aria-hidden style={[styles.circle, { backgroundColor }]}>
    <Icon size={20} color={color} />
  </View>
);

export default IconCircle;

const styles = StyleSheet.create({
  circle: {
    width: metrics.minTargetSize,
    height: metrics.minTargetSize,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: metrics.pillRadius,
  },
});
