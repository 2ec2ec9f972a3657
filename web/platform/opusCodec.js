import wasmUrl from "@evan/opus/wasm/opus.wasm?url&no-inline";
import createWasmCodec from "./voice/createWasmCodec.mjs";

let codecPromise = null;

const downloadCodec = async () => {
  const response = await fetch(wasmUrl);
  if (!response.ok) throw new Error(`GET ${wasmUrl} returned status ${response.status}`);
  return createWasmCodec(await response.arrayBuffer());
};

/** The `opusCodec` service, on WebAssembly. src/platform/opusCodec.js documents the interface. */
const opusCodec = {
  load() {
    codecPromise ??= downloadCodec().catch((error) => {
      codecPromise = null;
      throw error;
    });
    return codecPromise;
  },
};

export default opusCodec;
