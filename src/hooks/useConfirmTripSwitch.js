import { useCallback } from "react";
import { useStore } from "react-redux";
import { selectLiveTrip } from "@redux/selectors/tripSelectors";
import useDialogs from "./useDialogs";

/**
 * Returns `confirmTripSwitch({tripId} | {code} | undefined)`, which resolves to whether the device
 * may become live in that trip, or in a new one. It asks only if another trip is live.
 */
const useConfirmTripSwitch = () => {
  const store = useStore();
  const { confirmAction } = useDialogs();

  return useCallback(
    async ({ tripId, code } = {}) => {
      const liveTrip = selectLiveTrip(store.getState());
      if (!liveTrip || liveTrip.id === tripId || liveTrip.code === code) return true;
      return confirmAction({
        title: "Switch trips?",
        message: `You can be live in one trip at a time. The crew of “${liveTrip.name}” will stop seeing your location, and you won't hear them.`,
        confirmLabel: "Switch",
      });
    },
    [confirmAction, store],
  );
};

export default useConfirmTripSwitch;
