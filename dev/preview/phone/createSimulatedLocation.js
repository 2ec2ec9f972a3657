import combineSubscriptions from "./combineSubscriptions";

const PARKED_POSITION_FIELDS = { accuracyM: 10, speedMps: 0, headingDeg: null, ageMs: 0 };

const watchSimulatedPosition = (simulation, { intervalMs, onPosition }) => {
  const reportPosition = () =>
    onPosition({ ...PARKED_POSITION_FIELDS, ...simulation.getSettings().position });
  const unsubscribe = simulation.observeSetting("position", reportPosition);
  const firstReportTimerId = setTimeout(reportPosition);
  let intervalId = setInterval(reportPosition, intervalMs);

  return {
    setIntervalMs(value) {
      clearInterval(intervalId);
      intervalId = setInterval(reportPosition, value);
    },
    stop() {
      unsubscribe();
      clearTimeout(firstReportTimerId);
      clearInterval(intervalId);
    },
  };
};

/** Wraps the `geolocation` and `permissions` services so that they follow `locationSource`. */
const createSimulatedLocation = ({ geolocation, permissions }, simulation) => {
  const getSource = () => simulation.getSettings().locationSource;

  const startWatch = (options) =>
    getSource() === "browser"
      ? geolocation.watchPosition(options)
      : watchSimulatedPosition(simulation, options);

  const wrapPermissionMethod = (methodName) => async (name) => {
    if (name !== "location" || getSource() === "browser") return permissions[methodName](name);
    return getSource() === "denied" ? "denied" : "granted";
  };

  return {
    geolocation: {
      watchPosition(initialOptions) {
        const options = { ...initialOptions };
        let watch = startWatch(options);
        const unsubscribe = simulation.observeSetting("locationSource", () => {
          watch.stop();
          watch = startWatch(options);
        });
        return {
          setIntervalMs(intervalMs) {
            options.intervalMs = intervalMs;
            watch.setIntervalMs(intervalMs);
          },
          stop: combineSubscriptions(unsubscribe, () => watch.stop()),
        };
      },
    },
    permissions: {
      ...permissions,
      check: wrapPermissionMethod("check"),
      request: wrapPermissionMethod("request"),
      subscribe: (listener) =>
        combineSubscriptions(
          permissions.subscribe(listener),
          simulation.observeSetting("locationSource", () => listener()),
        ),
    },
  };
};

export default createSimulatedLocation;
