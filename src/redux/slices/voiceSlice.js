import { createAction, createSlice, isAnyOf } from "@reduxjs/toolkit";
import { TalkState } from "@realtime/voice/talkStates";
import { snapshotReceived, speakerChangeReceived } from "../serverEvents";

const voiceSlice = createSlice({
  name: "voice",
  initialState: {
    /** The member who holds the live trip's floor, who may be this user. */
    speakerId: null,
    talkState: TalkState.IDLE,
    /** The device's clock when this device requested the floor that it holds. */
    talkStartedAt: null,
    /** "granted", "denied" or "prompt" */
    microphonePermission: "prompt",
    isAudioSuspended: false,
    /** The speaker of the transmission that can be replayed. */
    replaySpeakerId: null,
    isReplaying: false,
  },
  reducers: {
    voiceStatusChanged(state, { payload: changes }) {
      Object.assign(state, changes);
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(snapshotReceived, speakerChangeReceived), (state, { payload }) => {
      if (payload.isLiveTrip) state.speakerId = payload.speaker?.userId ?? null;
    }),
  selectors: {
    selectSpeakerId: (state) => state.speakerId,
    selectTalkState: (state) => state.talkState,
    selectTalkStartedAt: (state) => state.talkStartedAt,
    selectMicrophonePermission: (state) => state.microphonePermission,
    selectIsAudioSuspended: (state) => state.isAudioSuspended,
    selectReplaySpeakerId: (state) => state.replaySpeakerId,
    selectIsReplaying: (state) => state.isReplaying,
  },
});

export const talkPressed = createAction("voice/talkPressed");
export const talkReleased = createAction("voice/talkReleased");
export const replayToggled = createAction("voice/replayToggled");

export const { voiceStatusChanged } = voiceSlice.actions;
export const {
  selectSpeakerId,
  selectTalkState,
  selectTalkStartedAt,
  selectMicrophonePermission,
  selectIsAudioSuspended,
  selectReplaySpeakerId,
  selectIsReplaying,
} = voiceSlice.selectors;
export default voiceSlice.reducer;
