import LocationReporter from "@realtime/LocationReporter";
import { deadlineCheckRequested, restoreStoredState } from "../lifecycleActions";
import {
  selectIsLiveTripConnected,
  selectLiveTrip,
  selectLiveTripId,
} from "../selectors/tripSelectors";
import { getServerTime } from "../slices/connectionSlice";
import {
  fixesCleared,
  localFixObtained,
  locationPermissionChanged,
  selectIsEnabledOnServer,
  selectIsLocationPermissionPending,
  selectIsSharingLocation,
  selectIsWatchStalled,
  selectLocationPermission,
  serverSharingChanged,
  watchStalled,
  watchStopped,
} from "../slices/locationSlice";
import { selectUserId } from "../slices/sessionSlice";
import registerLocationOffListeners from "./locationOffListeners";

const selectSharedTripId = (state) =>
  selectIsSharingLocation(state) ? selectLiveTripId(state) : null;

const selectShouldRequestPermission = (state) =>
  selectIsLocationPermissionPending(state) && selectLocationPermission(state) !== null;

const registerPermissionListeners = (context) => {
  const { dispatch, getState, services, onAction, observe, onDispose } = context;
  const { permissions, appState, crashReporter } = services;
  let isRequesting = false;

  const storePermission = (permissionPromise) =>
    permissionPromise.then(
      (permission) => dispatch(locationPermissionChanged(permission)),
      (error) => crashReporter.captureException(error),
    );
  const checkPermission = () => storePermission(permissions.check("location"));

  // Android cannot show a prompt while the app is in the background.
  const requestPermissionIfDue = async () => {
    if (isRequesting || !appState.isActive() || !selectShouldRequestPermission(getState())) return;
    isRequesting = true;
    await storePermission(permissions.request("location"));
    isRequesting = false;
  };

  onAction(restoreStoredState.fulfilled, checkPermission);
  observe(selectShouldRequestPermission, requestPermissionIfDue);
  onDispose(appState.subscribe(requestPermissionIfDue));
  onDispose(permissions.subscribe(checkPermission));
};

const registerReporterListeners = ({ dispatch, getState, services, observe, onDispose }) => {
  const { geolocation, socketPool, appState } = services;
  let reporter = null;

  const handlePosition = (position, ageMs) => {
    const fix = { ...position, at: getServerTime(getState()) - ageMs };
    dispatch(localFixObtained({ userId: selectUserId(getState()), fix }));
    dispatch(deadlineCheckRequested());
  };

  const sendFix = (tripId, event) => {
    const isWritten = socketPool.send(tripId, event);
    if (isWritten && !selectIsEnabledOnServer(getState(), tripId)) {
      dispatch(serverSharingChanged({ tripId, isEnabledOnServer: true }));
    }
    return isWritten;
  };

  // With when-in-use permission, iOS delivers positions only to a watch started in the foreground.
  const restartStalledWatch = () => {
    if (appState.isActive() && selectIsWatchStalled(getState())) reporter.start();
  };

  const handleStall = () => {
    dispatch(watchStalled());
    restartStalledWatch();
  };

  const createReporter = (tripId) =>
    new LocationReporter({
      geolocation,
      mode: selectLiveTrip(getState()).mode,
      send: (event) => sendFix(tripId, event),
      onPosition: handlePosition,
      onStall: handleStall,
      onDenied: () => dispatch(locationPermissionChanged("denied")),
    });

  const stopReporter = () => {
    reporter?.stop();
    reporter = null;
  };

  observe(selectSharedTripId, (tripId, previousTripId) => {
    stopReporter();
    if (previousTripId) dispatch(watchStopped());
    // A listener of watchStopped may have changed the live trip.
    if (!tripId || tripId !== selectSharedTripId(getState())) return;
    reporter = createReporter(tripId);
    reporter.start();
  });
  observe(
    (state) => selectLiveTrip(state)?.mode,
    (mode) => reporter?.setMode(mode),
  );
  observe(selectIsLiveTripConnected, (isConnected) => {
    if (isConnected) reporter?.handleReconnect();
  });

  onDispose(appState.subscribe(restartStalledWatch));
  onDispose(stopReporter);
};

/** Shares the device's location with the live trip, whichever screen is mounted. */
const registerLocationListeners = (context) => {
  registerLocationOffListeners(context);
  context.observe(selectLiveTripId, () => context.dispatch(fixesCleared()));
  registerPermissionListeners(context);
  registerReporterListeners(context);
};

export default registerLocationListeners;
