import { Suspense, useEffect } from "react";
import { useSelector } from "react-redux";
import useServices from "@hooks/useServices";
import { selectLiveTripId, selectTripPhase, TripPhase } from "@redux/selectors/tripSelectors";
import JoinView from "./components/JoinView";
import TripLoadFailure from "./components/TripLoadFailure";
import TripLoadingView from "./components/TripLoadingView";
import createLazyComponent from "./createLazyComponent";
import useTripRoute from "./hooks/useTripRoute";

const TripView = createLazyComponent(() => import("./trip/TripView"), TripLoadFailure);

const selectIsTripViewable = (state, tripId) => {
  const phase = selectTripPhase(state, tripId);
  return phase === TripPhase.ACTIVE
    ? tripId === selectLiveTripId(state)
    : phase !== TripPhase.ABSENT;
};

const JoinPage = () => {
  const { MapView } = useServices();
  const [{ tripId, code }, setRoute] = useTripRoute();
  const isTripViewable = useSelector((state) => selectIsTripViewable(state, tripId));

  // Both downloads run while the user fills in the form.
  useEffect(() => {
    TripView.preload();
    MapView.preload();
  }, [MapView]);

  if (!isTripViewable) {
    return (
      <JoinView code={code} onOpenTrip={(trip) => setRoute({ tripId: trip.id, code: trip.code })} />
    );
  }
  return (
    <Suspense fallback={<TripLoadingView />}>
      <TripView key={tripId} tripId={tripId} onClose={() => setRoute({ tripId: null, code: "" })} />
    </Suspense>
  );
};

export default JoinPage;
