jest.mock("react-native-permissions", () => require("react-native-permissions/mock"));

const FINE_LOCATION = "android.permission.ACCESS_FINE_LOCATION";
const COARSE_LOCATION = "android.permission.ACCESS_COARSE_LOCATION";
const IOS_LOCATION = "ios.permission.LOCATION_WHEN_IN_USE";

const loadAdapter = (platformName) => {
  jest.resetModules();
  const { AppState, Platform } = require("react-native");
  Platform.OS = platformName;
  return {
    AppState,
    library: require("react-native-permissions"),
    permissions: require("./permissions").default,
  };
};

test.each([
  ["granted", "granted"],
  ["denied", "prompt"],
  ["blocked", "denied"],
  ["unavailable", "denied"],
])("iOS: the library's %s is %s", async (result, expectedStatus) => {
  const { library, permissions } = loadAdapter("ios");
  library.checkMultiple.mockResolvedValue({ [IOS_LOCATION]: result });
  expect(await permissions.check("location")).toBe(expectedStatus);
  expect(library.checkMultiple).toHaveBeenCalledWith([IOS_LOCATION]);
});

test.each([
  ["ios", "ios.permission.MICROPHONE"],
  ["android", "android.permission.RECORD_AUDIO"],
])("%s: the microphone is %s", async (platformName, systemPermission) => {
  const { library, permissions } = loadAdapter(platformName);
  expect(await permissions.request("microphone")).toBe("granted");
  expect(library.requestMultiple).toHaveBeenCalledWith([systemPermission]);
});

test("Android: approximate location counts as granted", async () => {
  const { library, permissions } = loadAdapter("android");
  library.requestMultiple.mockResolvedValue({
    [FINE_LOCATION]: "denied",
    [COARSE_LOCATION]: "granted",
  });
  expect(await permissions.request("location")).toBe("granted");
  expect(library.requestMultiple).toHaveBeenCalledWith([FINE_LOCATION, COARSE_LOCATION]);
});

test("Android: a refusal stays denied until Settings grants it", async () => {
  const { library, permissions } = loadAdapter("android");
  library.checkMultiple.mockResolvedValue({ [FINE_LOCATION]: "denied" });
  library.requestMultiple.mockResolvedValue({ [FINE_LOCATION]: "blocked" });
  expect(await permissions.check("location")).toBe("prompt");
  expect(await permissions.request("location")).toBe("denied");
  expect(await permissions.check("location")).toBe("denied");

  library.checkMultiple.mockResolvedValue({ [FINE_LOCATION]: "granted" });
  expect(await permissions.check("location")).toBe("granted");
});

test("subscribers are called after a request and on return to the foreground", async () => {
  const { AppState, permissions } = loadAdapter("ios");
  const listener = jest.fn();
  const unsubscribe = permissions.subscribe(listener);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  await permissions.request("location");
  emitAppState("background");
  emitAppState("active");
  unsubscribe();
  await permissions.request("location");
  expect(listener).toHaveBeenCalledTimes(2);
});
