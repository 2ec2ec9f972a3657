import { locationPauseChanged } from "@redux/slices/locationSlice";
import { leaveRequested } from "@redux/slices/tripsSlice";
import { selectIsAudioSuspended, talkPressed, talkReleased } from "@redux/slices/voiceSlice";
import { TRIP } from "../../test/support/FakeVoiceServer";
import launchVoiceStore, { advanceTime } from "../../test/support/launchVoiceStore";
import { createSine, measureSine, SPEECH_PITCH_HZ } from "../../test/support/voiceSignals";

jest.mock("react-native-audio-api", () => require("../../test/support/audioApiMock"));

const createActivationCalls = (iosCategory, iosOptions, otherOptions) => [
  ["setAudioSessionOptions", { iosCategory, iosMode: "default", iosOptions, ...otherOptions }],
  ["setAudioSessionActivity", true],
  ["context.resume"],
];
const PLAYBACK_CALLS = createActivationCalls("playback", ["duckOthers"]);
const STANDBY_CALLS = createActivationCalls("playback", ["mixWithOthers"]);
const CAPTURE_CALLS = createActivationCalls(
  "playAndRecord",
  ["duckOthers", "defaultToSpeaker", "allowBluetoothHFP"],
  { iosAllowHaptics: true },
);
const FOCUS_CALLS = [["context.suspend"], ["observeAudioInterruptions", "gainTransientMayDuck"]];
const RESTART_CALLS = [...FOCUS_CALLS, ["setAudioSessionActivity", false]];
const DEACTIVATION_CALLS = [
  ["context.suspend"],
  ["observeAudioInterruptions", false],
  ["setAudioSessionActivity", false],
];

let audioApi;
let client;

/** The adapter holds module state, so each test loads it anew. */
const launchPhone = async (platformName = "ios") => {
  jest.resetModules();
  require("react-native").Platform.OS = platformName;
  audioApi = require("react-native-audio-api");
  client = await launchVoiceStore({ audio: require("./audio").default });
  audioApi.nativeCalls.length = 0;
};

const takeNativeCalls = () => audioApi.nativeCalls.splice(0);
const getRecorder = () => audioApi.AudioRecorder.instances[0];
const getEnqueuedBuffers = () =>
  audioApi.AudioContext.instances[0].sourceNodes.flatMap(({ buffers }) => buffers);
const emitInterruption = (type) => {
  audioApi.emitSystemEvent("interruption", { type, shouldResume: false });
  return advanceTime();
};
const pauseLocation = () =>
  client.dispatch(locationPauseChanged({ tripId: TRIP.id, isPaused: true }));

describe.each(["ios", "android"])("on %s", (platformName) => {
  beforeEach(() => launchPhone(platformName));

  test("acceptance check 6: a muted phone plays in the background and ducks others until the end", async () => {
    client.services.appState.setActive(false);
    await client.relayTransmission("ria", client.createChunks(1));
    expect(takeNativeCalls()).toEqual([...FOCUS_CALLS, ...PLAYBACK_CALLS, ["source.start", 0, 0]]);
    const [context] = audioApi.AudioContext.instances;
    expect(measureSine(getEnqueuedBuffers().at(-1).getChannelData(0), context.sampleRate)).toEqual({
      durationMs: 300,
      frequencyHz: SPEECH_PITCH_HZ,
    });

    // The engine started late, and has played only 100 ms when the queue is due to be empty.
    context.currentTime = 0.1;
    await advanceTime(1000);
    expect(takeNativeCalls()).toEqual([]);
    context.currentTime = 1;
    await advanceTime(1000);
    expect(takeNativeCalls()).toEqual([["source.stop"], ...DEACTIVATION_CALLS]);
    expect(context.sourceNodes.map(({ isFinished }) => isFinished)).toEqual([true]);
  });

  test("ducking ends within 4 s if the end event never arrives", async () => {
    client.server.grantFloor("ria");
    await client.relayChunks(client.createChunks(1));
    await advanceTime(4000);
    expect(takeNativeCalls().slice(-3)).toEqual(DEACTIVATION_CALLS);
  });

  test("each press records in a playAndRecord session, which outlasts the recorder", async () => {
    for (const durationMs of [750, 400]) {
      await client.dispatch(talkPressed());
      expect(takeNativeCalls()).toEqual([...FOCUS_CALLS, ...CAPTURE_CALLS, ["recorder.start"]]);
      getRecorder().emitSamples(createSine(durationMs));
      await advanceTime(durationMs);
      await client.dispatch(talkReleased());
      await advanceTime(200);
      expect(takeNativeCalls().slice(-4)).toEqual([["recorder.stop"], ...DEACTIVATION_CALLS]);
      expect(measureSine(client.takeSentSamples()).durationMs).toBe(durationMs);
    }
  });

  test("playback resumes after a call, without the audio that arrived during it", async () => {
    client.server.grantFloor("ria");
    await client.relayChunks(client.createChunks(1));
    const bufferCount = getEnqueuedBuffers().length;
    await emitInterruption("began");
    await client.relayChunks(client.createChunks(2));
    expect(getEnqueuedBuffers()).toHaveLength(bufferCount);
    expect(client.select(selectIsAudioSuspended)).toBe(true);

    takeNativeCalls();
    await emitInterruption("ended");
    expect(takeNativeCalls()).toEqual([...RESTART_CALLS, ...PLAYBACK_CALLS]);
    await client.relayChunks(client.createChunks(1));
    expect(getEnqueuedBuffers().length).toBeGreaterThan(bufferCount);
    expect(client.select(selectIsAudioSuspended)).toBe(false);
  });
});

