import { StyleSheet, View } from "react-native";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import AppText from "@components/AppText";

const UnreadDivider = () => (
  <View style={styles.divider}>
    <View style={styles.line} />
    <AppText variant="captionMedium" color={palette.info}>
      Unread messages
    </AppText>
    <View style={styles.line} />
  </View>
);

export default UnreadDivider;

const styles = StyleSheet.create({
  divider: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: metrics.gutter,
    paddingTop: 6,
    paddingBottom: 10,
  },
  line: { flex: 1, height: 1, backgroundColor: palette.secondaryStrong },
});
