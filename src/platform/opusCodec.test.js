import { TurboModuleRegistry } from "react-native";
import opusCodec from "./opusCodec";

test("passes the protocol's format and only the viewed bytes to the native module", async () => {
  const nativeModule = {
    resetEncoder: jest.fn(),
    resetDecoder: jest.fn(),
    encodeFrame: (buffer) => Uint8Array.from(new Float32Array(buffer)).buffer,
    decodePacket: (buffer) => Float32Array.from(new Uint8Array(buffer)).buffer,
  };
  const getEnforcing = jest
    .spyOn(TurboModuleRegistry, "getEnforcing")
    .mockReturnValue(nativeModule);
  const codec = await opusCodec.load();
  codec.resetEncoder();
  codec.resetDecoder();

  expect(getEnforcing).toHaveBeenCalledWith("OpusCodec");
  expect(nativeModule.resetEncoder).toHaveBeenCalledWith(16_000, 24_000);
  expect(nativeModule.resetDecoder).toHaveBeenCalledWith(16_000);
  expect(codec.encodeFrame(Float32Array.of(1, 2, 3, 4).subarray(1, 3))).toEqual(
    Uint8Array.of(2, 3),
  );
  expect(codec.decodePacket(Uint8Array.of(1, 2, 3, 4).subarray(2))).toEqual(Float32Array.of(3, 4));
});
