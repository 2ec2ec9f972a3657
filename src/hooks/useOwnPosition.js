import { useEffect, useEffectEvent, useState } from "react";
import { useSelector, useStore } from "react-redux";
import { selectOwnFix } from "@redux/selectors/mapSelectors";
import { getServerTime } from "@redux/slices/connectionSlice";
import { selectIsSharingLocation } from "@redux/slices/locationSlice";
import useServices from "./useServices";

const POSITION_INTERVAL_MS = 1000;
const POSITION_TIMEOUT_MS = 15_000;
/** An older position, from a stalled watch or from the cache of iOS, may be far from the user. */
const MAX_POSITION_AGE_MS = 10_000;

/**
 * `locateUser()` obtains one position for `onPosition`, and shares it with nobody. `status` is "idle",
 * "locating", "denied" or "unavailable".
 */
const useOwnPosition = (onPosition) => {
  const store = useStore();
  const { geolocation, permissions } = useServices();
  const [status, setStatus] = useState("idle");
  const isLocating = status === "locating";
  const isSharing = useSelector(selectIsSharingLocation);
  const sharedFix = useSelector((state) => (isLocating && isSharing ? selectOwnFix(state) : null));

  const reportPosition = useEffectEvent(({ lat, lon, ageMs }) => {
    if (ageMs > MAX_POSITION_AGE_MS) return;
    setStatus("idle");
    onPosition({ lat, lon });
  });

  useEffect(() => {
    if (!sharedFix) return;
    reportPosition({ ...sharedFix, ageMs: getServerTime(store.getState()) - sharedFix.at });
  }, [sharedFix, store]);

  useEffect(() => {
    if (!isLocating) return undefined;
    const timerId = setTimeout(() => setStatus("unavailable"), POSITION_TIMEOUT_MS);
    // A phone supports one watch at a time, and the live trip's watch provides `sharedFix`.
    const watch = isSharing
      ? null
      : geolocation.watchPosition({
          intervalMs: POSITION_INTERVAL_MS,
          onPosition: (position) => reportPosition(position),
          onDenied: () => setStatus("denied"),
        });
    return () => {
      clearTimeout(timerId);
      watch?.stop();
    };
  }, [geolocation, isLocating, isSharing]);

  const locateUser = async () =>
    setStatus((await permissions.request("location")) === "granted" ? "locating" : "denied");

  return { status, locateUser };
};

export default useOwnPosition;
