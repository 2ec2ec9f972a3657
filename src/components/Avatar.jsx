import { StyleSheet, View } from "react-native";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import getInitials from "@utils/getInitials";
import AppText from "./AppText";

/** Hidden from screen readers: the surrounding control names the member. */
const Avatar = ({ name, color, size = metrics.minTargetSize, style }) => (
  <View
    aria-hidden
    style={[styles.avatar, { width: size, height: size, backgroundColor: color }, style]}
  >
    <AppText
      variant="button"
      color={palette.surface}
      allowFontScaling={false}
      numberOfLines={1}
      style={{ fontSize: Math.round(size * 0.36), lineHeight: Math.round(size * 0.5) }}
    >
      {getInitials(name)}
    </AppText>
  </View>
);

export default Avatar;

const styles = StyleSheet.create({
  avatar: { alignItems: "center", justifyContent: "center", borderRadius: metrics.pillRadius },
});
