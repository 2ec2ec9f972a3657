import { StyleSheet, View } from "react-native";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import AppText from "@components/AppText";
import Touchable from "@components/Touchable";

const INDEX_OFFSETS_BY_KEY = { ArrowLeft: -1, ArrowRight: 1 };

/** `role` is "tablist" or "radiogroup". Each option is `{value, label, accessibleLabel?}`. */
const SegmentedControl = ({ role, label, options, value, onChange, style }) => {
  const isTabList = role === "tablist";

  const handleKeyDown = (event) => {
    const offset = INDEX_OFFSETS_BY_KEY[event.key];
    if (!offset) return;
    const selectedIndex = options.findIndex((option) => option.value === value);
    const nextIndex = (selectedIndex + offset + options.length) % options.length;
    onChange(options[nextIndex].value);
    event.currentTarget.children[nextIndex].focus();
  };

  return (
    <View role={role} aria-label={label} onKeyDown={handleKeyDown} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={isTabList ? "tab" : "radio"}
            aria-label={option.accessibleLabel}
            {...{ [isTabList ? "aria-selected" : "aria-checked"]: isSelected }}
            tabIndex={isSelected ? 0 : -1}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppText variant="label">{option.label}</AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

export default SegmentedControl;

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    borderRadius: metrics.pillRadius,
    backgroundColor: palette.surfaceMuted,
  },
  segment: {
    flex: 1,
    minHeight: metrics.minTargetSize,
    padding: 4,
    borderRadius: metrics.pillRadius,
  },
  pill: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: metrics.pillRadius,
  },
  selectedPill: { backgroundColor: palette.secondary },
});
