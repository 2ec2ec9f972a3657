import { useCallback } from "react";
import { useDispatch } from "react-redux";
import { ErrorCode } from "@common/protocol";
import describeError from "@utils/describeError";
import isRetryableError from "@utils/isRetryableError";
import useDialogs from "./useDialogs";

/**
 * Returns `runRequest(thunkAction)` for requests that have no form of their own. It blocks input
 * while the request is pending, shows a failure in a dialog with Retry, and resolves to
 * `{isSuccess, payload}`.
 */
const useRetriedRequest = () => {
  const dispatch = useDispatch();
  const { confirmAction, showProgress } = useDialogs();

  return useCallback(
    async (thunkAction) => {
      const confirmRetry = async (error) => {
        // The session listener reports a revoked token.
        if (error.code === ErrorCode.UNAUTHORIZED) return false;
        const isRetryable = isRetryableError(error);
        const isConfirmed = await confirmAction({
          title: "That didn't work",
          message: describeError(error),
          ...(isRetryable ? { confirmLabel: "Retry" } : { cancelLabel: null }),
        });
        return isRetryable && isConfirmed;
      };

      let action;
      do {
        const hideProgress = showProgress();
        action = await dispatch(thunkAction);
        hideProgress();
      } while (action.error && !action.meta.condition && (await confirmRetry(action.error)));
      return { isSuccess: !action.error, payload: action.payload };
    },
    [confirmAction, dispatch, showProgress],
  );
};

export default useRetriedRequest;
