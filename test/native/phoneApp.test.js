import { isDeepStrictEqual } from "node:util";
import { ClientEvent, ServerEvent } from "@common/protocol";
import { ProtocolClient } from "../support/ProtocolClient";
import { startServerProcess } from "../support/startServerProcess";
import { createSine, measureSine, SPEECH_PITCH_HZ } from "../support/voiceSignals";
import { waitUntil } from "../support/waitUntil";
import TestPhone, { RELEASE_ORIGIN } from "./support/TestPhone";

const SPEECH_DURATION_MS = 300;
/** bottom-sheet passes dependency lists to Reanimated, and finds no native node under Jest. */
const LIBRARY_WARNING_PATTERN =
  /Dependencies should only be used on the web|scrollable node handle/;
const GLOVE_EXIT_LABEL = /exit/i;
const SERVICE_TYPE_MEDIA_PLAYBACK = 2;
const SERVICE_TYPE_MICROPHONE = 128;
const OWN_POSITION = { lat: 38.7, lon: -9.14 };
const CREW_POSITION = { lat: 38.78, lon: -9.5 };

// The first launch transforms the whole app and its libraries.
jest.setTimeout(480_000);

let server;
let phone;
let crewSocket;

beforeAll(async () => {
  server = await startServerProcess();
});
afterAll(() => server.close());

const waitForLocationWatch = () =>
  waitUntil(() => phone.nativeModules.RNCGeolocation.startObserving.mock.calls.length > 0);

const expectCrewToSeePosition = async (position) => {
  await waitForLocationWatch();
  phone.emitPosition(position);
  await crewSocket.waitForEvent(ServerEvent.LOCATION_UPDATE, ({ fixes }) =>
    fixes.some(([, lat, lon]) => lat === position.lat && lon === position.lon),
  );
};

/** Holds the talk button for one chunk of speech, and resolves to the frame that the crew receives. */
const transmitSpeech = async () => {
  const talkButton = await phone.screen.findByRole("button", { name: "Hold to talk" });
  phone.fireEvent(talkButton, "responderGrant");
  const recorder = await waitUntil(() =>
    phone.audioApi.AudioRecorder.instances.find((instance) => instance.isRecording()),
  );
  recorder.emitSamples(createSine(SPEECH_DURATION_MS));
  const { bytes } = await crewSocket.waitForEvent("ptt.chunk");
  phone.fireEvent(talkButton, "responderRelease");
  await crewSocket.waitForEvent(
    ServerEvent.PTT_SPEAKER,
    ({ endReason }) => endReason === "released",
  );
  expect(recorder.isRecording()).toBe(false);
  return bytes;
};

/** Transmits `chunk`, a frame from `transmitSpeech`, as the other member. */
const expectPhoneToPlaySpeech = async (chunk) => {
  const [{ sourceNodes }] = phone.audioApi.AudioContext.instances;
  const previousNodeCount = sourceNodes.length;
  crewSocket.send(ClientEvent.PTT_START);
  crewSocket.webSocket.send(chunk);
  crewSocket.send(ClientEvent.PTT_END);
  const { buffers } = await waitUntil(() =>
    sourceNodes.slice(previousNodeCount).find((node) => node.buffers.length > 0),
  );
  const samples = buffers.flatMap((buffer) => [...buffer.getChannelData(0)]);
  expect(measureSine(samples)).toEqual({
    durationMs: SPEECH_DURATION_MS,
    frequencyHz: SPEECH_PITCH_HZ,
  });
};

const sendMessage = async (text) => {
  await phone.enterText("Message the crew", text);
  await phone.pressControl("Send");
  await crewSocket.waitForEvent(ServerEvent.CHAT_MESSAGE, ({ message }) => message.text === text);
};

const isAudioSessionActive = () =>
  phone.audioApi.AudioManager.setAudioSessionActivity.mock.lastCall?.[0] === true;

const hasSilentAudioSession = () => {
  const [{ iosOptions }] = phone.audioApi.AudioManager.setAudioSessionOptions.mock.lastCall;
  return isAudioSessionActive() && iosOptions.includes("mixWithOthers");
};

const hasVoiceOnlyService = () =>
  isDeepStrictEqual(phone.getNotification("liveTrip").android.foregroundServiceTypes, [
    SERVICE_TYPE_MEDIA_PLAYBACK,
    SERVICE_TYPE_MICROPHONE,
  ]);

