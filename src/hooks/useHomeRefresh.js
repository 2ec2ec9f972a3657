import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { selectIsLiveTripConnected } from "@redux/selectors/tripSelectors";
import { selectUserId } from "@redux/slices/sessionSlice";
import { fetchAccount } from "@redux/thunks/sessionThunks";
import { fetchTrips } from "@redux/thunks/tripThunks";
import useRequest from "./useRequest";
import useServices from "./useServices";

/** Reloads the trips and the allowance on focus, on a pull, and after a failure once back online. */
const useHomeRefresh = () => {
  const dispatch = useDispatch();
  const { network, appState } = useServices();
  const userId = useSelector(selectUserId);
  const isConnected = useSelector(selectIsLiveTripConnected);
  const { isPending, error, sendRequest } = useRequest(fetchTrips);
  const [loadedUserId, setLoadedUserId] = useState(null);
  const [isPulled, setIsPulled] = useState(false);

  const refreshHome = useCallback(async () => {
    dispatch(fetchAccount());
    // Signing out clears the cache, so the same user's next load is a first load again.
    if (userId === null || (await sendRequest()).isSuccess) setLoadedUserId(userId);
  }, [dispatch, sendRequest, userId]);

  const refreshByPull = async () => {
    setIsPulled(true);
    await refreshHome();
    setIsPulled(false);
  };

  useFocusEffect(
    useCallback(() => {
      refreshHome();
    }, [refreshHome]),
  );

  const retryIfAvailable = useEffectEvent((isAvailable) => {
    if (isAvailable && error) refreshHome();
  });

  useEffect(() => retryIfAvailable(isConnected), [isConnected]);
  useEffect(() => network.subscribe((isOnline) => retryIfAvailable(isOnline)), [network]);
  useEffect(() => appState.subscribe((isActive) => retryIfAvailable(isActive)), [appState]);

  return {
    isFirstLoadPending: isPending && userId !== null && loadedUserId !== userId,
    // Without a session, the error is the revoked token, which a toast has reported.
    error: userId === null ? null : error,
    isPulled,
    refreshByPull,
  };
};

export default useHomeRefresh;
