import { StyleSheet } from "react-native";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import Touchable from "./Touchable";

/** `variant` is "muted", "floating", "primary" or "plain". `size` is the diameter. */
const IconButton = ({
  icon: Icon,
  label,
  variant = "muted",
  size = metrics.minTargetSize,
  disabled = false,
  style,
  ...pressableProps
}) => (
  <Touchable
    aria-label={label}
    disabled={disabled}
    style={[
      styles.button,
      styles[variant],
      { width: size, height: size },
      disabled && styles.disabled,
      style,
    ]}
    {...pressableProps}
  >
    <Icon
      size={size > metrics.minTargetSize ? 22 : 20}
      color={variant === "primary" ? palette.surface : palette.primary}
    />
  </Touchable>
);

export default IconButton;

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: metrics.pillRadius },
  muted: { backgroundColor: palette.surfaceMuted },
  floating: { backgroundColor: palette.surface, ...metrics.shadow },
  primary: { backgroundColor: palette.primary },
  plain: {},
  disabled: { opacity: 0.45 },
});
