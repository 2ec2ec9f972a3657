import { useDispatch, useStore } from "react-redux";
import { selectPendingMessages, selectUnsentMessageCount } from "@redux/selectors/chatSelectors";
import { displayToast } from "@redux/slices/toastSlice";
import { leaveRequested } from "@redux/slices/tripsSlice";
import describeMessageLoss from "@utils/describeMessageLoss";
import useDialogs from "./useDialogs";

const LEAVE_MESSAGE = "Your crew will stop seeing your location. You can rejoin with the code.";
const PENDING_MESSAGES_NOTE = "Messages that are still waiting will be sent first.";

/** Returns a function that asks the user, and then leaves `tripId`. It also works offline. */
const useLeaveTrip = (tripId) => {
  const dispatch = useDispatch();
  const store = useStore();
  const { confirmAction } = useDialogs();

  return async () => {
    const pendingCount = selectPendingMessages(store.getState(), tripId).length;
    const failedCount = selectUnsentMessageCount(store.getState(), tripId) - pendingCount;
    const sentences = [
      LEAVE_MESSAGE,
      pendingCount > 0 && PENDING_MESSAGES_NOTE,
      describeMessageLoss(failedCount),
    ];
    const isConfirmed = await confirmAction({
      title: "Leave this trip?",
      message: sentences.filter(Boolean).join(" "),
      confirmLabel: "Leave",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    dispatch(leaveRequested({ tripId }));
    dispatch(displayToast({ text: "You left the trip" }));
  };
};

export default useLeaveTrip;