describe("failures", () => {
  beforeEach(() => launchPhone());

  test("a refused activation asks for a tap, which retries it", async () => {
    audioApi.AudioManager.setAudioSessionActivity.mockRejectedValueOnce(new Error("In a call"));
    client.server.grantFloor("ria");
    await advanceTime();
    expect(client.select(selectIsAudioSuspended)).toBe(true);

    client.services.audio.resume();
    await advanceTime();
    expect(takeNativeCalls().slice(-4)).toEqual([...PLAYBACK_CALLS, ["source.start", 0, 0]]);
    expect(client.select(selectIsAudioSuspended)).toBe(false);
  });

  test("an error status from the recorder releases the floor and the session", async () => {
    getRecorder().start.mockResolvedValueOnce({ status: "error", message: "No input device" });
    await client.dispatch(talkPressed());
    await advanceTime(1000);
    expect(client.getToastText()).toMatch(/microphone didn't start/);
    expect(client.server.speakerId).toBeNull();
    expect(takeNativeCalls().slice(-3)).toEqual(DEACTIVATION_CALLS);
  });

  test.each([
    ["a call", () => emitInterruption("began")],
    ["a recorder error", () => getRecorder().emitError("Device disconnected")],
  ])("%s ends a transmission", async (_, interruptCapture) => {
    await client.dispatch(talkPressed());
    getRecorder().emitSamples(createSine(100));
    await interruptCapture();
    await advanceTime(100);
    expect(client.getToastText()).toMatch(/^You were cut off/);
    expect(getRecorder().isRecording()).toBe(false);
    expect(client.server.speakerId).toBeNull();
  });

  test("a release while the recorder starts still stops it", async () => {
    const startRecorder = getRecorder().start.getMockImplementation();
    getRecorder().start.mockImplementationOnce(() =>
      new Promise((resolve) => setTimeout(resolve, 900)).then(() => startRecorder()),
    );
    await client.dispatch(talkPressed());
    await client.dispatch(talkReleased());
    await advanceTime(1000);
    expect(takeNativeCalls().slice(-5)).toEqual([
      ["recorder.start"],
      ["recorder.stop"],
      ...DEACTIVATION_CALLS,
    ]);
  });
});

describe("with location off", () => {
  test("iOS runs a mixable session between transmissions, until the member leaves", async () => {
    await launchPhone("ios");
    await pauseLocation();
    expect(takeNativeCalls()).toEqual([...FOCUS_CALLS, ...STANDBY_CALLS]);

    await client.relayTransmission("ria", client.createChunks(1));
    expect(takeNativeCalls()).toEqual([
      ...RESTART_CALLS,
      ...PLAYBACK_CALLS,
      ["source.start", 0, 0],
    ]);
    await advanceTime(1000);
    expect(takeNativeCalls()).toEqual([["source.stop"], ...RESTART_CALLS, ...STANDBY_CALLS]);

    await client.dispatch(leaveRequested({ tripId: TRIP.id }));
    expect(takeNativeCalls()).toEqual(DEACTIVATION_CALLS);
  });

  test("Android holds no audio focus", async () => {
    await launchPhone("android");
    await pauseLocation();
    expect(takeNativeCalls()).toEqual([]);
  });
});
