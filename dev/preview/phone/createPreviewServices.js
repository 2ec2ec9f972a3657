import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import createBrowserServices from "../../../web/platform/createBrowserServices";
import createFakeBilling from "../../fakes/createFakeBilling";
import createFakeForegroundService from "../../fakes/createFakeForegroundService";
import createFakeNotifications from "../../fakes/createFakeNotifications";
import createFakePush from "../../fakes/createFakePush";
import createSimulatedLocation from "./createSimulatedLocation";
import createSimulatedNetwork from "./createSimulatedNetwork";

const STORAGE_NAME = "roamcall-preview";

/** Returns the browser's services, under the control of `simulation`, plus fakes for the rest. */
const createPreviewServices = (simulation) => {
  const browserServices = createBrowserServices(STORAGE_NAME);
  const billing = createFakeBilling({ storage: createAsyncStorage(`${STORAGE_NAME}-billing`) });
  billing.setOutcome(simulation.getSettings().billingOutcome);
  simulation.observeSetting("billingOutcome", billing.setOutcome);

  return {
    ...browserServices,
    ...createSimulatedLocation(browserServices, simulation),
    network: createSimulatedNetwork(browserServices.network, simulation),
    billing,
    foregroundService: createFakeForegroundService(),
    notifications: createFakeNotifications(),
    push: createFakePush(),
  };
};

export default createPreviewServices;
