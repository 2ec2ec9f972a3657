import TripSocketPool from "./TripSocketPool";

const createPool = () => {
  const sockets = [];
  const pool = new TripSocketPool((tripId, emitBinary) => {
    const socket = { emitBinary, connect: jest.fn(), disconnect: jest.fn(), send: () => true };
    sockets.push(socket);
    return socket;
  });
  return { pool, sockets };
};

test("shares a socket until its last consumer releases it", () => {
  const { pool, sockets } = createPool();
  pool.requireTrips("liveTrip", ["trip-1"]);
  pool.requireTrips("chat", ["trip-1"]);
  pool.requireTrips("liveTrip", ["trip-2"]);
  expect(sockets[0].connect).toHaveBeenCalledTimes(1);
  expect(pool.send("trip-1", {})).toBe(true);

  pool.requireTrips("chat", []);
  expect(sockets[0].disconnect).toHaveBeenCalledTimes(1);
  expect(pool.send("trip-1", {})).toBe(false);
  expect(pool.getTripIds()).toEqual(["trip-2"]);
});

test("applies a requirement that changes inside a socket's callback", () => {
  const { pool, sockets } = createPool();
  pool.requireTrips("chat", ["trip-1"]);
  sockets[0].disconnect.mockImplementation(() => pool.requireTrips("chat", ["trip-3"]));
  pool.requireTrips("chat", ["trip-2"]);
  expect(pool.getTripIds()).toEqual(["trip-3"]);
  expect(sockets).toHaveLength(2);
});

test("reports binary frames with their tripId until the listener unsubscribes", () => {
  const { pool, sockets } = createPool();
  const listener = jest.fn();
  const unsubscribe = pool.subscribeToBinary(listener);
  pool.requireTrips("liveTrip", ["trip-1"]);
  sockets[0].emitBinary(Uint8Array.of(1));
  unsubscribe();
  sockets[0].emitBinary(Uint8Array.of(2));
  expect(listener.mock.calls).toEqual([["trip-1", Uint8Array.of(1)]]);
});

test("dispose disconnects every socket", () => {
  const { pool, sockets } = createPool();
  pool.requireTrips("chat", ["trip-1", "trip-2"]);
  pool.dispose();
  expect(sockets.map(({ disconnect }) => disconnect.mock.calls.length)).toEqual([1, 1]);
});
