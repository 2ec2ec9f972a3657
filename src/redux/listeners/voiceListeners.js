import { deadlineCheckRequested } from "../lifecycleActions";
import { selectIsLiveTripConnected, selectLiveTripId } from "../selectors/tripSelectors";
import { floorBusyReceived, snapshotReceived, speakerChangeReceived } from "../serverEvents";
import { selectIsSharingLocation } from "../slices/locationSlice";
import {
  replayToggled,
  selectFloorHolderId,
  talkPressed,
  talkReleased,
  voiceSessionEnded,
  voiceStatusChanged,
} from "../slices/voiceSlice";
import { transmissionEnded } from "../slices/tripsSlice";
import createVoiceSession from "./voice/createVoiceSession";

/** iOS suspends a background app that has neither location updates nor running audio. */
const selectIsStandbyRequired = (state) =>
  selectLiveTripId(state) !== null && !selectIsSharingLocation(state);

/** Runs push-to-talk for the live trip, whichever screen is open. */
const registerVoiceListeners = (context) => {
  const { dispatch, services, onAction, observe, onDispose } = context;
  const { appState, audio, crashReporter, permissions, socketPool } = services;
  let session = null;

  const getSession = (tripId) => (session?.tripId === tripId ? session : null);

  const refreshPermission = () =>
    permissions
      .check("microphone")
      .then((microphonePermission) => dispatch(voiceStatusChanged({ microphonePermission })))
      .catch((error) => crashReporter.captureException(error));

  observe(selectLiveTripId, (tripId) => {
    if (session) {
      session.dispose();
      dispatch(voiceSessionEnded());
    }
    session = tripId && createVoiceSession(context, tripId);
    if (session) refreshPermission();
  });
  observe(selectIsLiveTripConnected, (isConnected) => session?.handleConnectionChange(isConnected));
  observe(selectIsStandbyRequired, (isRequired) => audio.setStandby(isRequired));

  onAction(talkPressed, () => session?.handlePress());
  onAction(talkReleased, () => session?.handleRelease());
  onAction(replayToggled, () => session?.toggleReplay());
  onAction(deadlineCheckRequested, () => session?.checkDeadlines());

  onAction(snapshotReceived, ({ payload }) =>
    getSession(payload.tripId)?.handleSpeakerChange(payload),
  );
  onAction(floorBusyReceived, ({ payload }) =>
    getSession(payload.tripId)?.handleFloorBusy(payload.name),
  );
  onAction(speakerChangeReceived, ({ payload }, previousState) => {
    const { tripId, isLiveTrip, speaker, changedAt } = payload;
    getSession(tripId)?.handleSpeakerChange(payload);
    const userId = selectFloorHolderId(previousState);
    if (isLiveTrip && userId && !speaker) {
      dispatch(transmissionEnded({ tripId, userId, endedAt: changedAt }));
    }
  });

  onDispose(
    socketPool.subscribeToBinary((tripId, bytes) => getSession(tripId)?.handleChunk(bytes)),
  );
  onDispose(permissions.subscribe(refreshPermission));
  onDispose(
    appState.subscribe((isActive) => {
      if (!isActive) session?.handleRelease();
      else if (session) audio.resume();
    }),
  );
  onDispose(() => {
    session?.dispose();
    audio.setStandby(false);
  });
};

export default registerVoiceListeners;
