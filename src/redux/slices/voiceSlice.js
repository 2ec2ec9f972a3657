import { createAction, createSlice, isAnyOf } from "@reduxjs/toolkit";
import { TalkState } from "@realtime/voice/talkStates";
import { snapshotReceived, speakerChangeReceived } from "../serverEvents";

const initialState = {
  /** The member who holds the live trip's floor, who may be this user. */
  floorHolderId: null,
  /** Whether the floor holder's chunks have stopped without an end event. */
  isSpeakerStalled: false,
  talkState: TalkState.IDLE,
  /** The device's clock when this device requested the floor that it holds. */
  talkStartedAt: null,
  /** "granted", "denied" or "prompt" */
  microphonePermission: "prompt",
  isAudioSuspended: false,
  /** The speaker of the transmission that can be replayed. */
  replaySpeakerId: null,
  isReplaying: false,
};

const voiceSlice = createSlice({
  name: "voice",
  initialState,
  reducers: {
    voiceStatusChanged(state, { payload: changes }) {
      Object.assign(state, changes);
    },
    voiceSessionEnded: ({ microphonePermission }) => ({ ...initialState, microphonePermission }),
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(snapshotReceived, speakerChangeReceived), (state, { payload }) => {
      if (!payload.isLiveTrip) return;
      state.floorHolderId = payload.speaker?.userId ?? null;
      state.isSpeakerStalled = false;
    }),
  selectors: {
    selectFloorHolderId: (state) => state.floorHolderId,
    selectSpeakerId: (state) => (state.isSpeakerStalled ? null : state.floorHolderId),
    selectTalkState: (state) => state.talkState,
    selectTalkStartedAt: (state) => state.talkStartedAt,
    selectMicrophonePermission: (state) => state.microphonePermission,
    selectIsAudioSuspended: (state) => state.isAudioSuspended,
    selectReplaySpeakerId: (state) => state.replaySpeakerId,
    selectHasReplay: (state) => state.replaySpeakerId !== null,
    selectIsReplaying: (state) => state.isReplaying,
  },
});

export const talkPressed = createAction("voice/talkPressed");
export const talkReleased = createAction("voice/talkReleased");
export const replayToggled = createAction("voice/replayToggled");

export const { voiceStatusChanged, voiceSessionEnded } = voiceSlice.actions;
export const {
  selectFloorHolderId,
  selectSpeakerId,
  selectTalkState,
  selectTalkStartedAt,
  selectMicrophonePermission,
  selectIsAudioSuspended,
  selectReplaySpeakerId,
  selectHasReplay,
  selectIsReplaying,
} = voiceSlice.selectors;
export default voiceSlice.reducer;
