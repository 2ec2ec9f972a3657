import { trigger } from "react-native-haptic-feedback";

const FEEDBACK_TYPES_BY_PATTERN_NAME = {
  start: "impactHeavy",
  warning: "notificationWarning",
  error: "notificationError",
};

/** The app's own Haptics setting applies even while an Android phone is set to silent. */
const OPTIONS = { enableVibrateFallback: true, ignoreAndroidSystemSettings: true };

/** The `haptics` service. */
const haptics = {
  vibrate: (patternName) => trigger(FEEDBACK_TYPES_BY_PATTERN_NAME[patternName], OPTIONS),
};

export default haptics;
