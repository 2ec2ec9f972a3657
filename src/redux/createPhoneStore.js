import createAppStore from "./createAppStore";
import registerBackgroundListeners from "./listeners/backgroundListeners";
import registerBillingListeners from "./listeners/billingListeners";

/** Creates the phone app's store, which has listeners for services that the join page lacks. */
const createPhoneStore = (services) =>
  createAppStore(services, {
    additionalListeners: [registerBackgroundListeners, registerBillingListeners],
  });

export default createPhoneStore;
