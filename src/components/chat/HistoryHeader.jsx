import RotateCw from "lucide-react-native/icons/rotate-cw";
import { StyleSheet, View } from "react-native";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import AppText from "@components/AppText";
import Button from "@components/Button";
import LoadingRow from "./LoadingRow";

/** The top of the list. Its states have one height, so that a change moves no message. */
const HistoryHeader = ({ hasOlderMessages, hasError, onRetry }) => (
  <View style={styles.header}>
    {!hasOlderMessages && (
      <AppText variant="caption" color={palette.textMuted} style={styles.note}>
        Only this trip's crew can see these messages.
      </AppText>
    )}
    {hasOlderMessages && !hasError && <LoadingRow text="Loading earlier messages…" />}
    {hasOlderMessages && hasError && (
      <Button
        title="Couldn't load more · Try again"
        icon={RotateCw}
        variant="text"
        size="small"
        onPress={onRetry}
      />
    )}
  </View>
);

export default HistoryHeader;

const styles = StyleSheet.create({
  header: { minHeight: metrics.buttonHeight, justifyContent: "center" },
  note: { paddingHorizontal: metrics.gutter, textAlign: "center" },
});
