import { useEffect, useState } from "react";
import { useSelector } from "react-redux";
import { selectServerTimeOffsetMs } from "@redux/slices/connectionSlice";

/** Returns the server's clock in milliseconds, updated every `intervalMs`. */
const useServerTime = (intervalMs) => {
  const offsetMs = useSelector(selectServerTimeOffsetMs);
  const [deviceTime, setDeviceTime] = useState(Date.now);

  useEffect(() => {
    const timerId = setInterval(() => setDeviceTime(Date.now()), intervalMs);
    return () => clearInterval(timerId);
  }, [intervalMs]);

  return deviceTime + offsetMs;
};

export default useServerTime;
