import { useNavigation } from "@react-navigation/native";
import { useStore } from "react-redux";
import { selectTripPhase, TripPhase } from "@redux/selectors/tripSelectors";
import { liveTripSelected } from "@redux/slices/tripsSlice";
import resetStack from "@utils/resetStack";
import routeNames from "@utils/routeNames";
import useConfirmTripSwitch from "./useConfirmTripSwitch";

/**
 * Returns `openTrip(tripId, tabName?)`. An active trip becomes the live trip, and an ended trip opens
 * as its read-only chat.
 */
const useOpenTrip = () => {
  const navigation = useNavigation();
  const store = useStore();
  const confirmTripSwitch = useConfirmTripSwitch();

  return async (tripId, tabName) => {
    const phase = selectTripPhase(store.getState(), tripId);
    if (phase === TripPhase.ABSENT) return;
    if (phase === TripPhase.ENDED) {
      navigation.navigate(routeNames.TRIP_HISTORY, { tripId });
      return;
    }
    if (phase === TripPhase.ACTIVE) {
      if (!(await confirmTripSwitch({ tripId }))) return;
      store.dispatch(liveTripSelected({ tripId }));
    }

    const params = { tripId, screen: tabName };
    const isOtherTripOpen = navigation
      .getState()
      .routes.some((route) => route.name === routeNames.TRIP && route.params.tripId !== tripId);
    if (isOtherTripOpen) resetStack(navigation, [{ name: routeNames.TRIP, params }]);
    else navigation.navigate(routeNames.TRIP, params, { pop: true });
  };
};

export default useOpenTrip;
