import { useDispatch } from "react-redux";
import { displayToast } from "@redux/slices/toastSlice";
import { replaceTripCode } from "@redux/thunks/tripThunks";
import useDialogs from "./useDialogs";
import useRetriedRequest from "./useRetriedRequest";

/** Returns `offerNewCode(dialogOptions)`, which asks the owner and then replaces the trip's code. */
const useNewCodeOffer = (tripId) => {
  const dispatch = useDispatch();
  const { confirmAction } = useDialogs();
  const runRequest = useRetriedRequest();

  return async (dialogOptions) => {
    if (!(await confirmAction({ confirmLabel: "New code", ...dialogOptions }))) return;
    const { isSuccess, payload: trip } = await runRequest(replaceTripCode({ tripId }));
    if (isSuccess) {
      dispatch(displayToast({ text: `The new code is ${trip.code}`, tone: "success" }));
    }
  };
};

export default useNewCodeOffer;
