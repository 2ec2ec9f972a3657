import { ActivityIndicator, StyleSheet, View } from "react-native";
import palette from "@assets/palette";
import useAnnouncement from "@hooks/useAnnouncement";
import AppText from "../AppText";

const ProgressDialog = ({
  title,
  progressIndicator = <ActivityIndicator size="large" color={palette.primary} />,
}) => {
  useAnnouncement(title);

  return (
    <View accessible role="progressbar" aria-label={title} style={styles.dialog}>
      <View aria-hidden>{progressIndicator}</View>
      <AppText variant="label" color={palette.textMuted}>
        {title}
      </AppText>
    </View>
  );
};

export default ProgressDialog;

const styles = StyleSheet.create({
  dialog: { alignItems: "center", gap: 10, paddingHorizontal: 12 },
});
