import * as Sentry from "@sentry/react-native";
import scrubCrashEvent from "./scrubCrashEvent";

/** Returns the `crashReporter` service. Without `dsn`, Sentry does not start and sends nothing. */
const createCrashReporter = (dsn) => {
  if (dsn) {
    Sentry.init({
      dsn,
      beforeSend: scrubCrashEvent,
      // Native crashes bypass beforeSend, so the native SDKs must not collect user data at all.
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      enableNetworkBreadcrumbs: false,
      enableMemoryIntrospection: false,
      attachScreenshot: false,
      attachViewHierarchy: false,
      enableAutoPerformanceTracing: false,
    });
  }
  return {
    captureException(error) {
      Sentry.captureException(error);
    },
  };
};

export default createCrashReporter;
