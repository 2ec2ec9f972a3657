import fc from "fast-check";
import { TransmissionEndReason } from "@common/protocol";
import { decodeVoiceChunk, VOICE_SAMPLE_RATE } from "@common/voiceChunk";
import { settingsChanged } from "@redux/slices/settingsSlice";
import { leaveRequested } from "@redux/slices/tripsSlice";
import {
  selectMicrophonePermission,
  selectSpeakerId,
  selectTalkState,
  talkPressed,
  talkReleased,
} from "@redux/slices/voiceSlice";
import { TRIP } from "../../test/support/FakeVoiceServer";
import launchVoiceStore, { advanceTime } from "../../test/support/launchVoiceStore";
import { measureSine, SPEECH_PITCH_HZ } from "../../test/support/voiceSignals";
import { createSilence } from "./voice/pcm";
import { TalkState } from "./voice/talkStates";
import { RELEASE_DELAY_MS } from "./VoiceTransmitter";

let client;
let server;
let services;

const launchClient = async (options) => {
  client = await launchVoiceStore(options);
  ({ server, services } = client);
};
const pressButton = () => client.dispatch(talkPressed());
const releaseButton = async () => {
  await client.dispatch(talkReleased());
  await advanceTime(RELEASE_DELAY_MS + server.latencyMs);
};

const expectSentSpeech = (expectedDurationMs) => {
  const { durationMs, frequencyHz } = measureSine(client.takeSentSamples());
  expect(Math.abs(durationMs - expectedDurationMs)).toBeLessThanOrEqual(1);
  expect(frequencyHz).toBe(SPEECH_PITCH_HZ);
};

const expectIdle = () => {
  expect(client.select(selectTalkState)).toBe(TalkState.IDLE);
  expect(client.isMicrophoneOpen()).toBe(false);
};

beforeEach(() => launchClient());

describe("a press", () => {
  test("sends all of 750 ms of speech, as two full chunks and a flushed partial one", async () => {
    expect(client.isMicrophoneOpen()).toBe(false);
    await pressButton();
    await client.supplySpeech(750);
    await releaseButton();

    const chunks = server.receivedChunks.map(decodeVoiceChunk);
    expect(chunks.map(({ seq }) => seq)).toEqual([0, 1, 2]);
    expect(chunks.map(({ packets }) => packets.length)).toEqual([15, 15, 8]);
    expectSentSpeech(750);
    expectIdle();
    expect(server.speakerId).toBeNull();
  });

  test("buffers speech until the grant, so the first word survives", async () => {
    server.latencyMs = 800;
    await pressButton();
    await client.supplySpeech(750);
    expect(server.receivedChunks).toEqual([]);
    expect(client.select(selectTalkState)).toBe(TalkState.STARTING);

    await client.supplySpeech(250);
    expect(client.select(selectTalkState)).toBe(TalkState.SPEAKING);
    await releaseButton();
    expectSentSpeech(1000);
  });

  test("keeps the floor and delays the cue while the microphone takes 900 ms to start", async () => {
    await pressButton();
    await advanceTime(900);
    expect(client.select(selectTalkState)).toBe(TalkState.STARTING);
    expect(services.haptics.patternNames).toEqual([]);
    expect(services.audio.playbacks).toEqual([]);

    await client.supplySpeech(500);
    expect(server.speakerId).toBe("jo");
    expect(services.haptics.patternNames).toEqual(["start"]);
    expect(services.audio.playbacks.flatMap(({ segments }) => segments)).toHaveLength(1);
  });

  test("delays the cue while the microphone delivers zeros, for at most 1.5 s", async () => {
    const supplyZeros = async (durationMs) => {
      await advanceTime(durationMs);
      services.audio.captures.at(-1).onSamples(createSilence(durationMs), VOICE_SAMPLE_RATE);
    };
    await pressButton();
    await supplyZeros(900);
    expect(services.haptics.patternNames).toEqual([]);
    await client.supplySpeech(50);
    expect(services.haptics.patternNames).toEqual(["start"]);
    await supplyZeros(250);
    expect(server.receivedChunks).toHaveLength(1);
    await releaseButton();

    await pressButton();
    await supplyZeros(1450);
    expect(client.select(selectTalkState)).toBe(TalkState.STARTING);
    await supplyZeros(50);
    expect(client.select(selectTalkState)).toBe(TalkState.SPEAKING);
  });

  test("keeps pitch and duration when the input rate changes between presses", async () => {
    for (const sampleRate of [44_100, 48_000, 8000, 16_000]) {
      await pressButton();
      await client.supplySpeech(1000, sampleRate);
      await releaseButton();
      expectSentSpeech(1000);
    }
  });

  test("starts a second transmission when it directly follows a release", async () => {
    await pressButton();
    await client.supplySpeech(400);
    await client.dispatch(talkReleased());
    await pressButton();
    await advanceTime(RELEASE_DELAY_MS);
    expectSentSpeech(400);

    await client.supplySpeech(500);
    await releaseButton();
    expectSentSpeech(500);
    expect(server.getFloorEventTypes()).toEqual(["ptt.start", "ptt.end", "ptt.start", "ptt.end"]);
    expect(client.getToastText()).toBeUndefined();
  });

  test("does not vibrate when haptics are off", async () => {
    await client.dispatch(settingsChanged({ haptics: false }));
    await pressButton();
    await client.supplySpeech(100);
    await releaseButton();
    server.grantFloor("ria");
    await pressButton();
    expect(services.haptics.patternNames).toEqual([]);
  });
});

