import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { modeIcons } from "@assets/icons";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import AppText from "../AppText";
import IconCircle from "../IconCircle";
import Touchable from "../Touchable";

/** `details` is an array of short texts; falsy items are omitted. `children` form a second row. */
const TripSummaryCard = ({ trip, details, isHighlighted = false, onPress, children }) => (
  <Touchable onPress={onPress} style={[styles.card, isHighlighted && styles.highlighted]}>
    <View style={styles.row}>
      <IconCircle
        icon={modeIcons[trip.mode]}
        backgroundColor={isHighlighted ? palette.surface : palette.surfaceMuted}
      />
      <View style={styles.text}>
        <AppText variant={isHighlighted ? "heading" : "bodyMedium"}>{trip.name}</AppText>
        <AppText variant="caption" color={palette.textMuted}>
          {details.filter(Boolean).join(" · ")}
        </AppText>
      </View>
      <ChevronRight size={20} color={palette.primary} />
    </View>
    {children}
  </Touchable>
);

export default TripSummaryCard;

const styles = StyleSheet.create({
  card: {
    gap: 14,
    padding: 14,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: metrics.radius,
  },
  highlighted: { borderColor: palette.secondary, backgroundColor: palette.secondarySurface },
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1 },
});
