import { useState } from "react";
import { Platform, StyleSheet, TextInput, View } from "react-native";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import typography from "@assets/typography";
import { JOIN_CODE_LENGTH } from "@common/joinCode";
import parseCodeInput from "@utils/parseCodeInput";
import AppText from "../AppText";
import FieldError from "../FieldError";

const LABEL = "Trip code";

// These keyboards have letters and digits, and no word composition that would undo the upper-casing.
const KEYBOARD_TYPE = Platform.select({ ios: "ascii-capable", android: "visible-password" });

/** One box per character under one transparent TextInput, so that paste and screen readers work. */
const CodeField = ({ value, onChangeText, errorText, ...inputProps }) => {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, JOIN_CODE_LENGTH - 1) : null;

  return (
    <View style={styles.field}>
      <AppText variant="label">{LABEL}</AppText>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: JOIN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                errorText && styles.invalid,
                index === activeIndex && styles.active,
              ]}
            >
              <AppText variant="display" maxFontSizeMultiplier={1.3}>
                {value[index]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={LABEL}
          aria-invalid={Boolean(errorText)}
          value={value}
          onChangeText={(text) => onChangeText(parseCodeInput(text, value))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          keyboardType={KEYBOARD_TYPE}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          selectionColor="transparent"
          style={[StyleSheet.absoluteFill, styles.input]}
          {...inputProps}
        />
      </View>
      <FieldError text={errorText} />
    </View>
  );
};

export default CodeField;

const styles = StyleSheet.create({
  field: { gap: 6 },
  boxes: { flexDirection: "row", gap: 8 },
  box: {
    flex: 1,
    minHeight: 58,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: palette.secondarySurface,
    borderRadius: metrics.radius,
    backgroundColor: palette.secondarySurface,
  },
  active: { borderColor: palette.primary },
  invalid: { borderColor: palette.danger, backgroundColor: palette.dangerSurface },
  input: {
    padding: 0,
    // Android treats "transparent", which is the integer 0, as an unset color.
    color: `${palette.surface}00`,
    // Safari zooms in on an input with smaller text.
    fontSize: typography.body.fontSize,
    // Collapses the invisible text, so that a tap on any box puts the caret at its end.
    letterSpacing: -10,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