describe("a release before the grant", () => {
  beforeEach(() => {
    server.latencyMs = 1000;
  });

  test("releases the late grant", async () => {
    await pressButton();
    await releaseButton();
    expect(server.getFloorEventTypes()).toEqual(["ptt.start", "ptt.end"]);
    expect(server.speakerId).toBeNull();
    expectIdle();
  });

  test("closes the microphone, delivers the speech and then releases the late grant", async () => {
    await pressButton();
    await client.supplySpeech(400);
    await client.dispatch(talkReleased());
    await advanceTime(RELEASE_DELAY_MS);
    expectIdle();

    await advanceTime(2000);
    expectSentSpeech(400);
    expect(server.speakerId).toBeNull();
    expect(services.haptics.patternNames).toEqual([]);
  });
});

describe("a refusal", () => {
  test("buzzes and names the speaker without opening the microphone", async () => {
    server.grantFloor("ria");
    await pressButton();
    expect(client.getToastText()).toBe("Ria is speaking");
    expect(services.haptics.patternNames).toEqual(["error"]);
    expect(services.audio.captures).toEqual([]);
    expect(server.getFloorEventTypes()).toEqual([]);
  });

  test("by ptt.busy discards the buffered speech, even after the floor is free", async () => {
    server.latencyMs = 500;
    await pressButton();
    server.grantFloor("tom");
    await client.supplySpeech(600);
    server.releaseFloor();
    await client.supplySpeech(600);
    expect(client.getToastText()).toBe("Tom is speaking");
    expect(server.receivedChunks).toEqual([]);
    expectIdle();
  });

  test("follows a request that is never answered", async () => {
    server.mode = "silent";
    await pressButton();
    await client.supplySpeech(3000);
    expect(client.getToastText()).toMatch(/^No connection/);
    expectIdle();
  });

  test("follows a failed codec download, which the next press retries", async () => {
    jest.spyOn(services.opusCodec, "load").mockRejectedValueOnce(new Error("Failed to fetch"));
    await pressButton();
    expect(client.getToastText()).toMatch(/^No connection/);
    await releaseButton();
    await pressButton();
    expect(client.isMicrophoneOpen()).toBe(true);
  });
});

