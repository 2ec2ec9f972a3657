import createApi from "@api/createApi";
import { CloseCode } from "@common/protocol";
import TripSocket from "@realtime/TripSocket";
import TripSocketPool from "@realtime/TripSocketPool";
import { tokenRejected } from "./lifecycleActions";
import { selectLiveTripId } from "./selectors/tripSelectors";
import { getServerEventActionType } from "./serverEvents";
import {
  selectServerTimeOffsetMs,
  serverTimeOffsetChanged,
  socketStatusChanged,
} from "./slices/connectionSlice";
import { selectToken } from "./slices/sessionSlice";

/** Smaller changes of the clock offset are network latency. */
const CLOCK_OFFSET_TOLERANCE_MS = 1000;

/** Returns the REST `api` and the `socketPool`, which report to the store as actions. */
const createTransports = ({ dispatch, getState }, { serverUrl, network, appState }) => {
  const getToken = () => selectToken(getState());

  const recordServerTime = (serverTime) => {
    const offsetMs = serverTime - Date.now();
    if (Math.abs(offsetMs - selectServerTimeOffsetMs(getState())) > CLOCK_OFFSET_TOLERANCE_MS) {
      dispatch(serverTimeOffsetChanged(offsetMs));
    }
  };

  const api = createApi({
    serverUrl,
    adapter: network.httpAdapter,
    getToken,
    onTokenRejected: () => dispatch(tokenRejected()),
    onServerTime: recordServerTime,
  });

  const createTripSocket = (tripId, onBinary) =>
    new TripSocket({
      serverUrl,
      tripId,
      createSocket: network.createSocket,
      getToken,
      isAppActive: appState.isActive,
      onBinary,
      onEvent: ({ type, ...fields }) => {
        const isLiveTrip = tripId === selectLiveTripId(getState());
        dispatch({
          type: getServerEventActionType(type),
          payload: { ...fields, tripId, isLiveTrip },
        });
        if (fields.serverTime) recordServerTime(fields.serverTime);
      },
      onStatusChange: (status) => {
        dispatch(socketStatusChanged({ tripId, status }));
        if (status.closeCode === CloseCode.UNAUTHORIZED) dispatch(tokenRejected());
      },
    });

  return { api, socketPool: new TripSocketPool(createTripSocket) };
};

export default createTransports;
