import { Pressable, StyleSheet } from "react-native";
import metrics from "@assets/metrics";

/** A Pressable with the app's pressed state. */
const Touchable = ({ role = "button", style, ...pressableProps }) => (
  <Pressable
    role={role}
    style={({ pressed }) => [style, pressed && styles.pressed]}
    {...pressableProps}
  />
);

export default Touchable;

const styles = StyleSheet.create({
  pressed: { opacity: metrics.pressedOpacity },
});
