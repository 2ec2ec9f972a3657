import { TalkState } from "@realtime/voice/talkStates";
import { selectUserId } from "../slices/sessionSlice";
import { selectHasReplay, selectSpeakerId, selectTalkState } from "../slices/voiceSlice";
import { selectMemberName } from "./memberSelectors";
import { selectLiveTripId } from "./tripSelectors";

/** The name of the live trip's speaker, or undefined if there is none or it is this user. */
export const selectOtherSpeakerName = (state) => {
  const speakerId = selectSpeakerId(state);
  if (speakerId === null || speakerId === selectUserId(state)) return undefined;
  return selectMemberName(state, selectLiveTripId(state), speakerId);
};

export const selectCanReplay = (state) =>
  selectHasReplay(state) &&
  selectSpeakerId(state) === null &&
  selectTalkState(state) === TalkState.IDLE;
