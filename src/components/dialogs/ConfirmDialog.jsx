import { StyleSheet, View } from "react-native";
import palette from "@assets/palette";
import AppText from "../AppText";
import Button from "../Button";

const ConfirmDialog = ({
  title,
  message,
  confirmLabel = "OK",
  cancelLabel = "Cancel",
  isDestructive = false,
  onClose,
}) => (
  <View style={styles.dialog}>
    <AppText role="heading" aria-level={2} variant="title">
      {title}
    </AppText>
    {Boolean(message) && <AppText color={palette.textMuted}>{message}</AppText>}
    <View style={styles.actions}>
      <Button
        title={confirmLabel}
        variant={isDestructive ? "danger" : "primary"}
        onPress={() => onClose(true)}
      />
      {cancelLabel !== null && (
        <Button title={cancelLabel} variant="text" onPress={() => onClose(false)} />
      )}
    </View>
  </View>
);

export default ConfirmDialog;

const styles = StyleSheet.create({
  dialog: { gap: 8, paddingTop: 4 },
  actions: { gap: 4, marginTop: 14 },
});
