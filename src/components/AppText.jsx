import { StyleSheet, Text } from "react-native";
import palette from "@assets/palette";
import typography from "@assets/typography";

/** Titles grow less than body text, as in the system's own type scale. */
const MAX_FONT_SCALES = { display: 1.5, title: 1.75 };

/** `variant` is a key of `typography`, and `color` is a color value. */
const AppText = ({ variant = "body", color = palette.primary, style, ...textProps }) => (
  <Text
    maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
    style={[styles.base, styles[variant], { color }, style]}
    {...textProps}
  />
);

export default AppText;

const styles = StyleSheet.create({
  // Yoga's defaults. In CSS, a flex item shrinks by default, but never below its longest word.
  base: { flexShrink: 0, minWidth: 0 },
  ...typography,
});
