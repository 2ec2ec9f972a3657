import { activateKeepAwake, deactivateKeepAwake } from "@sayem314/react-native-keep-awake";

let holderCount = 0;

/** The `wakeLock` service. `acquire()` keeps the screen on and returns its release function. */
const wakeLock = {
  acquire() {
    holderCount += 1;
    activateKeepAwake();
    return () => {
      holderCount -= 1;
      if (holderCount === 0) deactivateKeepAwake();
    };
  },
};

export default wakeLock;
