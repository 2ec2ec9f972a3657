import TcpProxy from "./TcpProxy.js";

const SAN_FRANCISCO = { lat: 37.7749, lon: -122.4194 };

const toGeolocation = ({ lat, lon, accuracyM = 10 }) => ({
  latitude: lat,
  longitude: lon,
  accuracy: accuracyM,
});

const reportPolicyViolations = () =>
  document.addEventListener("securitypolicyviolation", ({ effectiveDirective, blockedURI }) =>
    reportError(new Error(`Content-Security-Policy ${effectiveDirective} blocked ${blockedURI}`)),
  );

/** Opens a blank page in a new browser context, which is one device with its own storage. */
const openClient = async (browser, serverUrl, options) => {
  const {
    position = SAN_FRANCISCO,
    permissions = ["geolocation", "microphone"],
    hasProxy = false,
    ...contextOptions
  } = options;
  const proxy = hasProxy ? await TcpProxy.start(serverUrl) : null;
  const context = await browser.newContext({
    baseURL: proxy?.url ?? serverUrl,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    geolocation: toGeolocation(position),
    permissions,
    ...contextOptions,
  });
  const pageErrors = [];
  context.on("weberror", (webError) => pageErrors.push(webError.error()));
  await context.addInitScript(reportPolicyViolations);

  return {
    page: await context.newPage(),
    context,
    proxy,
    setPosition: (nextPosition) => context.setGeolocation(toGeolocation(nextPosition)),
    /** Grants the permissions in `names` and denies the others. */
    async setPermissions(names) {
      await context.clearPermissions();
      await context.grantPermissions(names);
    },
    /** Returns and clears the uncaught errors, which otherwise fail the test. */
    takePageErrors: () => pageErrors.splice(0),
    async close() {
      await context.close();
      await proxy?.close();
    },
  };
};

export default openClient;
