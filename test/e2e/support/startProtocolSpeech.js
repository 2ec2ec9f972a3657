import { ClientEvent, ServerEvent } from "../../../common/protocol.js";
import { PACKET_DURATION_MS, PACKETS_PER_CHUNK } from "../../../common/voiceChunk.js";
import loadSpeechClips from "../../../dev/demo/clips/loadSpeechClips.js";

/** Transmits speech on a ProtocolSocket. Resolves to the function that ends the transmission. */
const startProtocolSpeech = async (socket) => {
  const chunks = (await loadSpeechClips()).flatMap((clip) => clip.chunks);
  socket.send(ClientEvent.PTT_START);
  await socket.waitForEvent(ServerEvent.PTT_SPEAKER, (event) => event.isFloorHolder);

  let sentChunkCount = 0;
  const intervalId = setInterval(() => {
    socket.webSocket.send(chunks[sentChunkCount % chunks.length]);
    sentChunkCount += 1;
  }, PACKET_DURATION_MS * PACKETS_PER_CHUNK);
  socket.closed.then(() => clearInterval(intervalId));

  return () => {
    clearInterval(intervalId);
    socket.send(ClientEvent.PTT_END);
  };
};

export default startProtocolSpeech;
