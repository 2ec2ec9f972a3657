const ORIGIN_PATTERN = /^(https?):\/\/([a-z0-9.-]+)(:\d+)?(?=\/*$)/;

/** Returns `{origin, hostname}` of the phone app's server address `value`, or throws. */
export const parseServerUrl = (value, { settingName, allowsHttp = false }) => {
  const [origin, scheme, hostname] = ORIGIN_PATTERN.exec(value?.trim().toLowerCase()) ?? [];
  if (!origin || (scheme === "http" && !allowsHttp)) {
    const schemes = allowsHttp ? "an http or https" : "an https";
    throw new Error(`${settingName} must be ${schemes} URL with no path, but is "${value ?? ""}"`);
  }
  return { origin, hostname };
};
