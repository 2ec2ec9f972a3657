import createSerialQueue from "@utils/createSerialQueue";
import { restoreStoredState } from "../lifecycleActions";
import { selectUnreadCount, selectUnreadMessages } from "../selectors/chatSelectors";
import { selectMemberName } from "../selectors/memberSelectors";
import { selectLiveTripId, selectTrip } from "../selectors/tripSelectors";

const selectNewestUnreadMessage = (state) =>
  selectUnreadMessages(state, selectLiveTripId(state)).at(-1);

const isSameMessage = (first, second) => first?.id === second?.id;

const buildNotification = (state, { tripId, userId, text }) => {
  const tripName = selectTrip(state, tripId).name;
  const unreadCount = selectUnreadCount(state, tripId);
  return {
    tripId,
    title: unreadCount > 1 ? `${tripName} · ${unreadCount} new messages` : tripName,
    body: `${selectMemberName(state, tripId, userId)}: ${text}`,
  };
};

/** Shows the live trip's newest unread message if it arrives in the background, until it is read. */
const registerChatNotificationListeners = ({ getState, services, onAction, observe }) => {
  const { notifications, appState } = services;
  // A cancellation must not overtake the display that it follows.
  const enqueue = createSerialQueue();

  const handleMessageChange = async (message, previousMessage) => {
    const isSameTrip = message?.tripId === previousMessage?.tripId;
    const isNewer = Boolean(message) && (!isSameTrip || message.seq > previousMessage.seq);
    if (isNewer && !appState.isActive()) {
      const notification = buildNotification(getState(), message);
      await enqueue(() => notifications.display(notification));
    } else if (previousMessage && !(isSameTrip && isNewer)) {
      await enqueue(() => notifications.cancel(previousMessage.tripId));
    }
  };

  // Cached messages are not new, so the comparison starts from the restored state.
  onAction(restoreStoredState.fulfilled, () =>
    observe(selectNewestUnreadMessage, handleMessageChange, isSameMessage),
  );
};

export default registerChatNotificationListeners;
