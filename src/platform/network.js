import NetInfo from "@react-native-community/netinfo";

// By default NetInfo polls clients3.google.com on iOS. The socket's heartbeat tests reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** The `network` service. */
const network = {
  httpAdapter: "xhr",

  createSocket: (url, protocols) => new WebSocket(url, protocols),

  /** A handover between Wi-Fi and cellular breaks open sockets, so it is reported as `true`. */
  subscribe(listener) {
    let previousConnectionType = null;
    return NetInfo.addEventListener(({ isConnected, type }) => {
      // `isConnected` is null while the state is unknown.
      const isOnline = isConnected !== false;
      const connectionType = isOnline ? type : "none";
      const hasChanged =
        previousConnectionType !== null && connectionType !== previousConnectionType;
      previousConnectionType = connectionType;
      if (hasChanged) listener(isOnline);
    });
  },
};

export default network;
