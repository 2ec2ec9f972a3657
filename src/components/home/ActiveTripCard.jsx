import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { TRIP_MODES } from "@common/tripModes";
import useTimeLeftText from "@hooks/useTimeLeftText";
import { selectActiveMembers } from "@redux/selectors/memberSelectors";
import { selectLiveTripId } from "@redux/selectors/tripSelectors";
import AvatarStack from "./AvatarStack";
import LiveTripChip from "./LiveTripChip";
import TripSummaryCard from "./TripSummaryCard";

const ActiveTripCard = ({ trip, onPress }) => {
  const timeLeftText = useTimeLeftText(trip);
  const isLive = useSelector(selectLiveTripId) === trip.id;
  const members = useSelector((state) => selectActiveMembers(state, trip.id));
  const details = [
    trip.destination ? `To ${trip.destination.name}` : TRIP_MODES[trip.mode].label,
    timeLeftText ?? "No time limit",
  ];

  return (
    <TripSummaryCard trip={trip} details={details} isHighlighted={isLive} onPress={onPress}>
      <View style={styles.crew}>
        <AvatarStack members={members} />
        {isLive && <LiveTripChip tripId={trip.id} />}
      </View>
    </TripSummaryCard>
  );
};

export default ActiveTripCard;

const styles = StyleSheet.create({
  crew: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
  },
});
