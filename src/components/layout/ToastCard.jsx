import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import AppText from "../AppText";

const TONES = {
  info: { Icon: Info, color: palette.surface, backgroundColor: palette.primary },
  success: { Icon: CircleCheck, color: palette.surface, backgroundColor: palette.success },
  warning: { Icon: TriangleAlert, color: palette.primary, backgroundColor: palette.accent },
  error: { Icon: CircleAlert, color: palette.surface, backgroundColor: palette.danger },
};

const ToastCard = ({ text, tone }) => {
  const { Icon, color, backgroundColor } = TONES[tone];

  return (
    <View style={[styles.card, { backgroundColor }]}>
      <View>
        <Icon size={20} color={color} />
      </View>
      <AppText variant="label" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
};

export default ToastCard;

const styles = StyleSheet.create({
  card: {
    minHeight: metrics.minTargetSize,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: metrics.gutter,
    paddingVertical: 8,
    // Separates the card from a dark title underneath.
    borderWidth: 2,
    borderColor: palette.surface,
    borderRadius: metrics.minTargetSize / 2,
    ...metrics.shadow,
  },
  text: { flexShrink: 1 },
});
