import { SocketState } from "@realtime/TripSocket";
import { StorageKey } from "@utils/storageKeyNames";
import { deadlineCheckRequested, resyncRequested } from "../lifecycleActions";
import { persistValue } from "../persistence";
import { selectLiveTripId } from "../selectors/tripSelectors";
import { reconnectRequested, selectServerTimeOffsetMs } from "../slices/connectionSlice";

/** Keeps the live trip connected, and reconnects when the network or the app comes back. */
const registerConnectionListeners = (context) => {
  const { dispatch, services, onAction, observe, onDispose } = context;
  const { socketPool, network, appState } = services;

  persistValue(context, StorageKey.SERVER_TIME_OFFSET, selectServerTimeOffsetMs);

  observe(selectLiveTripId, (tripId) => {
    // A socket that another consumer opened is reconnected, so that the live trip gets a snapshot.
    const socket = socketPool.getSocket(tripId);
    if (socket && socket.state !== SocketState.CONNECTING) socket.connect();
    socketPool.requireTrips("liveTrip", tripId ? [tripId] : []);
  });

  onAction(reconnectRequested, ({ payload }) => socketPool.getSocket(payload.tripId)?.connect());
  onAction(resyncRequested, () => socketPool.getSockets().forEach((socket) => socket.resume()));
  onAction(deadlineCheckRequested, () =>
    socketPool.getSockets().forEach((socket) => socket.checkDeadlines()),
  );

  onDispose(
    network.subscribe((isOnline) => {
      if (isOnline) dispatch(resyncRequested());
      else socketPool.getSockets().forEach((socket) => socket.handleNetworkLoss());
    }),
  );
  onDispose(
    appState.subscribe((isActive) => {
      if (isActive) dispatch(resyncRequested());
    }),
  );
  onDispose(() => socketPool.dispose());
};

export default registerConnectionListeners;
