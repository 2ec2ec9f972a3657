import fc from "fast-check";
import { decodeVoiceChunk, encodeVoiceChunk } from "@common/voiceChunk";
import { deadlineCheckRequested } from "@redux/lifecycleActions";
import { selectMember } from "@redux/selectors/memberSelectors";
import { selectCanReplay } from "@redux/selectors/voiceSelectors";
import { locationPauseChanged } from "@redux/slices/locationSlice";
import { settingsChanged } from "@redux/slices/settingsSlice";
import { leaveRequested } from "@redux/slices/tripsSlice";
import {
  replayToggled,
  selectIsReplaying,
  selectSpeakerId,
  talkPressed,
} from "@redux/slices/voiceSlice";
import FakeVoiceServer, { TRIP } from "../../test/support/FakeVoiceServer";
import launchVoiceStore, { advanceTime } from "../../test/support/launchVoiceStore";
import { measureSine, SPEECH_PITCH_HZ } from "../../test/support/voiceSignals";
import { CHUNK_DURATION_MS, concatenateSamples } from "./voice/pcm";
import { JITTER_BUFFER_MS } from "./VoiceReceiver";

let client;
let server;

beforeEach(async () => {
  client = await launchVoiceStore();
  ({ server } = client);
});

/** Returns the segments that are not silent and that no `close` cut short. */
const getAudibleSegments = (playbacks = client.services.audio.playbacks) =>
  playbacks.flatMap(({ segments, closedAt = Infinity }) =>
    segments.filter(({ samples, endedAt }) => endedAt <= closedAt && samples.some(Boolean)),
  );
const measureSegments = (segments = getAudibleSegments()) =>
  measureSine(concatenateSamples(segments.map(({ samples }) => samples)));
const countGaps = (segments = getAudibleSegments()) =>
  segments.slice(1).filter(({ startedAt }, index) => startedAt !== segments[index].endedAt).length;
/** How long the newest chunk's last sample waits, beyond the chunk's own duration. */
const getBufferDelayMs = () => getAudibleSegments().at(-1).endedAt - Date.now() - CHUNK_DURATION_MS;

const expectPlayedSpeech = (durationMs, segments) =>
  expect(measureSegments(segments)).toEqual({ durationMs, frequencyHz: SPEECH_PITCH_HZ });

describe("playback", () => {
  test("starts one jitter buffer after the first chunk, and plays a short last chunk", async () => {
    const [firstChunk, secondChunk, thirdChunk] = client.createChunks(3);
    server.grantFloor("ria");
    await client.relayChunks([firstChunk, secondChunk]);
    expect(getBufferDelayMs()).toBe(JITTER_BUFFER_MS);
    await advanceTime(160);
    server.relayChunk(encodeVoiceChunk(2, decodeVoiceChunk(thirdChunk).packets.slice(0, 8)));
    server.releaseFloor();
    await advanceTime(1000);

    expectPlayedSpeech(760);
    expect(countGaps()).toBe(0);
    expect(client.isDucking()).toBe(false);
  });

  test("has no gap with up to 100 ms of jitter", async () => {
    const chunks = client.createChunks(8);
    const delays = fc.array(fc.constantFrom(0, 30, 70, 100), { minLength: 8, maxLength: 8 });
    const property = fc.asyncProperty(delays, async (delaysMs) => {
      await client.relayTransmission("ria", chunks, delaysMs);
      await advanceTime(1000);
      const segments = getAudibleSegments(client.services.audio.playbacks.splice(0));
      expect(segments).toHaveLength(8);
      expect(countGaps(segments)).toBe(0);
    });
    await fc.assert(property, { seed: 5, numRuns: 30 });
  });

  test("catches up after a 1.2 s stall without dropping a chunk or changing the pitch", async () => {
    await client.relayTransmission("ria", client.createChunks(25), [0, 0, 1200]);
    expect(getAudibleSegments()).toHaveLength(25);
    expect(countGaps()).toBe(1);
    expect(measureSegments().frequencyHz).toBe(SPEECH_PITCH_HZ);
    expect(getBufferDelayMs()).toBeLessThanOrEqual(JITTER_BUFFER_MS + 20);
  });

  test("skips ahead after a 9 s stall, and replays all of it", async () => {
    await client.relayTransmission("ria", client.createChunks(32), [0, 9000]);
    expect(getBufferDelayMs()).toBeLessThan(3000);
    await advanceTime(4000);
    await client.dispatch(replayToggled());
    await advanceTime(10_000);
    expectPlayedSpeech(9600, getAudibleSegments(client.services.audio.playbacks.slice(-1)));
  });

  test.each([
    ["missing", null],
    ["malformed", Uint8Array.of(1, 0, 2, 9, 9)],
    ["undecodable", encodeVoiceChunk(2, Array(15).fill(Uint8Array.of(255)))],
  ])("continues at the same delay after a %s chunk", async (_, badChunk) => {
    await client.relayTransmission("ria", client.createChunks(5).with(2, badChunk));
    expectPlayedSpeech(1200);
    expect(getBufferDelayMs()).toBe(JITTER_BUFFER_MS);
  });

  test("replaces only the packet on which the decoder throws", async () => {
    const codec = await client.services.opusCodec.load();
    const decodePacket = jest.fn(codec.decodePacket).mockImplementationOnce(() => {
      throw new Error("opus_decode failed");
    });
    client.services.opusCodec.load = async () => ({ ...codec, decodePacket });
    await client.relayTransmission("ria", client.createChunks(2));
    expectPlayedSpeech(580);
  });

  test("keeps the chunks that arrive while the codec loads", async () => {
    const codec = await client.services.opusCodec.load();
    const codecPromise = new Promise((resolve) => setTimeout(resolve, 400, codec));
    client.services.opusCodec.load = () => codecPromise;
    await client.relayTransmission("ria", client.createChunks(1));
    await advanceTime(2000);
    expectPlayedSpeech(300);
    expect(client.isDucking()).toBe(false);
    expect(client.select(selectCanReplay)).toBe(true);
  });

  test("gives a member who connects mid-transmission the rest", async () => {
    server = new FakeVoiceServer();
    server.grantFloor("ria");
    client = await launchVoiceStore({ server });
    await client.relayChunks(client.createChunks(5).slice(3));
    expect(client.select(selectSpeakerId)).toBe("ria");
    expectPlayedSpeech(600);
  });

  test("plays back-to-back speakers in order without overlap", async () => {
    await client.relayTransmission("ria", client.createChunks(3, 200), [0, 600]);
    await client.relayTransmission("tom", client.createChunks(2, 400));
    await advanceTime(3000);
    const segments = getAudibleSegments();
    const frequenciesHz = segments.map(({ samples }) => measureSine(samples).frequencyHz);
    expect(frequenciesHz).toEqual([200, 200, 200, 400, 400]);
    segments.slice(1).forEach(({ startedAt }, index) => {
      expect(startedAt).toBeGreaterThanOrEqual(segments[index].endedAt);
    });
  });

  test("plays the incoming tone before the first chunk without cutting or delaying it", async () => {
    await client.dispatch(settingsChanged({ incomingTone: true }));
    await client.relayTransmission("ria", client.createChunks(2));
    const [toneSegment, ...speechSegments] = getAudibleSegments();
    expect(measureSine(toneSegment.samples).frequencyHz).toBeGreaterThan(600);
    expectPlayedSpeech(600, speechSegments);
    expect(getBufferDelayMs()).toBe(JITTER_BUFFER_MS);
  });
});

