import { useCallback, useRef, useState } from "react";
import { useDispatch } from "react-redux";

const IDLE_STATE = { isPending: false, error: null };

/**
 * Tracks one request made by `thunk`, a `createAsyncThunk` action creator.
 *
 * `sendRequest(argument)` never rejects: it resolves to `{isSuccess, payload, error}`. A call made
 * while the request is pending is ignored, and resolves to `{isSuccess: false}` with no `error`.
 */
const useRequest = (thunk) => {
  const dispatch = useDispatch();
  const [requestState, setRequestState] = useState(IDLE_STATE);
  const isPendingRef = useRef(false);

  const sendRequest = useCallback(
    async (argument) => {
      if (isPendingRef.current) return { isSuccess: false, error: null };
      isPendingRef.current = true;
      setRequestState({ isPending: true, error: null });
      const action = await dispatch(thunk(argument));
      // `meta.condition` is true if the thunk's `condition` option skipped the request.
      const error = action.error && !action.meta.condition ? action.error : null;
      isPendingRef.current = false;
      setRequestState({ isPending: false, error });
      return { isSuccess: !action.error, payload: action.payload, error };
    },
    [dispatch, thunk],
  );
  const clearError = useCallback(
    () => setRequestState((state) => (state.error ? IDLE_STATE : state)),
    [],
  );

  return { ...requestState, sendRequest, clearError };
};

export default useRequest;
