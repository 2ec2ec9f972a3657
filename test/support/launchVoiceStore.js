import { decodeVoiceChunk, VOICE_SAMPLE_RATE } from "@common/voiceChunk";
import ChunkEncoder from "@realtime/voice/ChunkEncoder";
import { CHUNK_DURATION_MS, concatenateSamples } from "@realtime/voice/pcm";
import createAppStore from "@redux/createAppStore";
import { sessionStarted } from "@redux/slices/sessionSlice";
import { selectLatestToast } from "@redux/slices/toastSlice";
import { tripEntered } from "@redux/slices/tripsSlice";
import createTestServices from "./createTestServices.js";
import FakeVoiceServer, { OWN_USER_ID, TRIP } from "./FakeVoiceServer.js";
import { createSine } from "./voiceSignals.js";

const MICROPHONE_BLOCK_MS = 50;
const openClients = [];

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  const clients = openClients.splice(0);
  clients.forEach(({ store }) => store.dispose());
  jest.useRealTimers();
  for (const { services } of clients) {
    expect(services.crashReporter.captureException.mock.calls).toEqual([]);
  }
});

export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

/** Launches a real store on fake timers, live in the trip of `server`. */
const launchVoiceStore = async ({ server = new FakeVoiceServer(), ...overrides } = {}) => {
  const services = createTestServices({ createSocket: server.createSocket, ...overrides });
  const codec = await createTestServices().opusCodec.load();
  const store = createAppStore(services);

  const client = {
    server,
    services,
    store,
    select: (selector) => selector(store.getState()),
    getToastText: () => client.select(selectLatestToast)?.text,
    async dispatch(action) {
      store.dispatch(action);
      await advanceTime();
    },
    isMicrophoneOpen: () => services.audio.captures.some(({ isOpen }) => isOpen),
    isDucking: () => services.audio.playbacks.some(({ isOpen }) => isOpen),

    /** Supplies a sine in real time, to the microphone for as long as it is open. */
    async supplySpeech(durationMs, sampleRate = VOICE_SAMPLE_RATE) {
      const block = createSine(MICROPHONE_BLOCK_MS, sampleRate);
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += MICROPHONE_BLOCK_MS) {
        await advanceTime(MICROPHONE_BLOCK_MS);
        services.audio.captures.find(({ isOpen }) => isOpen)?.onSamples(block, sampleRate);
      }
    },
    /** Returns and clears the audio that the server has received. */
    takeSentSamples: () =>
      concatenateSamples(
        server.receivedChunks
          .splice(0)
          .flatMap((bytes) => decodeVoiceChunk(bytes).packets.map(codec.decodePacket)),
      ),

    /** Returns `chunkCount` full chunks of a sine. */
    createChunks(chunkCount, frequencyHz) {
      const chunks = [];
      const samples = createSine(chunkCount * CHUNK_DURATION_MS, VOICE_SAMPLE_RATE, frequencyHz);
      new ChunkEncoder(codec, (chunk) => chunks.push(chunk)).writeSamples(
        samples,
        VOICE_SAMPLE_RATE,
      );
      return chunks;
    },
    /** Relays `chunks` in real time, each late by its entry in `delaysMs`. null is a lost chunk. */
    async relayChunks(chunks, delaysMs = []) {
      const startedAt = Date.now();
      for (const [index, chunk] of chunks.entries()) {
        const dueAt = startedAt + (index + 1) * CHUNK_DURATION_MS + (delaysMs[index] ?? 0);
        await advanceTime(Math.max(0, dueAt - Date.now()));
        if (chunk) server.relayChunk(chunk);
        await advanceTime();
      }
    },
    async relayTransmission(userId, chunks, delaysMs) {
      server.grantFloor(userId);
      await client.relayChunks(chunks, delaysMs);
      server.releaseFloor();
    },
  };

  openClients.push(client);
  await advanceTime();
  store.dispatch(sessionStarted({ token: "token", user: { id: OWN_USER_ID }, isSignedIn: false }));
  await client.dispatch(tripEntered(TRIP));
  return client;
};

export default launchVoiceStore;
