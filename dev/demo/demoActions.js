import { v4 as createUuid } from "uuid";
import { ErrorCode } from "@common/protocol";
import { selectActiveTrips } from "@redux/selectors/tripSelectors";
import { selectIsSignedIn, selectUser } from "@redux/slices/sessionSlice";
import { liveTripSelected } from "@redux/slices/tripsSlice";
import { signIn } from "@redux/thunks/sessionThunks";
import { createTrip } from "@redux/thunks/tripThunks";
import { DEMO_CREW_PATH, DEMO_TRIP } from "./demoTrip";

const DEMO_OWNER_NAME = "Jo";

/** Adds the five simulated members to the trip with `code`, or restarts their script. */
export const addDemoCrew = async ({ serverUrl, code }) => {
  const response = await fetch(`${serverUrl}${DEMO_CREW_PATH}/${code}`, { method: "PUT" });
  if (!response.ok) throw new Error(await response.text());
};

const createDemoTrip = async (dispatch, getState, { api }) => {
  const displayName = selectUser(getState()).displayName || DEMO_OWNER_NAME;
  const body = { ...DEMO_TRIP, clientId: createUuid(), displayName };
  try {
    return await dispatch(createTrip(body)).unwrap();
  } catch (error) {
    if (error.code !== ErrorCode.ALLOWANCE_EXHAUSTED) throw error;
    await api.submitReceipt(`dev:pass:${body.clientId}`);
    return dispatch(createTrip(body)).unwrap();
  }
};

/** Makes the user's demo trip the live trip, creating it if needed, and resolves to it. */
export const openDemoTrip = async ({ store: { dispatch, getState }, serverUrl }) => {
  if (!selectIsSignedIn(getState())) await dispatch(signIn()).unwrap();
  const isDemoTrip = ({ name, destination }) =>
    name === DEMO_TRIP.name && destination?.name === DEMO_TRIP.destination.name;
  const trip = selectActiveTrips(getState()).find(isDemoTrip) ?? (await dispatch(createDemoTrip));
  dispatch(liveTripSelected({ tripId: trip.id }));
  await addDemoCrew({ serverUrl, code: trip.code });
  return trip;
};
