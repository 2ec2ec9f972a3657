import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { ServicesContext } from "@hooks/useServices";
import DialogProvider from "../dialogs/DialogProvider";
import ErrorBoundary from "./ErrorBoundary";
import ReducedMotionProvider from "./ReducedMotionProvider";
import RestoreGate from "./RestoreGate";

/**
 * The root of the phone app and the join page. `progressIndicator` is an element that replaces the
 * spinner in the blocking progress dialog. `SheetComponent` and the element `toastHost` are props
 * because they need Animated, which the join page downloads after its form.
 */
const RootProviders = ({
  services,
  store,
  progressIndicator,
  SheetComponent,
  toastHost,
  children,
}) => (
  <ServicesContext value={services}>
    <Provider store={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ReducedMotionProvider>
          <ErrorBoundary onError={(error) => services.crashReporter.captureException(error)}>
            <DialogProvider SheetComponent={SheetComponent} progressIndicator={progressIndicator}>
              <RestoreGate>{children}</RestoreGate>
            </DialogProvider>
          </ErrorBoundary>
          {toastHost}
        </ReducedMotionProvider>
      </SafeAreaProvider>
    </Provider>
  </ServicesContext>
);

export default RootProviders;
