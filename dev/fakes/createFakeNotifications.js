import createEmitter from "@utils/createEmitter";

/** The `notifications` service in memory. `getDisplayed` and `press` act as the notification tray. */
const createFakeNotifications = () => {
  const pressEmitter = createEmitter();
  const notificationsByTripId = new Map();
  return {
    async requestPermission() {},
    async display(notification) {
      notificationsByTripId.set(notification.tripId, notification);
    },
    async cancel(tripId) {
      notificationsByTripId.delete(tripId);
    },
    getInitialPress: async () => null,
    subscribeToPress: pressEmitter.subscribe,

    getDisplayed: () => [...notificationsByTripId.values()],
    press(tripId) {
      notificationsByTripId.delete(tripId);
      pressEmitter.emit({ tripId });
    },
  };
};

export default createFakeNotifications;
