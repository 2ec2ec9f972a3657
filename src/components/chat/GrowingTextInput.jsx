import { useState } from "react";
import { Platform, StyleSheet, Text, TextInput, View } from "react-native";
import palette from "@assets/palette";
import typography from "@assets/typography";

const MAX_LINE_COUNT = 5;
const VERTICAL_PADDING = 11;

// A native multiline input fits its text. A textarea does not, so it covers a hidden copy that does.
const HAS_SIZING_TEXT = Platform.OS === "web";

/** A multiline input that grows to MAX_LINE_COUNT lines. Other props go to the TextInput. */
const GrowingTextInput = ({ label, value, isInvalid, ...inputProps }) => {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {HAS_SIZING_TEXT && (
        <Text aria-hidden style={[styles.text, styles.sizingText]}>
          {`${value || label}\u2060`}
        </Text>
      )}
      <TextInput
        multiline
        aria-label={label}
        aria-invalid={isInvalid}
        value={value}
        placeholder={label}
        placeholderTextColor={palette.textMuted}
        cursorColor={palette.primary}
        autoComplete="off"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.text, styles.input, HAS_SIZING_TEXT && StyleSheet.absoluteFill]}
        {...inputProps}
      />
    </View>
  );
};

export default GrowingTextInput;

const styles = StyleSheet.create({
  box: {
    flex: 1,
    borderWidth: 2,
    borderColor: palette.secondarySurface,
    borderRadius: 24,
    backgroundColor: palette.secondarySurface,
    overflow: "hidden",
  },
  focused: { borderColor: palette.primary },
  invalid: { borderColor: palette.danger },
  text: {
    ...typography.body,
    maxHeight: MAX_LINE_COUNT * typography.body.lineHeight + 2 * VERTICAL_PADDING,
    paddingHorizontal: 14,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
  },
  sizingText: { visibility: "hidden", overflow: "hidden" },
  // The border of `box` is the focus indicator.
  input: { width: "100%", color: palette.primary, outlineStyle: "solid", outlineWidth: 0 },
});
