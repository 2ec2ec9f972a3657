import { trigger } from "react-native-haptic-feedback";
import haptics from "./haptics";

jest.mock("react-native-haptic-feedback", () => ({ trigger: jest.fn() }));

test.each([
  ["start", "impactHeavy"],
  ["warning", "notificationWarning"],
  ["error", "notificationError"],
])("plays the pattern %s as %s, on a silent phone too", (patternName, feedbackType) => {
  haptics.vibrate(patternName);
  expect(trigger).toHaveBeenLastCalledWith(
    feedbackType,
    expect.objectContaining({ ignoreAndroidSystemSettings: true }),
  );
});
