// Constructing a DateTimeFormat is slow on Hermes, so each one is shared.
const clockTimeFormat = new Intl.DateTimeFormat(undefined, { hour: "numeric", minute: "2-digit" });
const shortDateFormat = new Intl.DateTimeFormat(undefined, { day: "numeric", month: "short" });

/** Returns text such as "10:42", in the device's locale and time zone. */
export const formatClockTime = (time) => clockTimeFormat.format(time);

/** Returns text such as "12 Dec", in the device's locale and time zone. */
export const formatShortDate = (time) => shortDateFormat.format(time);
