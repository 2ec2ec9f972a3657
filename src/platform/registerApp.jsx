import { AppRegistry } from "react-native";
import createPhoneStore from "@redux/createPhoneStore";
import appManifest from "../../app.json";

/**
 * Registers `App` as the root component. The store is created when the first screen opens, so a
 * headless launch for a notification event does not resume a trip. It then outlives every screen,
 * so a live trip continues after Android destroys the activity.
 */
const registerApp = (App, services) => {
  let store = null;
  const Root = () => <App services={services} store={store} />;
  AppRegistry.registerComponent(appManifest.name, () => {
    store ??= createPhoneStore(services);
    return Root;
  });
};

export default registerApp;
