import { StyleSheet, View } from "react-native";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** A pill with a short label. `size` is "large" or "small". With `onPress` it is a button. */
const Chip = ({
  label,
  icon: Icon,
  trailingIcon: TrailingIcon,
  size = "large",
  color = palette.primary,
  backgroundColor = palette.surface,
  isFloating = false,
  style,
  ...containerProps
}) => {
  const isSmall = size === "small";
  const iconSize = isSmall ? 14 : 16;
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container
      style={[styles.container, containerProps.onPress && styles.target, style]}
      {...containerProps}
    >
      <View
        style={[
          styles.pill,
          isSmall && styles.small,
          isFloating && metrics.shadow,
          { backgroundColor },
        ]}
      >
        {Icon && <Icon size={iconSize} color={color} />}
        <AppText variant={isSmall ? "captionMedium" : "label"} color={color} style={styles.label}>
          {label}
        </AppText>
        {TrailingIcon && <TrailingIcon size={iconSize} color={color} />}
      </View>
    </Container>
  );
};

export default Chip;

const styles = StyleSheet.create({
  container: { maxWidth: "100%" },
  target: { minHeight: metrics.minTargetSize, justifyContent: "center" },
  pill: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 3,
    borderRadius: 18,
  },
  small: { minHeight: 24, gap: 4, paddingHorizontal: 8 },
  label: { flexShrink: 1 },
});
