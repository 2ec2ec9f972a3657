import notifee from "@notifee/react-native";
import createEmitter from "@utils/createEmitter";

const { subscribe, emit } = createEmitter();

// Notifee keeps a single background handler, which must be set while the bundle loads.
notifee.onBackgroundEvent(async (event) => emit(event));
notifee.onForegroundEvent(emit);

/** Calls `listener({type, detail})` for each Notifee event, in the foreground or background. */
export const subscribeToNotifeeEvents = subscribe;
