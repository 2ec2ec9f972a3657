import { createNavigationContainerRef } from "@react-navigation/native";
import { v4 as createUuid } from "uuid";
import createPhoneStore from "@redux/createPhoneStore";
import { selectIsSignedIn } from "@redux/slices/sessionSlice";
import { signIn } from "@redux/thunks/sessionThunks";
import { createTrip, joinTrip } from "@redux/thunks/tripThunks";
import routeNames from "@utils/routeNames";
import { openDemoTrip } from "../../demo/demoActions";
import { DEMO_OWNER_POSITION } from "../../demo/demoTrip";
import createPreviewServices from "./createPreviewServices";
import createSimulation from "./createSimulation";

/** Creates the phone app's services and store for a browser, with shortcuts into a trip. */
const createPreview = () => {
  const simulation = createSimulation();
  const services = createPreviewServices(simulation);
  const store = createPhoneStore(services);
  const navigationRef = createNavigationContainerRef();
  const readyPromise = new Promise((resolve) => navigationRef.addListener("ready", resolve));

  const openTrip = (trip) => {
    navigationRef.reset({
      index: 1,
      routes: [{ name: routeNames.HOME }, { name: routeNames.TRIP, params: { tripId: trip.id } }],
    });
    return trip;
  };

  return {
    simulation,
    services,
    store,
    navigationRef,
    /** Signs in if necessary. `body` is that of POST /trips, without `clientId`. */
    async createAndOpenTrip(body) {
      await readyPromise;
      if (!selectIsSignedIn(store.getState())) await store.dispatch(signIn()).unwrap();
      return openTrip(
        await store.dispatch(createTrip({ ...body, clientId: createUuid() })).unwrap(),
      );
    },
    async openDemoTrip() {
      await readyPromise;
      simulation.updateSettings({
        locationSource: "simulated",
        position: DEMO_OWNER_POSITION,
        isOffline: false,
      });
      return openTrip(await openDemoTrip({ store, serverUrl: services.serverUrl }));
    },
    async joinAndOpenTrip({ code, displayName }) {
      await readyPromise;
      return openTrip(await store.dispatch(joinTrip({ code, displayName })).unwrap());
    },
  };
};

export default createPreview;
