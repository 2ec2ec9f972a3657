import registerChatNotificationListeners from "./chatNotificationListeners";
import registerExpiryNotificationListeners from "./expiryNotificationListeners";
import registerForegroundServiceListeners from "./foregroundServiceListeners";
import registerPushListeners from "./pushListeners";

/** Keeps the live trip working, and the user informed, while the phone app is not on screen. */
const registerBackgroundListeners = (context) => {
  registerForegroundServiceListeners(context);
  registerChatNotificationListeners(context);
  registerExpiryNotificationListeners(context);
  registerPushListeners(context);
};

export default registerBackgroundListeners;
