import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useSelector } from "react-redux";
import TripEndedView from "@components/trip/TripEndedView";
import { selectLiveTripId, selectTripPhase, TripPhase } from "@redux/selectors/tripSelectors";
import routeNames from "@utils/routeNames";
import LiveTripTabs from "./LiveTripTabs";

/** Shows the live trip's tabs, or how the trip ended. For any other trip it returns to Home. */
const TripTabs = ({ navigation, route }) => {
  const { tripId } = route.params;
  const isFocused = useIsFocused();
  const isLive = useSelector(selectLiveTripId) === tripId;
  const phase = useSelector((state) => selectTripPhase(state, tripId));
  const hasEnded = phase === TripPhase.ENDED || phase === TripPhase.REMOVED;

  useEffect(() => {
    if (isFocused && !isLive && !hasEnded) navigation.popToTop();
  }, [hasEnded, isFocused, isLive, navigation]);

  if (isLive) return <LiveTripTabs key={tripId} tripId={tripId} />;
  if (!hasEnded) return null;
  return (
    <TripEndedView
      tripId={tripId}
      closeLabel="Back to Home"
      onClose={navigation.popToTop}
      onOpenChat={() => navigation.navigate(routeNames.TRIP_HISTORY, { tripId })}
    />
  );
};

export default TripTabs;
