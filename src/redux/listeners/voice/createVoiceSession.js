import { TalkFailure, TalkState } from "@realtime/voice/talkStates";
import VoiceReplayer from "@realtime/voice/VoiceReplayer";
import VoiceReceiver from "@realtime/VoiceReceiver";
import VoiceTransmitter from "@realtime/VoiceTransmitter";
import { selectCanReplay, selectOtherSpeakerName } from "../../selectors/voiceSelectors";
import { selectUserId } from "../../slices/sessionSlice";
import { selectSettings } from "../../slices/settingsSlice";
import {
  selectFloorHolderId,
  selectMicrophonePermission,
  voiceStatusChanged,
} from "../../slices/voiceSlice";
import createTalkFeedback from "./createTalkFeedback";

/** Chunks are not acknowledged, so only a ping tells a speaker that the connection is dead. */
const CHUNKS_PER_PROBE = 7;

/** Connects a transmitter, a receiver and a replayer to the store and the socket of `tripId`. */
const createVoiceSession = (context, tripId) => {
  const { dispatch, getState, services } = context;
  const { audio, crashReporter, opusCodec, permissions, socketPool } = services;
  let sentChunkCount = 0;

  const updateStatus = (changes) => dispatch(voiceStatusChanged(changes));
  const probeSocket = () => socketPool.getSocket(tripId)?.probe();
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
      if (isSpeakerStalled) probeSocket();
    },
  });
  const transmitter = new VoiceTransmitter({
    audio,
    loadCodec,
    requestPermission,
    sendEvent: (event) => socketPool.send(tripId, event),
    sendChunk(bytes) {
      socketPool.sendBinary(tripId, bytes);
      sentChunkCount += 1;
      if (sentChunkCount % CHUNKS_PER_PROBE === 0) probeSocket();
    },
    onStatusChange(status) {
      if (status.talkState === TalkState.SPEAKING) feedback.signalMicrophoneLive();
      updateStatus(status);
    },
    onDurationWarning: feedback.signalDurationWarning,
    onFailure(failure, speakerName) {
      feedback.signalFailure(failure, selectOtherSpeakerName(getState()) ?? speakerName);
      if (failure === TalkFailure.NO_CONNECTION) probeSocket();
      // Safari and Firefox prompt again after a temporary grant, and report no refusal of that prompt.
      if (failure === TalkFailure.MICROPHONE_DENIED)
        updateStatus({ microphonePermission: "denied" });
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
      // The server relays no audio to any socket of the speaker.
      receiver.handleSpeakerChange(speaker?.userId === selectUserId(getState()) ? null : speaker);
    },
    handleConnectionChange(isConnected) {
      if (isConnected) {
        loadCodec();
        return;
      }
      transmitter.handleDisconnect();
      // No end event can arrive, and the receiver's stall timeout covers only other speakers.
      if (selectFloorHolderId(getState()) === selectUserId(getState())) {
        updateStatus({ floorHolderId: null });
      }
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
