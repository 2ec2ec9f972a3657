import notifee, { AndroidImportance, AuthorizationStatus, EventType } from "@notifee/react-native";
import { v4 as createUuid } from "uuid";
import displayNotification from "./displayNotification";
import { subscribeToNotifeeEvents } from "./notifeeEvents";
import { enqueuePermissionRequest } from "./permissionRequestQueue";

const ALERT_OPTIONS = { importance: AndroidImportance.HIGH, sound: "default" };
const CHAT_CHANNEL = { id: "chat", name: "Chat messages", ...ALERT_OPTIONS };
const EXPIRY_CHANNEL = { id: "expiry", name: "Trip ending soon", ...ALERT_OPTIONS };
const EXPIRY_NOTIFICATION_ID = "expiry";

const displayAlert = (options) =>
  displayNotification({
    ...options,
    android: { ...ALERT_OPTIONS, showTimestamp: true },
    ios: { sound: ALERT_OPTIONS.sound },
  });

const getNotificationId = (tripId) => `chat:${tripId}`;

/** Returns `{tripId, displayId}` for a chat notification, and null for any other. */
const getChatData = (notification) => (notification?.data?.displayId ? notification.data : null);

const pressListeners = new Set();
/** iOS reports the press that launched the app as an event, which can precede every listener. */
let undeliveredPress = null;
/** Android returns the last press from getInitialNotification, even if it was already an event. */
let deliveredDisplayId = null;

subscribeToNotifeeEvents(({ type, detail }) => {
  const press = type === EventType.PRESS && getChatData(detail.notification);
  if (!press) return;
  if (pressListeners.size === 0) undeliveredPress = press;
  else deliveredDisplayId = press.displayId;
  pressListeners.forEach((listener) => listener({ tripId: press.tripId }));
});

/** The `notifications` service. It shows one chat notification per trip, and one expiry warning. */
const notifications = {
  requestPermission: () =>
    enqueuePermissionRequest(async () => {
      // On Android, even a request for a granted permission pauses the activity.
      const { authorizationStatus } = await notifee.getNotificationSettings();
      if (authorizationStatus !== AuthorizationStatus.AUTHORIZED) await notifee.requestPermission();
    }),

  display: ({ tripId, title, body }) =>
    displayAlert({
      id: getNotificationId(tripId),
      title,
      body,
      data: { tripId, displayId: createUuid() },
      channel: CHAT_CHANNEL,
    }),

  cancel: (tripId) => notifee.cancelDisplayedNotification(getNotificationId(tripId)),

  displayExpiryWarning: ({ title, body }) =>
    displayAlert({ id: EXPIRY_NOTIFICATION_ID, title, body, channel: EXPIRY_CHANNEL }),

  cancelExpiryWarning: () => notifee.cancelDisplayedNotification(EXPIRY_NOTIFICATION_ID),

  /** Resolves to `{tripId}` if a chat notification opened the app, and otherwise to null. */
  async getInitialPress() {
    const previousDisplayId = deliveredDisplayId;
    const initialNotification = await notifee.getInitialNotification();
    const press = undeliveredPress ?? getChatData(initialNotification?.notification);
    undeliveredPress = null;
    if (!press || press.displayId === previousDisplayId) return null;
    deliveredDisplayId = press.displayId;
    return { tripId: press.tripId };
  },

  subscribeToPress(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};

export default notifications;
