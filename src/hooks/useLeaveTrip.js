import { useDispatch, useStore } from "react-redux";
import { selectHasPendingMessages } from "@redux/selectors/chatSelectors";
import { displayToast } from "@redux/slices/toastSlice";
import { leaveRequested } from "@redux/slices/tripsSlice";
import useDialogs from "./useDialogs";

const LEAVE_MESSAGE = "Your crew will stop seeing your location. You can rejoin with the code.";
const PENDING_MESSAGES_NOTE = "Messages that are still waiting will be sent first.";

/** Returns a function that asks the user, and then leaves `tripId`. It also works offline. */
const useLeaveTrip = (tripId) => {
  const dispatch = useDispatch();
  const store = useStore();
  const { confirmAction } = useDialogs();

  return async () => {
    const hasPendingMessages = selectHasPendingMessages(store.getState(), tripId);
    const isConfirmed = await confirmAction({
      title: "Leave this trip?",
      message: hasPendingMessages ? `${LEAVE_MESSAGE} ${PENDING_MESSAGES_NOTE}` : LEAVE_MESSAGE,
      confirmLabel: "Leave",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    dispatch(leaveRequested({ tripId }));
    dispatch(displayToast({ text: "You left the trip" }));
  };
};

export default useLeaveTrip;
