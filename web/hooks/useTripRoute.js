import { useEffect, useState } from "react";
import { useSelector, useStore } from "react-redux";
import { buildJoinLink } from "@common/joinCode";
import { selectTrip } from "@redux/selectors/tripSelectors";
import parseLinkCode from "../parseLinkCode";
import selectLinkedTripId from "../selectLinkedTripId";

/**
 * Returns `[{tripId, code}, setRoute]`, mirrored in the address bar. The history entry holds
 * `tripId`, so that a reload finds the trip even if its code has changed.
 */
const useTripRoute = () => {
  const store = useStore();
  const [route, setRoute] = useState(() => {
    const code = parseLinkCode(window.location.pathname);
    const tripId = window.history.state?.tripId ?? selectLinkedTripId(store.getState(), code);
    return { tripId, code };
  });

  const currentCode = useSelector((state) => selectTrip(state, route.tripId)?.code);
  if (currentCode && currentCode !== route.code) setRoute({ ...route, code: currentCode });

  useEffect(() => {
    const { tripId, code } = route;
    window.history.replaceState({ tripId }, "", code ? buildJoinLink("", code) : "/");
  }, [route]);

  return [route, setRoute];
};

export default useTripRoute;
