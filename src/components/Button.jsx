import { ActivityIndicator, StyleSheet } from "react-native";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import AppText from "./AppText";
import Touchable from "./Touchable";

const VARIANT_COLORS = {
  primary: { backgroundColor: palette.primary, color: palette.surface },
  secondary: { backgroundColor: palette.secondary, color: palette.primary },
  danger: { backgroundColor: palette.danger, color: palette.surface },
  text: { color: palette.primary },
  dangerText: { color: palette.danger },
};

/** `size` is "large" or "small". */
const Button = ({
  title,
  icon: Icon,
  variant = "primary",
  size = "large",
  isLoading = false,
  disabled = false,
  style,
  ...pressableProps
}) => {
  const colors = VARIANT_COLORS[variant];
  const color = disabled ? palette.textMuted : colors.color;
  const backgroundColor =
    colors.backgroundColor && disabled ? palette.border : colors.backgroundColor;
  const isSmall = size === "small";
  const largeTextVariant = backgroundColor ? "button" : "bodyMedium";

  return (
    <Touchable
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, isSmall && styles.small, { backgroundColor }, style]}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {Icon && !isLoading && <Icon size={isSmall ? 18 : 20} color={color} />}
      <AppText variant={isSmall ? "label" : largeTextVariant} color={color} style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
};

export default Button;

const styles = StyleSheet.create({
  button: {
    minHeight: metrics.buttonHeight,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: metrics.buttonHeight / 2,
  },
  small: { minHeight: metrics.minTargetSize, paddingHorizontal: metrics.gutter },
  title: { flexShrink: 1, textAlign: "center" },
});
