import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { StyleSheet, View } from "react-native";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import Touchable from "@components/Touchable";

/** Opens the panel over a full-screen phone. It is drawn inside the gutter, so it hides no content. */
const PanelHandle = ({ onPress }) => (
  <Touchable aria-label="Development panel" onPress={onPress} style={styles.target}>
    <View style={styles.handle}>
      <SlidersHorizontal size={12} strokeWidth={2.5} color={palette.accent} />
    </View>
  </Touchable>
);

export default PanelHandle;

const styles = StyleSheet.create({
  target: { position: "absolute", top: "42%", left: 0, width: 28, height: 72 },
  handle: {
    flex: 1,
    width: metrics.gutter,
    alignItems: "center",
    justifyContent: "center",
    borderTopRightRadius: metrics.radius,
    borderBottomRightRadius: metrics.radius,
    backgroundColor: palette.primary,
  },
});
