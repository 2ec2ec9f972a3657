import wakeLock from "./wakeLock";

const flushPromises = () => new Promise(setImmediate);
const emitEvent = (eventType) => {
  document.dispatchEvent(new Event(eventType));
  return flushPromises();
};

test("a refused or dropped lock is requested again on a click or a visibility change", async () => {
  const sentinels = [];
  const request = jest
    .fn(async () => {
      const sentinel = { released: false, release: () => (sentinel.released = true) };
      sentinels.push(sentinel);
      return sentinel;
    })
    .mockRejectedValueOnce({ name: "NotAllowedError" });
  const value = { wakeLock: { request } };
  Object.defineProperty(globalThis, "navigator", { value, configurable: true });
  globalThis.document = new EventTarget();
  const countHeldLocks = () => sentinels.filter(({ released }) => !released).length;

  const releaseLock = wakeLock.acquire();
  await emitEvent("click");
  await emitEvent("click");
  expect(countHeldLocks()).toBe(1);

  sentinels[0].release();
  await emitEvent("visibilitychange");
  expect(countHeldLocks()).toBe(1);

  releaseLock();
  await emitEvent("click");
  expect(countHeldLocks()).toBe(0);
});
