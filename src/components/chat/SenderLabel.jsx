import { StyleSheet } from "react-native";
import metrics from "@assets/metrics";
import AppText from "@components/AppText";
import chatMetrics from "./chatMetrics";

const SenderLabel = ({ name, color }) => (
  <AppText variant="captionMedium" color={color} numberOfLines={1} style={styles.label}>
    {name}
  </AppText>
);

export default SenderLabel;

const styles = StyleSheet.create({
  label: {
    paddingLeft: metrics.gutter + chatMetrics.avatarSize + chatMetrics.avatarGap,
    paddingRight: metrics.gutter,
    paddingBottom: 2,
    textAlign: "left",
  },
});
