import { AppState } from "react-native";

// iOS reports "inactive" while a system prompt covers the app, which is still visible.
const isForegroundState = (state) => state !== "background";

/** The `appState` service. react-native-web implements AppState with the Page Visibility API. */
const appState = {
  isActive: () => isForegroundState(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(isForegroundState(state)),
    );
    return () => subscription.remove();
  },
};

export default appState;
