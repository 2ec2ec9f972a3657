import { createContext, useContext, useSyncExternalStore } from "react";

export const PreviewContext = createContext(null);

/** Returns the phone frame's `preview` object, plus the current `settings` of its simulation. */
const usePreview = () => {
  const preview = useContext(PreviewContext);
  const { subscribe, getSettings } = preview.simulation;
  return { ...preview, settings: useSyncExternalStore(subscribe, getSettings) };
};

export default usePreview;