describe("the end of a transmission", () => {
  test("sets lastSpokeAt", async () => {
    await client.relayTransmission("ria", client.createChunks(1));
    expect(selectMember(client.store.getState(), TRIP.id, "ria").lastSpokeAt).toBe(Date.now());
  });

  test("is assumed within 4 s if its event never arrives, until another chunk does", async () => {
    server.grantFloor("ria");
    await client.relayChunks(client.createChunks(2));
    expect(client.isDucking()).toBe(true);
    await advanceTime(4000);
    expect(client.isDucking()).toBe(false);
    expect(client.select(selectSpeakerId)).toBeNull();

    await client.relayChunks(client.createChunks(1));
    expect(client.select(selectSpeakerId)).toBe("ria");
    expectPlayedSpeech(900);
  });

  test("stops ducking on a location event if timers are stalled", async () => {
    await client.relayTransmission("ria", client.createChunks(1));
    jest.setSystemTime(Date.now() + 1000);
    client.store.dispatch(deadlineCheckRequested());
    expect(client.isDucking()).toBe(false);
  });
});

describe("replay", () => {
  beforeEach(async () => {
    await client.relayTransmission("tom", client.createChunks(2, 400));
    await client.relayTransmission("ria", client.createChunks(10));
    await advanceTime(1000);
    client.services.audio.playbacks.length = 0;
    await client.dispatch(replayToggled());
  });

  test("plays the last transmission whole", async () => {
    await advanceTime(2900);
    expect(client.select(selectIsReplaying)).toBe(true);
    await advanceTime(500);
    expectPlayedSpeech(3000);
    expect(countGaps()).toBe(0);
    expect(client.select(selectIsReplaying)).toBe(false);
    expect(client.isDucking()).toBe(false);
  });

  test.each([
    ["a second tap", () => client.dispatch(replayToggled())],
    ["a press of the talk button", () => client.dispatch(talkPressed())],
    ["a live speaker", () => server.grantFloor("tom")],
  ])("is stopped by %s", async (_, stopReplay) => {
    await stopReplay();
    expect(client.services.audio.playbacks[0].isOpen).toBe(false);
    expect(client.select(selectIsReplaying)).toBe(false);
  });

  test("is discarded on leaving the trip", async () => {
    await client.dispatch(leaveRequested({ tripId: TRIP.id }));
    expect(client.isDucking()).toBe(false);
    expect(client.select(selectCanReplay)).toBe(false);
  });
});

test("audio is in standby only while a trip is live without location updates", async () => {
  const { audio } = client.services;
  expect(audio.isStandby).toBe(false);
  await client.dispatch(locationPauseChanged({ tripId: TRIP.id, isPaused: true }));
  expect(audio.isStandby).toBe(true);
  await client.dispatch(leaveRequested({ tripId: TRIP.id }));
  expect(audio.isStandby).toBe(false);
});
