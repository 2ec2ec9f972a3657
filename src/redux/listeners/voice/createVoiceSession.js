import { TalkFailure, TalkState } from "@realtime/voice/talkStates";
import VoiceReplayer from "@realtime/voice/VoiceReplayer";
import VoiceReceiver from "@realtime/VoiceReceiver";
import VoiceTransmitter from "@realtime/VoiceTransmitter";
import { selectCanReplay, selectOtherSpeakerName } from "../../selectors/voiceSelectors";
import { selectSettings } from "../../slices/settingsSlice";
import { selectMicrophonePermission, voiceStatusChanged } from "../../slices/voiceSlice";
import createTalkFeedback from "./createTalkFeedback";

/** Connects a transmitter, a receiver and a replayer to the store and the socket of `tripId`. */
const createVoiceSession = (context, tripId) => {
  const { dispatch, getState, services } = context;
  const { audio, crashReporter, opusCodec, permissions, socketPool } = services;

  const updateStatus = (changes) => dispatch(voiceStatusChanged(changes));
  // The browser's codec is a download, which each use retries until it has succeeded.
  const loadCodec = () => opusCodec.load().catch(() => null);

  const requestPermission = async () => {
    if (selectMicrophonePermission(getState()) === "granted") return true;
    try {
      const microphonePermission = await permissions.request("microphone");
      updateStatus({ microphonePermission });
      return microphonePermission === "granted";
    } catch (error) {
      crashReporter.captureException(error);
      return false;
    }
  };

  const deactivateAudio = audio.activate((isAudioSuspended) => updateStatus({ isAudioSuspended }));
  const feedback = createTalkFeedback(context);
  const replayer = new VoiceReplayer({ audio, onStatusChange: updateStatus });
  const receiver = new VoiceReceiver({
    audio,
    loadCodec,
    isToneEnabled: () => selectSettings(getState()).incomingTone,
    onTransmissionEnd: (transmission) => replayer.setTransmission(transmission),
    onStallChange(isSpeakerStalled) {
      if (!isSpeakerStalled) replayer.stopPlayback();
      updateStatus({ isSpeakerStalled });
      if (isSpeakerStalled) socketPool.getSocket(tripId)?.probe();
    },
  });
  const transmitter = new VoiceTransmitter({
    audio,
    loadCodec,
    requestPermission,
    sendEvent: (event) => socketPool.send(tripId, event),
    sendChunk: (bytes) => socketPool.sendBinary(tripId, bytes),
    onStatusChange(status) {
      if (status.talkState === TalkState.SPEAKING) feedback.signalMicrophoneLive();
      updateStatus(status);
    },
    onDurationWarning: feedback.signalDurationWarning,
    onFailure(failure, speakerName) {
      feedback.signalFailure(failure, selectOtherSpeakerName(getState()) ?? speakerName);
      if (failure === TalkFailure.NO_CONNECTION) socketPool.getSocket(tripId)?.probe();
    },
  });

  return {
    tripId,
    handlePress() {
      audio.resume();
      const speakerName = selectOtherSpeakerName(getState());
      if (speakerName) {
        feedback.signalFailure(TalkFailure.FLOOR_BUSY, speakerName);
        return;
      }
      replayer.stopPlayback();
      transmitter.handlePress();
    },
    handleRelease: () => transmitter.handleRelease(),
    handleFloorBusy: (speakerName) => transmitter.handleFloorBusy(speakerName),
    handleChunk: (bytes) => receiver.handleChunk(bytes),
    /** Takes the fields of `ptt.speaker` or `trip.snapshot`. */
    handleSpeakerChange({ speaker, isFloorHolder, endReason }) {
      if (speaker) replayer.stopPlayback();
      transmitter.handleSpeakerChange({ isFloorHolder, endReason });
      receiver.handleSpeakerChange(isFloorHolder ? null : speaker);
    },
    handleConnectionChange(isConnected) {
      if (isConnected) loadCodec();
      else transmitter.handleDisconnect();
    },
    toggleReplay() {
      if (!selectCanReplay(getState())) return;
      audio.resume();
      replayer.togglePlayback();
    },
    checkDeadlines() {
      for (const part of [transmitter, receiver, replayer, feedback]) part.checkDeadlines();
    },
    dispose() {
      for (const part of [transmitter, receiver, replayer, feedback]) part.dispose();
      deactivateAudio();
    },
  };
};

export default createVoiceSession;
