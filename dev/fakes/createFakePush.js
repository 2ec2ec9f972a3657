import createEmitter from "@utils/createEmitter";

/** A PushService without a vendor. After `register()`, `deliverMessage` acts as an incoming push. */
const createFakePush = () => {
  const messageEmitter = createEmitter();
  let isRegistered = false;
  return {
    async register() {
      isRegistered = true;
    },
    onMessage: messageEmitter.subscribe,
    deliverMessage(message = {}) {
      if (isRegistered) messageEmitter.emit(message);
    },
  };
};

export default createFakePush;
