import { StyleSheet, Text } from "react-native";
import palette from "@assets/palette";
import typography from "@assets/typography";

/** `variant` is a key of `typography`, and `color` is a color value. */
const AppText = ({ variant = "body", color = palette.primary, style, ...textProps }) => (
  <Text style={[styles[variant], { color }, style]} {...textProps} />
);

export default AppText;

const styles = StyleSheet.create({ ...typography });
