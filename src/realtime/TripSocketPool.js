/**
 * Keeps one connected TripSocket for each trip that a consumer requires: the live trip, and any
 * other trip with queued messages or an unsent `loc.off`.
 */
export default class TripSocketPool {
  #createTripSocket;
  #tripIdsByConsumer = new Map();
  #socketsByTripId = new Map();
  #binaryListeners = new Set();

  /** @param createTripSocket `(tripId, onBinary) => TripSocket` */
  constructor(createTripSocket) {
    this.#createTripSocket = createTripSocket;
  }

  /** Replaces the list of trips that `consumerName` needs a socket for. */
  requireTrips(consumerName, tripIds) {
    this.#tripIdsByConsumer.set(consumerName, tripIds);
    // Status callbacks can re-enter this method, so each step reads the current requirements.
    for (const tripId of new Set([...this.getTripIds(), ...tripIds])) this.#reconcileTrip(tripId);
  }

  getTripIds() {
    return [...this.#socketsByTripId.keys()];
  }

  getSocket(tripId) {
    return this.#socketsByTripId.get(tripId);
  }

  getSockets() {
    return [...this.#socketsByTripId.values()];
  }

  /** Returns whether `event` was written to a live socket of `tripId`. */
  send(tripId, event) {
    return this.getSocket(tripId)?.send(event) ?? false;
  }

  sendBinary(tripId, bytes) {
    return this.getSocket(tripId)?.sendFrame(bytes) ?? false;
  }

  /** Calls `listener(tripId, bytes)` for each binary frame. Returns the unsubscribe function. */
  subscribeToBinary(listener) {
    this.#binaryListeners.add(listener);
    return () => this.#binaryListeners.delete(listener);
  }

  dispose() {
    this.#tripIdsByConsumer.clear();
    for (const tripId of this.getTripIds()) this.#reconcileTrip(tripId);
  }

  #reconcileTrip(tripId) {
    const isRequired = [...this.#tripIdsByConsumer.values()].some((ids) => ids.includes(tripId));
    const existingSocket = this.getSocket(tripId);
    if (isRequired && !existingSocket) {
      const socket = this.#createTripSocket(tripId, (bytes) =>
        this.#binaryListeners.forEach((listener) => listener(tripId, bytes)),
      );
      this.#socketsByTripId.set(tripId, socket);
      socket.connect();
    } else if (!isRequired && existingSocket) {
      this.#socketsByTripId.delete(tripId);
      existingSocket.disconnect();
    }
  }
}
