import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { TRIP_MODES } from "@common/tripModes";
import useServerTime from "@hooks/useServerTime";
import { selectActiveMembers } from "@redux/selectors/memberSelectors";
import { selectLiveTripId } from "@redux/selectors/tripSelectors";
import { formatTimeLeft } from "@utils/formatDuration";
import AvatarStack from "./AvatarStack";
import LiveTripChip from "./LiveTripChip";
import TripSummaryCard from "./TripSummaryCard";

const CLOCK_INTERVAL_MS = 30_000;

const ActiveTripCard = ({ trip, onPress }) => {
  const serverTime = useServerTime(CLOCK_INTERVAL_MS);
  const isLive = useSelector(selectLiveTripId) === trip.id;
  const members = useSelector((state) => selectActiveMembers(state, trip.id));
  const details = [
    trip.destination ? `To ${trip.destination.name}` : TRIP_MODES[trip.mode].label,
    trip.closesAt && formatTimeLeft(trip.closesAt - serverTime),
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
