import registerChatNotificationListeners from "./chatNotificationListeners";
import registerForegroundServiceListeners from "./foregroundServiceListeners";
import registerPushListeners from "./pushListeners";

/** Keeps the live trip working, and the user informed, while the phone app is not on screen. */
const registerBackgroundListeners = (context) => {
  registerForegroundServiceListeners(context);
  registerChatNotificationListeners(context);
  registerPushListeners(context);
};

export default registerBackgroundListeners;