const expectBackgroundWorkToStop = async () => {
  const { RNCGeolocation, WebSocketModule } = phone.nativeModules;
  await waitUntil(() => WebSocketModule.socketsById.size === 0);
  await waitUntil(() => !phone.getNotification("liveTrip"));
  await waitUntil(() => !isAudioSessionActive());
  expect(RNCGeolocation.stopObserving).toHaveBeenCalledTimes(
    RNCGeolocation.startObserving.mock.calls.length,
  );
};

/** Resolves to a trip whose owner, Jo, is connected through `crewSocket`. */
const createCrewTrip = async () => {
  const owner = new ProtocolClient(server.url);
  const trip = await owner.createTrip();
  crewSocket = await owner.connect(trip.id);
  return trip;
};

const submitJoinForm = async (code) => {
  await phone.screen.findByDisplayValue(code);
  await phone.enterText("Your name", "Ria");
  await phone.pressControl("Join trip");
  await phone.screen.findByRole("tab", { name: "Map", selected: true });
};

const openCreateTripForm = async () => {
  await phone.pressControl("Create trip");
  await phone.pressControl("Sign in");
  await phone.enterText("Trip name", "Coast weekend");
};

/** Gives each test a new phone, and fails it if the app logs an error or an unexpected warning. */
const setUpPhone = (os) => {
  const writeLog = jest.fn();
  beforeEach(() => {
    phone = new TestPhone(os, server.url);
    writeLog.mockClear();
    for (const level of ["error", "warn"]) jest.spyOn(console, level).mockImplementation(writeLog);
  });
  afterEach(async () => {
    phone.terminate();
    await crewSocket?.close();
    const logEntries = writeLog.mock.calls;
    expect(logEntries.filter(([text]) => !LIBRARY_WARNING_PATTERN.test(text))).toEqual([]);
  });
};

describe.each([
  { os: "ios", debugOrigin: "http://localhost:3000", isKeptRunningForVoice: hasSilentAudioSession },
  {
    os: "android",
    debugOrigin: "http://10.0.2.2:3000",
    isKeptRunningForVoice: hasVoiceOnlyService,
  },
])("on $os", ({ os, debugOrigin, isKeptRunningForVoice }) => {
  setUpPhone(os);

  test("an owner creates a trip, uses it from the background and after a relaunch, and ends it", async () => {
    phone.launch();
    await openCreateTripForm();
    await phone.enterText("Your name", "Jo");
    await phone.pressControl("Start trip");
    const [code] = (await phone.screen.findByTestId("trip-code")).children;
    await phone.pressControl("Copy");
    expect(phone.nativeModules.RNCClipboard.setString).toHaveBeenCalledWith(
      `${RELEASE_ORIGIN}/j/${code}`,
    );
    await phone.pressControl("Open the map");

    const member = new ProtocolClient(server.url);
    const trip = await member.joinTrip(code, "Ria");
    crewSocket = await member.connect(trip.id);
    crewSocket.sendFix(CREW_POSITION);
    phone.fireEvent(await phone.screen.findByTestId("map-container"), "layout", {
      nativeEvent: { layout: { width: 390, height: 700 } },
    });
    await expectCrewToSeePosition(OWN_POSITION);
    await phone.screen.findByRole("button", { name: /^Ria, On the way/ });
    await phone.pressControl("Glove mode");
    const chunk = await transmitSpeech();

    phone.setAppState("background");
    await expectPhoneToPlaySpeech(chunk);
    const chatNotificationId = `chat:${trip.id}`;
    await crewSocket.sendMessage("Fuel stop ahead");
    const notification = await waitUntil(() => phone.getNotification(chatNotificationId));
    expect(notification).toMatchObject({ title: "Coast weekend", body: "Ria: Fuel stop ahead" });
    phone.pressNotification(chatNotificationId);
    phone.setAppState("active");
    await phone.screen.findByText("Fuel stop ahead");
    await waitUntil(() => !phone.getNotification(chatNotificationId));
    await sendMessage("See you there");

    phone.terminate();
    phone.nativeModules.NotifeeApiModule.getInitialNotification.mockResolvedValue({ notification });
    phone.launch();
    await phone.screen.findByText("See you there");
    await waitForLocationWatch();

    await phone.pressControl("Trip menu");
    await phone.pressControl("End trip");
    await phone.screen.findByText("End this trip?");
    await phone.pressControl("End trip");
    await phone.screen.findByText("Trip ended");
    await expectBackgroundWorkToStop();
  });

  test("a guest opens links from a cold and a warm start, refuses location, chats, talks and leaves", async () => {
    const { code } = await createCrewTrip();
    phone.launch({ initialUrl: `${RELEASE_ORIGIN}/j/AAAAAA` });
    const { RNCGeolocation, RNPermissions } = phone.nativeModules;
    RNPermissions.isRefused.mockImplementation((name) => name.includes("LOCATION"));
    await phone.screen.findByDisplayValue("AAAAAA");
    phone.emitNativeEvent("url", { url: "roamcall://j/BBBBBB" });
    await phone.screen.findByDisplayValue("BBBBBB");
    phone.emitNativeEvent("url", { url: `${RELEASE_ORIGIN}/j/${code}` });
    await submitJoinForm(code);

    await phone.pressControl("Chat", "tab");
    await sendMessage("On my way");
    await crewSocket.sendMessage("Welcome");
    await phone.screen.findByText("Welcome");
    const chunk = await transmitSpeech();

    phone.setAppState("background");
    await waitUntil(isKeptRunningForVoice);
    await expectPhoneToPlaySpeech(chunk);
    await waitUntil(isKeptRunningForVoice);
    expect(RNCGeolocation.startObserving).not.toHaveBeenCalled();
    phone.setAppState("active");

    await phone.pressControl("Trip menu");
    await phone.pressControl("Leave");
    await phone.screen.findByText("Leave this trip?");
    await phone.pressControl("Leave");
    await crewSocket.waitForEvent(ServerEvent.MEMBER_REMOVED, ({ reason }) => reason === "left");
    await phone.screen.findByText("No trips yet");
    await expectBackgroundWorkToStop();
  });

  test("a debug build reaches the development server from a simulator", async () => {
    phone.launch({ entryPoint: "dev/index.js", publicOrigin: debugOrigin });
    await openCreateTripForm();
    expect(phone.screen.getByText(/^Uses 1 free trip/)).toBeTruthy();
  });
});

