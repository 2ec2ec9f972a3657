import createEmitter from "@utils/createEmitter";

const EXPIRY_NOTIFICATION_ID = "expiry";

/** The `notifications` service in memory. `getDisplayed` and `press` act as the notification tray. */
const createFakeNotifications = () => {
  const pressEmitter = createEmitter();
  const notificationsById = new Map();
  return {
    async requestPermission() {},
    async display(notification) {
      notificationsById.set(notification.tripId, notification);
    },
    async cancel(tripId) {
      notificationsById.delete(tripId);
    },
    async displayExpiryWarning(notification) {
      notificationsById.set(EXPIRY_NOTIFICATION_ID, notification);
    },
    async cancelExpiryWarning() {
      notificationsById.delete(EXPIRY_NOTIFICATION_ID);
    },
    getInitialPress: async () => null,
    subscribeToPress: pressEmitter.subscribe,

    getDisplayed: () => [...notificationsById.values()],
    press(tripId) {
      notificationsById.delete(tripId);
      pressEmitter.emit({ tripId });
    },
  };
};

export default createFakeNotifications;
