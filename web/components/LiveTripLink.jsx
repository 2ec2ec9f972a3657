import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import ListRow from "@components/ListRow";

/** Leads from another trip's Join form back to `trip`, which is still live. */
const LiveTripLink = ({ trip, onPress }) => (
  <View style={styles.card}>
    <ListRow
      label={`Back to ${trip.name}`}
      description="You're still in this trip"
      onPress={onPress}
    >
      <ChevronRight size={20} color={palette.primary} />
    </ListRow>
  </View>
);

export default LiveTripLink;

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: palette.secondary,
    borderRadius: metrics.radius,
    backgroundColor: palette.secondarySurface,
  },
});