describe("the microphone permission", () => {
  const openPrompt = async () => {
    let answerPrompt;
    services.permissions.setStatus("microphone", "prompt");
    services.permissions.request.mockReturnValueOnce(
      new Promise((resolve) => {
        answerPrompt = resolve;
      }),
    );
    await advanceTime();
    await pressButton();
    await advanceTime(10_000);
    expect(server.getFloorEventTypes()).toEqual([]);
    return (status) => {
      answerPrompt(status);
      return advanceTime(100);
    };
  };

  test("is requested before the floor", async () => {
    const answerPrompt = await openPrompt();
    await answerPrompt("granted");
    expect(server.speakerId).toBe("jo");
  });

  test("starts nothing if the button was released to answer the prompt", async () => {
    const answerPrompt = await openPrompt();
    await releaseButton();
    await answerPrompt("granted");
    expect(server.getFloorEventTypes()).toEqual([]);
    expectIdle();
  });

  test("counts as denied if the browser refuses the capture after an earlier grant", async () => {
    await pressButton();
    services.audio.captures[0].onError({ name: "NotAllowedError" });
    await advanceTime(100);
    expect(client.getToastText()).toMatch(/allow the microphone/);
    expect(client.select(selectMicrophonePermission)).toBe("denied");
    expect(server.speakerId).toBeNull();
  });

  test("explains a denial", async () => {
    const answerPrompt = await openPrompt();
    await answerPrompt("denied");
    expect(client.getToastText()).toMatch(/allow the microphone/);
    expect(server.getFloorEventTypes()).toEqual([]);
    expectIdle();
  });
});

describe("a transmission ends", () => {
  beforeEach(async () => {
    await pressButton();
    await client.supplySpeech(500);
  });

  test("at the 60 s cap, after a warning, and needs a new press", async () => {
    await client.supplySpeech(49_400);
    expect(services.haptics.patternNames).toEqual(["start"]);
    await client.supplySpeech(200);
    expect(services.haptics.patternNames).toEqual(["start", "warning"]);

    await client.supplySpeech(9900);
    expect(server.speakerId).toBeNull();
    expect(client.getToastText()).toMatch(/60-second limit/);
    expectSentSpeech(59_750);
    await advanceTime(5000);
    expectIdle();

    await releaseButton();
    await pressButton();
    expect(client.isMicrophoneOpen()).toBe(true);
  });

  test.each([
    ["the server revokes the floor", () => server.releaseFloor(TransmissionEndReason.IDLE_TIMEOUT)],
    ["the socket closes", () => server.closeSockets()],
    ["a call takes the microphone", () => services.audio.captures[0].onError(new Error())],
  ])("with a notice when %s", async (_, interruptTransmission) => {
    interruptTransmission();
    await advanceTime();
    expect(client.getToastText()).toMatch(/^You were cut off/);
    expect(services.haptics.patternNames).toEqual(["start", "error"]);
    expectIdle();
  });

  test("and no longer shows this user as the speaker while offline", async () => {
    server.mode = "refusing";
    server.closeSockets();
    await advanceTime();
    expect(client.select(selectSpeakerId)).toBeNull();
  });

  test("with a notice within 8 s when packets are dropped silently", async () => {
    server.mode = "silent";
    await client.supplySpeech(8000);
    expect(client.getToastText()).toMatch(/^You were cut off/);
    expectIdle();
  });

  test.each([
    ["the app moves to the background", () => services.appState.setActive(false)],
    ["the user leaves the trip", () => client.dispatch(leaveRequested({ tripId: TRIP.id }))],
    ["the store is disposed", () => client.store.dispose()],
  ])("when %s", async (_, endTransmission) => {
    await endTransmission();
    await advanceTime(500);
    expectIdle();
    expect(server.speakerId).toBeNull();
    expect(client.isDucking()).toBe(false);
  });
});

test("no sequence of events leaves the microphone open or the floor held", async () => {
  const steps = [
    pressButton,
    () => client.dispatch(talkReleased()),
    () => client.supplySpeech(100),
    () => advanceTime(700),
    () => server.speakerId ?? server.grantFloor("ria"),
    () => server.speakerId && server.releaseFloor(TransmissionEndReason.IDLE_TIMEOUT),
    () => services.audio.captures.at(-1)?.onError(new Error()),
  ];
  const stepIndexes = fc.array(fc.nat(steps.length - 1), { minLength: 15, maxLength: 30 });
  const property = fc.asyncProperty(
    fc.constantFrom(5, 400, 3500),
    stepIndexes,
    async (latencyMs, indexes) => {
      client.store.dispose();
      await launchClient();
      server.latencyMs = latencyMs;
      for (const index of indexes) {
        await steps[index]();
        expect(services.audio.captures.filter(({ isOpen }) => isOpen).length).toBeLessThan(2);
      }
      await releaseButton();
      expectIdle();
      await advanceTime(latencyMs);
      expect(server.speakerId).not.toBe("jo");
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 60 });
});
