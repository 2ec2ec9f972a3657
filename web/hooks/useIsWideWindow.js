import { useSyncExternalStore } from "react";

const mediaQuery = window.matchMedia("(min-width: 900px)");

const subscribeToChanges = (listener) => {
  mediaQuery.addEventListener("change", listener);
  return () => mediaQuery.removeEventListener("change", listener);
};

const useIsWideWindow = () => useSyncExternalStore(subscribeToChanges, () => mediaQuery.matches);

export default useIsWideWindow;
