import AudioLines from "lucide-react-native/icons/audio-lines";
import Mic from "lucide-react-native/icons/mic";
import MicOff from "lucide-react-native/icons/mic-off";
import { useSelector } from "react-redux";
import palette from "@assets/palette";
import { MAX_TRANSMISSION_MS } from "@common/limits";
import { DURATION_WARNING_MS, TalkState } from "@realtime/voice/talkStates";
import { selectLiveTripId } from "@redux/selectors/tripSelectors";
import { selectOtherSpeakerName } from "@redux/selectors/voiceSelectors";
import { selectIsSocketOffline, selectIsSocketReplaced } from "@redux/slices/connectionSlice";
import {
  selectMicrophonePermission,
  selectTalkStartedAt,
  selectTalkState,
} from "@redux/slices/voiceSlice";
import useElapsedSeconds from "./useElapsedSeconds";

export const ButtonState = Object.freeze({
  ...TalkState,
  OFFLINE: "offline",
  MICROPHONE_DENIED: "microphone_denied",
});

const APPEARANCE_BY_STATE = {
  [ButtonState.IDLE]: {
    icon: Mic,
    label: "Hold to talk",
    color: palette.surface,
    backgroundColor: palette.primary,
  },
  [ButtonState.STARTING]: {
    icon: Mic,
    label: "Starting…",
    color: palette.primary,
    backgroundColor: palette.accentSurface,
  },
  [ButtonState.SPEAKING]: {
    icon: Mic,
    label: "Release to finish",
    color: palette.primary,
    backgroundColor: palette.accent,
  },
  [ButtonState.OFFLINE]: {
    icon: MicOff,
    label: "No connection",
    color: palette.textMuted,
    backgroundColor: palette.border,
  },
  [ButtonState.MICROPHONE_DENIED]: {
    icon: MicOff,
    label: "Microphone off",
    color: palette.danger,
    backgroundColor: palette.dangerSurface,
  },
};

const selectButtonState = (state, tripId) => {
  if (tripId !== selectLiveTripId(state)) return ButtonState.OFFLINE;
  if (selectTalkState(state) !== TalkState.IDLE) return selectTalkState(state);
  if (selectIsSocketOffline(state, tripId) || selectIsSocketReplaced(state, tripId)) {
    return ButtonState.OFFLINE;
  }
  if (selectMicrophonePermission(state) === "denied") return ButtonState.MICROPHONE_DENIED;
  return ButtonState.IDLE;
};

const getTimerAppearance = (elapsedSeconds) => {
  const remainingMs = Math.max(0, MAX_TRANSMISSION_MS - elapsedSeconds * 1000);
  const elapsedText = `${Math.floor(elapsedSeconds / 60)}:${String(elapsedSeconds % 60).padStart(2, "0")}`;
  if (remainingMs > DURATION_WARNING_MS) return { elapsedText };
  return {
    elapsedText,
    label: `${remainingMs / 1000} s left`,
    color: palette.surface,
    backgroundColor: palette.danger,
  };
};

const getSpeakerAppearance = (speakerName) => ({
  icon: AudioLines,
  label: `${speakerName} is speaking`,
  color: palette.primary,
  backgroundColor: palette.accent,
});

/**
 * Returns `{buttonState, button, speaker}`. `button` and `speaker` are `{icon, label, color,
 * backgroundColor}`. `button` has `elapsedText` while this user speaks, and `speaker` is null unless
 * another member does.
 */
const useTalkAppearance = (tripId) => {
  const buttonState = useSelector((state) => selectButtonState(state, tripId));
  const speakerName = useSelector(selectOtherSpeakerName);
  const elapsedSeconds = useElapsedSeconds(useSelector(selectTalkStartedAt));

  return {
    buttonState,
    button: {
      ...APPEARANCE_BY_STATE[buttonState],
      ...(buttonState === ButtonState.SPEAKING && getTimerAppearance(elapsedSeconds)),
    },
    speaker: speakerName ? getSpeakerAppearance(speakerName) : null,
  };
};

export default useTalkAppearance;
