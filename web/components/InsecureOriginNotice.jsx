import LockOpen from "lucide-react-native/icons/lock-open";
import { StyleSheet, View } from "react-native";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import AppText from "@components/AppText";

export const INSECURE_ORIGIN_TEXT = "Location and voice need HTTPS";

const InsecureOriginNotice = () => (
  <View role="note" style={styles.notice}>
    <LockOpen size={20} color={palette.primary} />
    <View style={styles.text}>
      <AppText variant="label">{INSECURE_ORIGIN_TEXT}</AppText>
      <AppText variant="caption">On this link you can still see the map, listen and chat.</AppText>
    </View>
  </View>
);

export default InsecureOriginNotice;

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: metrics.radius,
    backgroundColor: palette.accentSurface,
  },
  text: { flex: 1 },
});
