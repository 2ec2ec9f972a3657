import CircleAlert from "lucide-react-native/icons/circle-alert";
import { StyleSheet, View } from "react-native";
import palette from "@assets/palette";
import useAnnouncement from "@hooks/useAnnouncement";
import AppText from "./AppText";

const FieldError = ({ text }) => {
  useAnnouncement(text);
  if (!text) return null;

  return (
    <View role="alert" style={styles.row}>
      <CircleAlert size={16} color={palette.danger} />
      <AppText variant="label" color={palette.danger} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
};

export default FieldError;

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 6 },
  text: { flex: 1 },
});
