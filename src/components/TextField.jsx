import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import typography from "@assets/typography";
import { countCodePoints } from "@common/text";
import AppText from "./AppText";
import FieldError from "./FieldError";

/**
 * A labeled single-line input. `characterLimit` shows a counter of code points and never truncates
 * `value`. `trailing` is an element after the text. Other props, and `ref`, go to the TextInput.
 */
const TextField = ({
  label,
  value,
  icon: Icon,
  trailing,
  errorText,
  characterLimit,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) => {
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCodePoints(value.trim());

  return (
    <View style={[styles.field, style]}>
      <AppText variant="label">{label}</AppText>
      <View style={[styles.box, errorText && styles.invalid, isFocused && styles.focused]}>
        {Icon && <Icon size={20} color={palette.primary} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(errorText)}
          value={value}
          placeholderTextColor={palette.textMuted}
          cursorColor={palette.primary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
          {...inputProps}
        />
        {characterLimit !== undefined && characterCount > 0 && (
          <AppText
            variant="caption"
            color={characterCount > characterLimit ? palette.danger : palette.textMuted}
            style={styles.counter}
          >
            {characterCount}/{characterLimit}
          </AppText>
        )}
        {trailing}
      </View>
      <FieldError text={errorText} />
    </View>
  );
};

export default TextField;

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: metrics.buttonHeight,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingLeft: 14,
    borderWidth: 2,
    borderColor: palette.secondarySurface,
    borderRadius: metrics.radius,
    backgroundColor: palette.secondarySurface,
  },
  focused: { borderColor: palette.primary },
  invalid: { borderColor: palette.danger, backgroundColor: palette.dangerSurface },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingVertical: 8,
    paddingLeft: 0,
    paddingRight: 4,
    // A lineHeight misaligns a single-line input on iOS.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: palette.primary,
    // The border of `box` is the focus indicator.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  counter: { paddingRight: 14 },
});
