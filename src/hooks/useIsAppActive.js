import { useSyncExternalStore } from "react";
import useServices from "./useServices";

/** Returns whether the app is in the foreground, or the browser tab is visible. */
const useIsAppActive = () => {
  const { appState } = useServices();
  return useSyncExternalStore(appState.subscribe, appState.isActive);
};

export default useIsAppActive;
