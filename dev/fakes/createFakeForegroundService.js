import createEmitter from "@utils/createEmitter";

/** The `foregroundService` service in memory. `getNotice` and `pressAction` act as its notification. */
const createFakeForegroundService = () => {
  const actionEmitter = createEmitter();
  let currentNotice = null;
  return {
    async start(notice) {
      currentNotice = notice;
    },
    async stop() {
      currentNotice = null;
    },
    subscribeToAction: actionEmitter.subscribe,

    getNotice: () => currentNotice,
    pressAction: (actionId) => actionEmitter.emit({ actionId, tripId: currentNotice.tripId }),
  };
};

export default createFakeForegroundService;
