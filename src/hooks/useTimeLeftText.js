import { formatTimeLeft } from "@utils/formatDuration";
import useServerTime from "./useServerTime";

const UPDATE_INTERVAL_MS = 10_000;

/** Returns the time until `trip.closesAt` on the server's clock, or null if there is no limit. */
const useTimeLeftText = (trip) => {
  const serverTime = useServerTime(UPDATE_INTERVAL_MS);
  return trip?.closesAt ? formatTimeLeft(trip.closesAt - serverTime) : null;
};

export default useTimeLeftText;
