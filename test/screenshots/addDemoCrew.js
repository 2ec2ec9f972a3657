import { DEMO_CREW_PATH } from "../../dev/demo/demoTrip.js";
import { ProtocolClient } from "../support/ProtocolClient.js";

const addDemoCrew = (demoServer, trip) =>
  new ProtocolClient(demoServer.url).call("PUT", `${DEMO_CREW_PATH}/${trip.code}`);

export default addDemoCrew;
