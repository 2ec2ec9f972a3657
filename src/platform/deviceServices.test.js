import { setImmediate as flushPromises } from "node:timers/promises";
import resetNativeEnvironment from "../../test/native/support/resetNativeEnvironment";

describe.each(["ios", "android"])("on %s", (os) => {
  let nativeModules;

  beforeEach(() => {
    nativeModules = resetNativeEnvironment(os);
  });
  afterEach(() => jest.restoreAllMocks());

  test("secureStorage keeps each key apart, readable while the screen is locked", async () => {
    const secureStorage = require("./secureStorage").default;
    await secureStorage.setItem("token", "secret token");
    await secureStorage.setItem("deviceKey", "secret key");
    await secureStorage.removeItem("token");

    expect(await secureStorage.getItem("token")).toBeNull();
    expect(await secureStorage.getItem("deviceKey")).toBe("secret key");
    const [options] = nativeModules.RNKeychainManager.setGenericPasswordForOptions.mock.lastCall;
    expect(options).toMatchObject({
      accessible: "AccessibleAfterFirstUnlock",
      storage: "KeystoreAESGCM_NoAuth",
    });
  });

  test("network reports losses, returns and handovers, and polls no third party", async () => {
    const fetchSpy = jest.spyOn(globalThis, "fetch").mockReturnValue(new Promise(() => {}));
    const listener = jest.fn();
    const unsubscribe = require("./network").default.subscribe(listener);
    await flushPromises();
    const emitType = (type) =>
      require("react-native").DeviceEventEmitter.emit("netInfo.networkStatusDidChange", {
        type,
        isConnected: type !== "none",
      });

    ["wifi", "cellular", "cellular", "none", "none", "wifi"].forEach(emitType);
    unsubscribe();
    emitType("none");

    expect(listener.mock.calls.flat()).toEqual([true, false, true]);
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  test("share passes the link, and resolves if the user cancels", async () => {
    const link = { title: "Coast weekend", message: "Join me", url: "https://a.test/j/K7MQ4T" };
    nativeModules.RNShare.open.mockResolvedValue({ success: false, message: "CANCELED" });
    await expect(require("./share").default.shareLink(link)).resolves.toBeUndefined();
    expect(nativeModules.RNShare.open).toHaveBeenCalledWith(
      expect.objectContaining(os === "ios" ? { message: link.message, urls: [link.url] } : link),
    );
  });

  test("clipboard copies the text", async () => {
    await require("./clipboard").default.copyText("K7MQ4T");
    expect(nativeModules.RNCClipboard.setString).toHaveBeenCalledWith("K7MQ4T");
  });
});
