import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { ServicesContext } from "@hooks/useServices";
import DialogProvider from "../dialogs/DialogProvider";
import ErrorBoundary from "./ErrorBoundary";
import ReducedMotionProvider from "./ReducedMotionProvider";
import RestoreGate from "./RestoreGate";
import ToastHost from "./ToastHost";

/**
 * The root of the phone app and the join page. `progressIndicator` is an element that replaces the
 * spinner in the blocking progress dialog.
 */
const AppProviders = ({ services, store, progressIndicator, children }) => (
  <ServicesContext value={services}>
    <Provider store={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ReducedMotionProvider>
          <ErrorBoundary onError={(error) => services.crashReporter.captureException(error)}>
            <DialogProvider progressIndicator={progressIndicator}>
              <RestoreGate>{children}</RestoreGate>
            </DialogProvider>
          </ErrorBoundary>
          <ToastHost />
        </ReducedMotionProvider>
      </SafeAreaProvider>
    </Provider>
  </ServicesContext>
);

export default AppProviders;
