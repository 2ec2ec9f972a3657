import { activateKeepAwake, deactivateKeepAwake } from "@sayem314/react-native-keep-awake";
import wakeLock from "./wakeLock";

jest.mock("@sayem314/react-native-keep-awake", () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test("keeps the screen on until the last holder releases", () => {
  const releaseFirst = wakeLock.acquire();
  const releaseSecond = wakeLock.acquire();
  expect(activateKeepAwake).toHaveBeenCalled();
  releaseFirst();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  releaseSecond();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
