const MINUTE_MS = 60_000;
const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;

/** Returns text such as "21 h 40 min left". The last minute reads "1 min left". */
export const formatTimeLeft = (remainingMs) => {
  const totalMinuteCount = Math.max(1, Math.round(remainingMs / MINUTE_MS));
  const hourCount = Math.floor(totalMinuteCount / MINUTES_PER_HOUR);
  const minuteCount = totalMinuteCount % MINUTES_PER_HOUR;
  const parts = [hourCount && `${hourCount} h`, minuteCount && `${minuteCount} min`, "left"];
  return parts.filter(Boolean).join(" ");
};

/** Returns text such as "just now", "40 s ago", "6 min ago", "2 h ago" or "3 d ago". */
export const formatAge = (ageMs) => {
  if (ageMs < 10_000) return "just now";
  if (ageMs < MINUTE_MS) return `${Math.floor(ageMs / 5000) * 5} s ago`;
  const minuteCount = Math.floor(ageMs / MINUTE_MS);
  if (minuteCount < MINUTES_PER_HOUR) return `${minuteCount} min ago`;
  const hourCount = Math.floor(minuteCount / MINUTES_PER_HOUR);
  if (hourCount < HOURS_PER_DAY) return `${hourCount} h ago`;
  return `${Math.floor(hourCount / HOURS_PER_DAY)} d ago`;
};
