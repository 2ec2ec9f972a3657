import { selectHistory, selectUnsentMessages } from "@redux/selectors/chatSelectors";

/** Returns the chat of `tripId` in display order, such as `["A", "B (failed)", "C (pending)"]`. */
const selectChatLines = (state, tripId) => [
  ...(selectHistory(state, tripId)?.messages ?? []).map(({ text }) => text),
  ...selectUnsentMessages(state, tripId).map((entry) => `${entry.text} (${entry.deliveryState})`),
];

export default selectChatLines;
