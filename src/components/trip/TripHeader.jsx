import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import { MemberStatus } from "@common/protocol";
import { TRIP_MODES } from "@common/tripModes";
import useTimeLeftText from "@hooks/useTimeLeftText";
import { selectActiveMembers } from "@redux/selectors/memberSelectors";
import { selectTrip } from "@redux/selectors/tripSelectors";
import AppText from "../AppText";
import IconButton from "../IconButton";

const selectCrewSummary = (state, tripId) => {
  const members = selectActiveMembers(state, tripId);
  if (members.length === 0) return null;
  if (!selectTrip(state, tripId).destination) {
    return members.length === 1 ? "Just you so far" : `${members.length} people`;
  }
  const arrivedMembers = members.filter(
    ({ status, locationEnabled }) => locationEnabled && status === MemberStatus.ARRIVED,
  );
  return `${arrivedMembers.length} of ${members.length} arrived`;
};

/** `children` are the trailing buttons. `hasTimeLeft` is for layouts without the time-left chip. */
const TripHeader = ({ tripId, isFloating = false, hasTimeLeft = false, onBack, children }) => {
  const trip = useSelector((state) => selectTrip(state, tripId));
  const crewSummary = useSelector((state) => selectCrewSummary(state, tripId));
  const timeLeftText = useTimeLeftText(trip);
  const subtitleParts = [TRIP_MODES[trip.mode].label, crewSummary, hasTimeLeft && timeLeftText];

  return (
    <View style={[styles.header, isFloating && styles.floating]}>
      {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={() => onBack()} />}
      <View style={[styles.titles, isFloating && !onBack && styles.insetTitles]}>
        <AppText role="heading" variant="heading" numberOfLines={1}>
          {trip.name}
        </AppText>
        <AppText variant="caption" color={palette.textMuted} numberOfLines={2}>
          {subtitleParts.filter(Boolean).join(" · ")}
        </AppText>
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
};

export default TripHeader;

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    marginHorizontal: 8,
    padding: 8,
  },
  floating: { borderRadius: 30, backgroundColor: palette.surface, ...metrics.shadow },
  titles: { flex: 1 },
  insetTitles: { paddingLeft: 12 },
  buttons: { flexDirection: "row", alignItems: "center", gap: 6 },
});
