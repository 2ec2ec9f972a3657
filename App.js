import { StatusBar } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import AppProviders from "@components/layout/AppProviders";
import LoadingAnimation from "@components/LoadingAnimation";
import AppNavigation from "@navigation/AppNavigation";

/** `store` comes from `createPhoneStore(services)`. `navigationRef` receives the navigation container. */
const App = ({ services, store, navigationRef }) => (
  <GestureHandlerRootView>
    <KeyboardProvider>
      <StatusBar barStyle="dark-content" />
      <AppProviders services={services} store={store} progressIndicator={<LoadingAnimation />}>
        <AppNavigation ref={navigationRef} />
      </AppProviders>
    </KeyboardProvider>
  </GestureHandlerRootView>
);

export default App;
