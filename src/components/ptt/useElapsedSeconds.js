import { useEffect, useState } from "react";

/** Returns the whole seconds since `startedAt`, a device time, or 0 if it is null. */
const useElapsedSeconds = (startedAt) => {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    if (startedAt === null) return undefined;
    let timerId;
    const updateTime = () => {
      setNow(Date.now());
      timerId = setTimeout(updateTime, 1000 - ((Date.now() - startedAt) % 1000));
    };
    updateTime();
    return () => clearTimeout(timerId);
  }, [startedAt]);

  return startedAt === null ? 0 : Math.max(0, Math.floor((now - startedAt) / 1000));
};

export default useElapsedSeconds;
