import { StyleSheet } from "react-native";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import AppText from "@components/AppText";

const ChatStartNote = () => (
  <AppText variant="caption" color={palette.textMuted} style={styles.note}>
    Only this trip's crew can see these messages.
  </AppText>
);

export default ChatStartNote;

const styles = StyleSheet.create({
  note: { paddingHorizontal: metrics.gutter, paddingVertical: 12, textAlign: "center" },
});
