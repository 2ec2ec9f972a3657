import { AxiosError, getAdapter } from "axios";
import combineSubscriptions from "./combineSubscriptions";

const ABNORMAL_CLOSE_CODE = 1006;

const createUnreachableSocket = () => {
  const socket = { close() {} };
  setTimeout(() => socket.onclose?.({ code: ABNORMAL_CLOSE_CODE }));
  return socket;
};

/** Wraps the `network` service so that it fails while the setting `isOffline` is true. */
const createSimulatedNetwork = (network, simulation) => {
  const sendRequest = getAdapter(network.httpAdapter);
  const isOffline = () => simulation.getSettings().isOffline;

  return {
    async httpAdapter(config) {
      if (isOffline()) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
      return sendRequest(config);
    },
    createSocket(url, protocols) {
      if (isOffline()) return createUnreachableSocket();
      const socket = network.createSocket(url, protocols);
      const unsubscribe = simulation.observeSetting("isOffline", () => socket.close());
      socket.addEventListener("close", unsubscribe);
      return socket;
    },
    subscribe: (listener) =>
      combineSubscriptions(
        network.subscribe(listener),
        simulation.observeSetting("isOffline", () => listener(!isOffline())),
      ),
  };
};

export default createSimulatedNetwork;