describe("only on android", () => {
  setUpPhone("android");
  const pressBackButton = () => phone.emitNativeEvent("hardwareBackPress");

  test("the back button closes the topmost layer, and the trip outlives the activity", async () => {
    const { code } = await createCrewTrip();
    phone.launch({ initialUrl: `roamcall://j/${code}` });
    const { invokeDefaultBackPressHandler } = phone.nativeModules.DeviceEventManager;
    await phone.enterText("Your name", "R");
    pressBackButton();
    await phone.pressControl("Keep editing");
    await submitJoinForm(code);

    await phone.pressControl("Crew", "tab");
    await phone.pressControl(/^Jo/);
    await phone.screen.findByLabelText("Jo");
    pressBackButton();
    await waitUntil(() => !phone.screen.queryByLabelText("Jo"));
    await phone.screen.findByRole("tab", { name: "Crew", selected: true });
    pressBackButton();
    await phone.screen.findByRole("tab", { name: "Map", selected: true });
    await phone.pressControl("Glove mode");
    await phone.screen.findByRole("button", { name: GLOVE_EXIT_LABEL });
    pressBackButton();
    const exitBar = await phone.screen.findByRole("button", { name: GLOVE_EXIT_LABEL });
    phone.fireEvent(exitBar, "accessibilityAction");
    await phone.screen.findByRole("tab", { name: "Map", selected: true });
    pressBackButton();
    await phone.screen.findByRole("button", { name: "Create trip" });
    expect(invokeDefaultBackPressHandler).not.toHaveBeenCalled();
    pressBackButton();
    expect(invokeDefaultBackPressHandler).toHaveBeenCalled();

    phone.setAppState("background");
    phone.screen.unmount();
    await expectCrewToSeePosition(OWN_POSITION);
    expect(phone.getNotification("liveTrip")).toMatchObject({
      title: "Coast weekend",
      body: "Sharing location · Voice is on",
    });
    phone.pressNotification("liveTrip", "leave");
    await crewSocket.waitForEvent(ServerEvent.MEMBER_REMOVED, ({ reason }) => reason === "left");
    await expectBackgroundWorkToStop();
  });
});
