import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import palette from "@assets/palette";
import AppText from "../AppText";
import Button from "../Button";

const DOUBLE_TAP_TIMEOUT_MS = 300;

const ConfirmDialog = ({
  title,
  message,
  confirmLabel = "OK",
  cancelLabel = "Cancel",
  isDestructive = false,
  onClose,
}) => {
  // The second tap of a double tap on the control that opened the dialog must not answer it.
  const [isInteractive, setIsInteractive] = useState(false);
  useEffect(() => {
    const timerId = setTimeout(() => setIsInteractive(true), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timerId);
  }, []);

  return (
    <View style={styles.dialog}>
      <AppText role="heading" aria-level={2} variant="title">
        {title}
      </AppText>
      {Boolean(message) && <AppText color={palette.textMuted}>{message}</AppText>}
      <View style={[styles.actions, !isInteractive && styles.inert]}>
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
};

export default ConfirmDialog;

const styles = StyleSheet.create({
  dialog: { gap: 8, paddingTop: 4 },
  inert: { pointerEvents: "none" },
  actions: { gap: 4, marginTop: 14 },
});
