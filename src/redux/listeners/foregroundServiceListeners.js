import { shallowEqual } from "react-redux";
import createSerialQueue from "@utils/createSerialQueue";
import { selectIsTripOwner, selectLiveTrip, selectLiveTripId } from "../selectors/tripSelectors";
import { selectIsSocketOffline } from "../slices/connectionSlice";
import {
  locationPauseChanged,
  selectIsLocationPaused,
  selectIsLocationPermissionPending,
} from "../slices/locationSlice";
import { leaveRequested } from "../slices/tripsSlice";

const NOTICE_ACTIONS = {
  pause: {
    title: "Pause location",
    createAction: (tripId) => locationPauseChanged({ tripId, isPaused: true }),
  },
  resume: {
    title: "Share location",
    createAction: (tripId) => locationPauseChanged({ tripId, isPaused: false }),
  },
  leave: { title: "Leave", createAction: (tripId) => leaveRequested({ tripId }) },
};

const selectNoticeState = (state) => {
  const trip = selectLiveTrip(state);
  if (!trip) return null;
  return {
    tripId: trip.id,
    title: trip.name,
    isOwner: selectIsTripOwner(state, trip.id),
    isOffline: selectIsSocketOffline(state, trip.id),
    isPaused: selectIsLocationPaused(state, trip.id),
    isLocationPromptPending: selectIsLocationPermissionPending(state),
  };
};

const getNoticeBody = ({ isOffline, isPaused }, usesLocation) => {
  if (isOffline) return "No connection · Reconnecting…";
  return `${usesLocation && !isPaused ? "Sharing location" : "Location off"} · Voice is on`;
};

const buildNotice = (noticeState, capabilities) => {
  const { tripId, title, isOwner, isPaused } = noticeState;
  const actionIds = [
    capabilities.usesLocation && (isPaused ? "resume" : "pause"),
    // An owner cannot leave, and ending the trip needs a confirmation.
    !isOwner && "leave",
  ].filter(Boolean);
  return {
    tripId,
    title,
    body: getNoticeBody(noticeState, capabilities.usesLocation),
    actions: actionIds.map((id) => ({ id, title: NOTICE_ACTIONS[id].title })),
    ...capabilities,
  };
};

/** Runs the foreground service while a trip is live, and asks for permission to show notifications. */
const registerForegroundServiceListeners = (context) => {
  const { dispatch, getState, services, observe, onDispose } = context;
  const { foregroundService, notifications, permissions, appState, crashReporter } = services;
  const enqueue = createSerialQueue();
  const reportError = (error) => crashReporter.captureException(error);
  /** `{usesLocation, usesMicrophone}` of the running service, or null. */
  let runningCapabilities = null;
  let hasRequestedNotifications = false;

  const isGranted = async (name) => (await permissions.check(name)) === "granted";

  const startOrUpdateService = async () => {
    const grantedCapabilities = {
      usesLocation: await isGranted("location"),
      usesMicrophone: await isGranted("microphone"),
    };
    // Android lets a service start, or gain a capability, only while the app is visible.
    const capabilities = appState.isActive() ? grantedCapabilities : runningCapabilities;
    const noticeState = selectNoticeState(getState());
    if (!noticeState || !capabilities) return;
    await foregroundService.start(buildNotice(noticeState, capabilities));
    runningCapabilities = capabilities;

    // A prompt hides the app, so this one follows the location prompt and the service's update.
    if (hasRequestedNotifications || noticeState.isLocationPromptPending) return;
    hasRequestedNotifications = appState.isActive();
    if (hasRequestedNotifications) notifications.requestPermission().catch(reportError);
  };

  const stopService = () => {
    runningCapabilities = null;
    return foregroundService.stop();
  };

  const refreshService = () => {
    if (selectLiveTripId(getState())) enqueue(startOrUpdateService).catch(reportError);
  };

  observe(
    selectNoticeState,
    (noticeState) => enqueue(noticeState ? startOrUpdateService : stopService),
    shallowEqual,
  );
  onDispose(permissions.subscribe(refreshService));
  onDispose(
    appState.subscribe((isActive) => {
      if (isActive) refreshService();
    }),
  );
  onDispose(
    foregroundService.subscribeToAction(({ actionId, tripId }) => {
      if (tripId !== selectLiveTripId(getState())) return;
      dispatch(NOTICE_ACTIONS[actionId].createAction(tripId));
    }),
  );
};

export default registerForegroundServiceListeners;
