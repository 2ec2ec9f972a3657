/** Returns `subscribe(listener)`, which returns its unsubscribe function, and `emit(value)`. */
const createEmitter = () => {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(value) {
      for (const listener of [...listeners]) listener(value);
    },
  };
};

export default createEmitter;
