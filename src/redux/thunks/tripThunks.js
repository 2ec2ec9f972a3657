import { createAsyncThunk } from "@reduxjs/toolkit";
import { tripDiscarded } from "../lifecycleActions";
import { selectHasPendingMessages, selectUnsentMessageCount } from "../selectors/chatSelectors";
import { selectTripRecordsById } from "../selectors/tripSelectors";
import { selectUserId, userUpdated } from "../slices/sessionSlice";
import {
  membershipRevoked,
  TripAccess,
  tripEntered,
  tripListLoaded,
  tripLoaded,
} from "../slices/tripsSlice";
import { getOrCreateDeviceKey, SESSION_REQUIRED, startSession } from "./sessionThunks";

/**
 * Discards a cached trip that the server no longer lists, unless that would drop messages unseen.
 * An active trip with unsent messages stays on Home, as one from which the user was removed.
 */
const handleUnlistedTrip =
  ({ id: tripId, status }) =>
  (dispatch, getState) => {
    if (status === "active" && selectUnsentMessageCount(getState(), tripId) > 0) {
      dispatch(membershipRevoked({ tripId }));
    } else if (!selectHasPendingMessages(getState(), tripId)) {
      dispatch(tripDiscarded({ tripId }));
    }
  };

export const fetchTrips = createAsyncThunk(
  "trips/fetchTrips",
  async (_, { dispatch, getState, extra: { api, socketPool } }) => {
    const requestState = getState();
    const { activeTrips, closedTrips } = await api.listTrips();
    if (selectUserId(getState()) !== selectUserId(requestState)) return;

    // A trip's socket, and any change made during the request, are newer than the response.
    const recordsById = selectTripRecordsById(getState());
    const isResponseCurrent = (tripId) =>
      !socketPool.getSocket(tripId) &&
      recordsById[tripId] === selectTripRecordsById(requestState)[tripId];

    const listedTrips = [...activeTrips, ...closedTrips];
    dispatch(tripListLoaded(listedTrips.filter(({ id }) => isResponseCurrent(id))));
    for (const [tripId, { trip, access }] of Object.entries(recordsById)) {
      const isListed = listedTrips.some(({ id }) => id === tripId);
      if (!isListed && access === TripAccess.MEMBER && isResponseCurrent(tripId)) {
        dispatch(handleUnlistedTrip(trip));
      }
    }
  },
  SESSION_REQUIRED,
);

/**
 * The argument is the body of POST /trips. A retry must repeat its `clientId`. The new trip becomes
 * the live trip, and is the payload.
 */
export const createTrip = createAsyncThunk(
  "trips/createTrip",
  async (body, { dispatch, extra }) => {
    const { trip, user } = await extra.api.createTrip(body);
    dispatch(userUpdated(user));
    dispatch(tripEntered(trip));
    return trip;
  },
);

/** The joined trip becomes the live trip, and is the payload. */
export const joinTrip = createAsyncThunk(
  "trips/joinTrip",
  ({ code, displayName }, { dispatch, extra }) =>
    extra.enqueueMembershipChange(async () => {
      const deviceKey = await getOrCreateDeviceKey(extra.secureStorage);
      const { token, user, trip } = await extra.api.joinTrip({ code, displayName, deviceKey });
      await dispatch(startSession({ token, user, isSignIn: false }));
      dispatch(tripEntered(trip));
      return trip;
    }),
);

/** `sendRequest(api, argument)` resolves to `{trip, members?}`. The payload is the trip. */
const createTripRequestThunk = (typePrefix, sendRequest) =>
  createAsyncThunk(typePrefix, async (argument, { dispatch, extra }) => {
    const response = await sendRequest(extra.api, argument);
    dispatch(tripLoaded(response));
    return response.trip;
  });

export const fetchTrip = createTripRequestThunk("trips/fetchTrip", (api, { tripId }) =>
  api.getTrip(tripId),
);

/** The argument is `{tripId, mode?, destination?}`. */
export const updateTrip = createTripRequestThunk(
  "trips/updateTrip",
  (api, { tripId, ...changes }) => api.updateTrip(tripId, changes),
);

export const closeTrip = createTripRequestThunk("trips/closeTrip", (api, { tripId }) =>
  api.closeTrip(tripId),
);

export const replaceTripCode = createTripRequestThunk("trips/replaceTripCode", (api, { tripId }) =>
  api.replaceTripCode(tripId),
);

/** `action` is "remove", "block" or "unblock". The member's new state arrives on the socket. */
export const moderateMember = createAsyncThunk(
  "trips/moderateMember",
  async ({ tripId, userId, action }, { extra }) => {
    await extra.api.moderateMember(tripId, userId, action);
  },
);
