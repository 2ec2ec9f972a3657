import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  EventType,
} from "@notifee/react-native";
import { Platform } from "react-native";
import displayNotification from "./displayNotification";
import { subscribeToNotifeeEvents } from "./notifeeEvents";

const {
  FOREGROUND_SERVICE_TYPE_LOCATION,
  FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK,
  FOREGROUND_SERVICE_TYPE_MICROPHONE,
} = AndroidForegroundServiceType;

/** Notifee updates a running service only through a notification with the same id. */
const NOTIFICATION_ID = "liveTrip";
const LIVE_TRIP_CHANNEL = {
  id: "liveTrip",
  name: "Live trip",
  importance: AndroidImportance.LOW,
  badge: false,
  vibration: false,
};

/** `{promise, resolve}` while the service runs. Background timers fire while it is pending. */
let serviceTask = null;

const createServiceTask = () => {
  const task = {};
  task.promise = new Promise((resolve) => {
    task.resolve = resolve;
  });
  return task;
};

notifee.registerForegroundService(async () => serviceTask?.promise);

/**
 * The `foregroundService` service, which keeps the app running on Android. iOS has no equivalent:
 * location updates and the audio session keep the app running there.
 */
const foregroundService = {
  /**
   * Starts or updates the service. `actions` is a list of `{id, title}`. Android terminates the app
   * if `usesLocation` or `usesMicrophone` lacks its permission or turns on in the background.
   */
  async start({ tripId, title, body, actions, usesLocation, usesMicrophone }) {
    if (Platform.OS !== "android") return;
    serviceTask ??= createServiceTask();
    await displayNotification({
      id: NOTIFICATION_ID,
      title,
      body,
      data: { tripId },
      channel: LIVE_TRIP_CHANNEL,
      android: {
        asForegroundService: true,
        foregroundServiceTypes: [
          FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK,
          usesLocation && FOREGROUND_SERVICE_TYPE_LOCATION,
          usesMicrophone && FOREGROUND_SERVICE_TYPE_MICROPHONE,
        ].filter(Boolean),
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
        actions: actions.map((action) => ({ title: action.title, pressAction: { id: action.id } })),
      },
    });
  },

  async stop() {
    const task = serviceTask;
    serviceTask = null;
    await notifee.stopForegroundService();
    task?.resolve();
  },

  /** Calls `listener({actionId, tripId})` when one of the notification's actions is pressed. */
  subscribeToAction: (listener) =>
    subscribeToNotifeeEvents(({ type, detail: { notification, pressAction } }) => {
      if (type !== EventType.ACTION_PRESS || notification.id !== NOTIFICATION_ID) return;
      listener({ actionId: pressAction.id, tripId: notification.data.tripId });
    }),
};

export default foregroundService;
