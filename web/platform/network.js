const network = {
  httpAdapter: "xhr",
  createSocket: (url, protocols) => new WebSocket(url, protocols),
  subscribe(listener) {
    const subscription = new AbortController();
    window.addEventListener("online", () => listener(true), { signal: subscription.signal });
    window.addEventListener("offline", () => listener(false), { signal: subscription.signal });
    return () => subscription.abort();
  },
};

export default network;
