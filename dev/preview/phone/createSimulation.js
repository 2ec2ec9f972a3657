import createEmitter from "@utils/createEmitter";
import { DEMO_OWNER_POSITION } from "../../demo/demoTrip";

const STORAGE_KEY = "roamcall-preview-simulation";

const DEFAULT_SETTINGS = {
  /** "browser", "simulated" or "denied" */
  locationSource: "browser",
  position: DEMO_OWNER_POSITION,
  isOffline: false,
  billingOutcome: "success",
};

/** Holds the panel's settings. They survive a reload, which stands for a relaunch of the app. */
const createSimulation = () => {
  const changeEmitter = createEmitter();
  let settings = { ...DEFAULT_SETTINGS, ...JSON.parse(localStorage.getItem(STORAGE_KEY)) };

  return {
    getSettings: () => settings,
    subscribe: changeEmitter.subscribe,
    updateSettings(changes) {
      settings = { ...settings, ...changes };
      localStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
      changeEmitter.emit();
    },
    /** Calls `onChange(value)` when the setting `name` changes. Returns the unsubscribe function. */
    observeSetting(name, onChange) {
      let value = settings[name];
      return changeEmitter.subscribe(() => {
        if (settings[name] === value) return;
        value = settings[name];
        onChange(value);
      });
    },
  };
};

export default createSimulation;
