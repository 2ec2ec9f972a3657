import { useEffect } from "react";
import { useSelector } from "react-redux";
import { selectHistory } from "@redux/selectors/chatSelectors";
import { selectIsSocketLive } from "@redux/slices/connectionSlice";
import { fetchOlderMessages } from "@redux/thunks/chatHistoryThunks";
import useRequest from "./useRequest";

/**
 * Loads older pages of `tripId` for as long as `isNearStart` holds. A failure stops it until
 * `retryLoading` is called or the socket reconnects.
 */
const useOlderMessages = ({ tripId, isNearStart }) => {
  const { sendRequest, clearError, isPending, error } = useRequest(fetchOlderMessages);
  const hasOlderMessages = useSelector((state) => selectHistory(state, tripId)?.hasOlderMessages);
  const isSocketLive = useSelector((state) => selectIsSocketLive(state, tripId));
  const shouldLoad = isNearStart && hasOlderMessages && !isPending && !error;

  useEffect(() => {
    if (shouldLoad) sendRequest({ tripId });
  }, [sendRequest, shouldLoad, tripId]);

  useEffect(() => {
    if (isSocketLive) clearError();
  }, [clearError, isSocketLive]);

  return { hasError: error !== null, retryLoading: clearError };
};

export default useOlderMessages;
