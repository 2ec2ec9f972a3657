import PlaybackQueue from "@realtime/voice/PlaybackQueue";
import { TalkFailure } from "@realtime/voice/talkStates";
import { synthesizeTone, Tone } from "@realtime/voice/tones";
import { selectOtherSpeakerName } from "../../selectors/voiceSelectors";
import { selectSettings } from "../../slices/settingsSlice";
import { displayToast } from "../../slices/toastSlice";

const FAILURE_TEXTS = {
  [TalkFailure.FLOOR_REVOKED]: "You were cut off. Press again to keep talking.",
  [TalkFailure.MAX_DURATION]: "That's the 60-second limit. Press again to keep talking.",
  [TalkFailure.NO_CONNECTION]: "No connection. Your crew didn't hear that.",
  [TalkFailure.CONNECTION_LOST]: "You were cut off. The connection dropped.",
  [TalkFailure.MICROPHONE_DENIED]: "Your crew can't hear you until you allow the microphone.",
  [TalkFailure.MICROPHONE_UNAVAILABLE]:
    "The microphone didn't start. Check that no call or other app is using it.",
  [TalkFailure.MICROPHONE_INTERRUPTED]: "You were cut off. The microphone was interrupted.",
};

/** Returns the haptics, tones and toasts that tell a speaker what happened to a press. */
const createTalkFeedback = ({ dispatch, getState, services }) => {
  // Tones have their own queue, so that they do not wait for the previous speaker's last chunk.
  const toneQueue = new PlaybackQueue(services.audio);

  const vibrate = (patternName) => {
    if (selectSettings(getState()).haptics) services.haptics.vibrate(patternName);
  };
  const playTone = (tone) => {
    toneQueue.enqueue(synthesizeTone(tone));
    toneQueue.closeWhenDrained();
  };

  return {
    signalMicrophoneLive() {
      vibrate("start");
      playTone(Tone.MICROPHONE_LIVE);
    },
    signalDurationWarning() {
      vibrate("warning");
      playTone(Tone.DURATION_WARNING);
    },
    signalFailure(failure, speakerName) {
      vibrate("error");
      if (failure === TalkFailure.FLOOR_BUSY) {
        // In Glove mode, the toast would cover a banner that has the same text.
        if (selectSettings(getState()).gloveMode && selectOtherSpeakerName(getState())) return;
        dispatch(displayToast({ text: `${speakerName} is speaking`, tone: "warning" }));
        return;
      }
      playTone(Tone.TRANSMISSION_ABORTED);
      const tone = failure === TalkFailure.MAX_DURATION ? "warning" : "error";
      dispatch(displayToast({ text: FAILURE_TEXTS[failure], tone }));
    },
    checkDeadlines: () => toneQueue.checkDeadlines(),
    dispose: () => toneQueue.close(),
  };
};

export default createTalkFeedback;
