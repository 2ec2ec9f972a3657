import { StyleSheet, View } from "react-native";
import { modeIcons } from "@assets/icons";
import palette from "@assets/palette";
import { TRIP_MODES } from "@common/tripModes";
import AppText from "../AppText";
import RadioCard from "../RadioCard";

const ModeField = ({ value, onChange }) => (
  <View style={styles.field}>
    <AppText variant="label">Mode</AppText>
    <View role="radiogroup" aria-label="Mode" style={styles.options}>
      {Object.entries(TRIP_MODES).map(([mode, { label, intervalMs }]) => {
        const Icon = modeIcons[mode];
        const intervalSeconds = intervalMs / 1000;
        return (
          <RadioCard
            key={mode}
            aria-label={`${label}, updates every ${intervalSeconds} seconds`}
            isSelected={mode === value}
            onPress={() => onChange(mode)}
            style={styles.option}
          >
            <View style={styles.content}>
              <Icon size={28} color={palette.primary} />
              <AppText variant="bodyMedium">{label}</AppText>
              <AppText variant="caption" color={palette.textMuted} style={styles.interval}>
                Every {intervalSeconds}&nbsp;s
              </AppText>
            </View>
          </RadioCard>
        );
      })}
    </View>
  </View>
);

export default ModeField;

const styles = StyleSheet.create({
  field: { gap: 6 },
  options: { flexDirection: "row", gap: 8 },
  option: { flex: 1 },
  content: { alignItems: "center", gap: 1, paddingHorizontal: 6, paddingVertical: 12 },
  interval: { textAlign: "center" },
});
