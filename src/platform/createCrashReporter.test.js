import fc from "fast-check";
import { NativeModules } from "react-native";
import ApiError from "@api/ApiError";

const LATITUDE = 37.77493;
const LONGITUDE = -122.41942;
const CHAT_TEXT = "meet behind the lighthouse";
const TOKEN = "Zm9vYmFyLXNlc3Npb24tdG9rZW4";
const JOIN_CODE = "K7MQ4T";
const SECRET_PATTERN = new RegExp([LATITUDE, -LONGITUDE, "lighthouse", TOKEN, JOIN_CODE].join("|"));
const SECRET_TEXT = `${CHAT_TEXT} at ${LATITUDE},${LONGITUDE} bearer.${TOKEN} /j/${JOIN_CODE}`;

// The real SDK runs on this native module, whose captureEnvelope gets the bytes that a phone sends.
const nativeModule = {
  addListener() {},
  removeListeners() {},
  disableNativeFramesTracking() {},
  setContext() {},
  setExtra() {},
  setTag() {},
  setUser() {},
  setCurrentScopePropagationContext() {},
  addBreadcrumb: jest.fn(),
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(async () => true),
  closeNativeSdk: async () => {},
  fetchModules: async () => null,
  fetchNativeSdkInfo: async () => null,
  fetchNativePackageName: () => "app.roamcall",
  fetchNativeRelease: async () => ({ id: "app.roamcall", version: "1.0.0", build: "1" }),
  fetchNativeDeviceContexts: async () => ({
    contexts: { device: { model: "iPhone17,1" }, response: { url: `/places?q=${CHAT_TEXT}` } },
    breadcrumbs: [{ category: "http", message: SECRET_TEXT }],
  }),
};
NativeModules.RNSentry = nativeModule;
globalThis.__DEV__ = false;
globalThis.ErrorUtils.setGlobalHandler(() => {});

const Sentry = require("@sentry/react-native");
const createCrashReporter = require("./createCrashReporter").default;

/** Calls `raiseError`, and resolves to the one envelope that it causes, as text and as an event. */
const captureEnvelope = async (raiseError) => {
  const base64Text = await new Promise((resolve) => {
    nativeModule.captureEnvelope.mockImplementationOnce(async (value) => resolve(value));
    raiseError();
  });
  const text = Buffer.from(base64Text, "base64").toString();
  const [, , eventLine] = text.split("\n");
  return { text, event: JSON.parse(eventLine) };
};

test("without a DSN, Sentry does not start", () => {
  createCrashReporter("").captureException(new Error("unreported"));
  expect(Sentry.getClient()).toBeUndefined();
  expect(nativeModule.initNativeSdk).not.toHaveBeenCalled();
});

describe("with a DSN", () => {
  let captureException;

  beforeAll(() => {
    ({ captureException } = createCrashReporter("https://key@sentry.invalid/1"));
  });
  afterAll(() => Sentry.close());

  test("the native SDK collects no breadcrumbs, memory or screen content", () => {
    expect(nativeModule.initNativeSdk.mock.lastCall[0]).toMatchObject({
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      enableNetworkBreadcrumbs: false,
      enableMemoryIntrospection: false,
      attachScreenshot: false,
      attachViewHierarchy: false,
    });
    Sentry.addBreadcrumb({ message: SECRET_TEXT });
    expect(nativeModule.addBreadcrumb).not.toHaveBeenCalled();
  });

  test("an event keeps the build, device, error type, error code and stack", async () => {
    const reportJoinFailure = () => captureException(new ApiError("code_not_found", SECRET_TEXT));
    const { event } = await captureEnvelope(reportJoinFailure);
    expect(event).toMatchObject({
      release: "app.roamcall@1.0.0+1",
      contexts: { device: { model: "iPhone17,1" } },
      exception: { values: [{ type: "ApiError", value: "code_not_found" }] },
    });
    expect(event.exception.values[0].stacktrace.frames).toContainEqual(
      expect.objectContaining({ function: "reportJoinFailure" }),
    );
  });

  test.each([
    ["a message", () => captureException(new Error(SECRET_TEXT))],
    ["a cause", () => captureException(new Error("failed", { cause: new Error(SECRET_TEXT) }))],
    ["a string", () => captureException(SECRET_TEXT)],
    ["an object", () => captureException({ lat: LATITUDE, code: JOIN_CODE, [CHAT_TEXT]: TOKEN })],
    ["a named object", () => captureException({ name: CHAT_TEXT, message: SECRET_TEXT })],
    [
      "properties",
      () => captureException(Object.assign(new Error(), { code: JOIN_CODE, config: SECRET_TEXT })),
    ],
    ["a fatal error", () => globalThis.ErrorUtils.reportFatalError(new TypeError(SECRET_TEXT))],
    ["captureMessage", () => Sentry.captureMessage(`Logged: ${SECRET_TEXT}`)],
    [
      "the scope",
      () =>
        Sentry.captureException(new RangeError("scoped"), {
          extra: { SECRET_TEXT },
          tags: { JOIN_CODE },
          user: { id: TOKEN },
          contexts: { fix: { LATITUDE } },
        }),
    ],
  ])("no coordinate, chat text, token or join code is sent from %s", async (_, raiseError) => {
    const { text } = await captureEnvelope(raiseError);
    expect(text).not.toMatch(SECRET_PATTERN);
  });

  test("no line of a message is sent as a stack frame", async () => {
    const fragments = [
      ...["\n", "\n    at ", " ", " (", ")", "@", ":12:34", "/", ".js", "?q=", "file://", "native"],
      ...[CHAT_TEXT, TOKEN, `https://a.test/j/${JOIN_CODE}`, `maps://?daddr=${LATITUDE}`],
    ];
    let errorCount = 0;
    await fc.assert(
      fc.asyncProperty(fc.array(fc.constantFrom(...fragments), { minLength: 4 }), async (parts) => {
        // The counter defeats Sentry's deduplication of equal events.
        const error = new Error(`${(errorCount += 1)}\n${parts.join("")}`);
        const { text } = await captureEnvelope(() => captureException(error));
        expect(text).not.toMatch(SECRET_PATTERN);
      }),
      { seed: 7, numRuns: 300 },
    );
  });
});
