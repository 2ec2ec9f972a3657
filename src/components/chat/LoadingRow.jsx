import { ActivityIndicator, StyleSheet, View } from "react-native";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import AppText from "@components/AppText";

const LoadingRow = ({ text }) => (
  <View style={styles.row}>
    <ActivityIndicator aria-hidden color={palette.textMuted} />
    <AppText variant="caption" color={palette.textMuted} style={styles.text}>
      {text}
    </AppText>
  </View>
);

export default LoadingRow;

const styles = StyleSheet.create({
  row: {
    minHeight: metrics.minTargetSize,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: metrics.gutter,
  },
  text: { flexShrink: 1 },
});
