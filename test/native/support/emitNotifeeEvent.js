const EVENT_NAME = "app.notifee.notification-event";

/** Delivers `event` to JavaScript by the route that Notifee's native code uses. */
const emitNotifeeEvent = (event, { isAppActive }) => {
  const { AppRegistry, DeviceEventEmitter, Platform } = require("react-native");
  if (isAppActive) DeviceEventEmitter.emit(EVENT_NAME, event);
  else if (Platform.OS === "ios") DeviceEventEmitter.emit(`${EVENT_NAME}-background`, event);
  else AppRegistry.startHeadlessTask(0, EVENT_NAME, event);
};

export default emitNotifeeEvent;
