const loadAdapter = ({ isSecureContext = true, ...navigatorFields }) => {
  jest.resetModules();
  Object.defineProperty(globalThis, "navigator", { value: navigatorFields, configurable: true });
  Object.assign(globalThis, { isSecureContext, addEventListener() {}, removeEventListener() {} });
  return require("./permissions").default;
};

const createFailingGeolocation = (code) => ({
  getCurrentPosition: (_, onError) => onError({ code, PERMISSION_DENIED: 1 }),
});

test("an insecure origin is denied without touching the missing APIs", async () => {
  const permissions = loadAdapter({ isSecureContext: false });
  expect(permissions.isInsecureOrigin).toBe(true);
  expect(await permissions.check("location")).toBe("denied");
  expect(await permissions.request("microphone")).toBe("denied");
});

test("an answer is remembered while the browser reports prompt, until the status changes", async () => {
  const status = Object.assign(new EventTarget(), { state: "prompt" });
  const permissions = loadAdapter({
    permissions: { query: async () => status },
    geolocation: createFailingGeolocation(1),
  });
  const listener = jest.fn();
  permissions.subscribe(listener);

  expect(await permissions.check("location")).toBe("prompt");
  expect(await permissions.request("location")).toBe("denied");
  expect(await permissions.check("location")).toBe("denied");
  status.dispatchEvent(new Event("change"));
  expect(await permissions.check("location")).toBe("prompt");
  expect(listener).toHaveBeenCalledTimes(2);
});

test("location is granted when only the position times out, also without a Permissions API", async () => {
  const permissions = loadAdapter({ geolocation: createFailingGeolocation(3) });
  expect(await permissions.check("location")).toBe("prompt");
  expect(await permissions.request("location")).toBe("granted");
  expect(await permissions.check("location")).toBe("granted");
});

test("the microphone prompt releases its stream, and reports a refusal", async () => {
  const track = { stop: jest.fn() };
  const getUserMedia = jest
    .fn()
    .mockResolvedValueOnce({ getTracks: () => [track] })
    .mockRejectedValueOnce({ name: "NotAllowedError" });
  const permissions = loadAdapter({ mediaDevices: { getUserMedia } });
  expect(await permissions.request("microphone")).toBe("granted");
  expect(track.stop).toHaveBeenCalledTimes(1);
  expect(await permissions.request("microphone")).toBe("denied");
});
