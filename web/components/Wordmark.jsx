import { StyleSheet, View } from "react-native";
import appIconUrl from "@assets/appIcon.svg";
import palette from "@assets/palette";
import AppText from "@components/AppText";

/** The app's icon and name. Without `caption` it is small enough for a top bar. */
const Wordmark = ({ caption }) => {
  const iconSize = caption ? 52 : 32;

  return (
    <View style={[styles.row, { gap: iconSize / 4 }]}>
      <img src={appIconUrl} alt="" width={iconSize} height={iconSize} />
      <View style={styles.text}>
        <AppText variant={caption ? "title" : "heading"}>Roamcall</AppText>
        {caption && (
          <AppText variant="small" color={palette.textMuted}>
            {caption}
          </AppText>
        )}
      </View>
    </View>
  );
};

export default Wordmark;

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: "row", alignItems: "center" },
  text: { flexShrink: 1 },
});
