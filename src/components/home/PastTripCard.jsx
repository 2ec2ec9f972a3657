import { useSelector } from "react-redux";
import { TRIP_MODES } from "@common/tripModes";
import { selectActiveMembers } from "@redux/selectors/memberSelectors";
import { selectTripPhase, TripPhase } from "@redux/selectors/tripSelectors";
import { formatShortDate } from "@utils/formatDate";
import TripSummaryCard from "./TripSummaryCard";

const PastTripCard = ({ trip, onPress }) => {
  const isRemoved = useSelector((state) => selectTripPhase(state, trip.id) === TripPhase.REMOVED);
  const memberCount = useSelector((state) => selectActiveMembers(state, trip.id).length);
  const details = [
    TRIP_MODES[trip.mode].label,
    formatShortDate(trip.startedAt),
    isRemoved ? "You were removed" : `${memberCount} ${memberCount === 1 ? "person" : "people"}`,
  ];

  return <TripSummaryCard trip={trip} details={details} onPress={onPress} />;
};

export default PastTripCard;
