import { configureStore, createListenerMiddleware } from "@reduxjs/toolkit";
import createSerialQueue from "@utils/createSerialQueue";
import createListenerContext from "./createListenerContext";
import createTransports from "./createTransports";
import { restoreStoredState } from "./lifecycleActions";
import registerChatListeners from "./listeners/chatListeners";
import registerConnectionListeners from "./listeners/connectionListeners";
import registerExpiryListeners from "./listeners/expiryListeners";
import registerLeaveListeners from "./listeners/leaveListeners";
import registerLocationListeners from "./listeners/locationListeners";
import registerSessionListeners from "./listeners/sessionListeners";
import registerTripListeners from "./listeners/tripListeners";
import registerVoiceListeners from "./listeners/voiceListeners";
import chatReducer from "./slices/chatSlice";
import connectionReducer from "./slices/connectionSlice";
import locationReducer from "./slices/locationSlice";
import sessionReducer from "./slices/sessionSlice";
import settingsReducer from "./slices/settingsSlice";
import toastReducer, { displayToast } from "./slices/toastSlice";
import tripsReducer from "./slices/tripsSlice";
import voiceReducer from "./slices/voiceSlice";
import StorageWriter from "./StorageWriter";

const reducer = {
  chat: chatReducer,
  connection: connectionReducer,
  location: locationReducer,
  session: sessionReducer,
  settings: settingsReducer,
  toast: toastReducer,
  trips: tripsReducer,
  voice: voiceReducer,
};

// Listeners run in this order. The connection listeners are last, so that the others can still use
// or require the previous live trip's socket when the live trip changes.
const CORE_LISTENERS = [
  registerSessionListeners,
  registerTripListeners,
  registerExpiryListeners,
  registerChatListeners,
  registerLocationListeners,
  registerVoiceListeners,
  registerLeaveListeners,
  registerConnectionListeners,
];

const STORAGE_ERROR_TEXT = "Couldn't save to this device. Free up some storage space.";

/**
 * Creates the store and starts restoring its stored state. Thunks and listeners receive
 * `platformServices` plus `api`, `socketPool`, `storageWriter` and `enqueueMembershipChange`.
 * `additionalListeners` holds further `register...Listeners` functions. `store.dispose()` stops every
 * socket, timer and subscription.
 */
const createAppStore = (platformServices, { additionalListeners = [] } = {}) => {
  const { crashReporter, storage } = platformServices;
  const services = { ...platformServices, enqueueMembershipChange: createSerialQueue() };
  const listenerMiddleware = createListenerMiddleware({
    onError: (error) => crashReporter.captureException(error),
  });
  const store = configureStore({
    reducer,
    // The state holds the token, positions and chat text.
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks traverse every message on each location update.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(listenerMiddleware.middleware),
  });

  const storageWriter = new StorageWriter(storage, (error) => {
    crashReporter.captureException(error);
    store.dispatch(displayToast({ text: STORAGE_ERROR_TEXT, tone: "error" }));
  });
  Object.assign(services, { storageWriter }, createTransports(store, platformServices));

  const { dispose, ...context } = createListenerContext({ store, services, listenerMiddleware });
  for (const registerListeners of [...CORE_LISTENERS, ...additionalListeners]) {
    registerListeners(context);
  }
  store.dispatch(restoreStoredState());
  return { ...store, dispose };
};

export default createAppStore;
