const DAY_OPTIONS = { weekday: "short", day: "numeric", month: "short" };
const dayFormat = new Intl.DateTimeFormat(undefined, DAY_OPTIONS);
const dayAndYearFormat = new Intl.DateTimeFormat(undefined, { ...DAY_OPTIONS, year: "numeric" });

/** Returns "Today", "Yesterday" or text such as "Sat 12 Dec", in the device's time zone. */
const formatDayLabel = (time, currentTime) => {
  const date = new Date(time);
  const today = new Date(currentTime);
  const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
  if (date.toDateString() === today.toDateString()) return "Today";
  if (date.toDateString() === yesterday.toDateString()) return "Yesterday";
  return (date.getFullYear() === today.getFullYear() ? dayFormat : dayAndYearFormat).format(time);
};

export default formatDayLabel;
