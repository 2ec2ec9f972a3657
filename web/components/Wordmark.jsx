import { StyleSheet, View } from "react-native";
import appIconUrl from "@assets/appIcon.svg";
import palette from "@assets/palette";
import AppText from "@components/AppText";

const ICON_SIZE = 52;

const Wordmark = ({ caption }) => (
  <View style={styles.row}>
    <img src={appIconUrl} alt="" width={ICON_SIZE} height={ICON_SIZE} />
    <View style={styles.text}>
      <AppText variant="title">Roamcall</AppText>
      <AppText variant="small" color={palette.textMuted}>
        {caption}
      </AppText>
    </View>
  </View>
);

export default Wordmark;

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flexShrink: 1 },
});
