import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import AppProviders from "@components/layout/AppProviders";
import { selectSettings, settingsChanged } from "@redux/slices/settingsSlice";
import { TRIP } from "../../../test/support/FakeVoiceServer";
import launchVoiceStore, { advanceTime } from "../../../test/support/launchVoiceStore";
import GloveMode from "./GloveMode";
import TalkBar from "./TalkBar";
import TalkControls from "./TalkControls";

let client;

const renderControl = async (Control) => {
  client = await launchVoiceStore();
  const wrapper = ({ children }) => (
    <AppProviders services={client.services} store={client.store}>
      {children}
    </AppProviders>
  );
  render(<Control tripId={TRIP.id} />, { wrapper });
  await act(() => advanceTime());
};

const getTalkButton = () => screen.getByTestId("talk-button");
const emitEvent = async (element, eventName, durationMs = 0) => {
  fireEvent(element, eventName);
  await act(() => advanceTime(durationMs));
};
const startTalking = async (eventName = "responderGrant") => {
  await emitEvent(getTalkButton(), eventName);
  await act(() => client.supplySpeech(100));
  expect(client.server.speakerId).toBe("jo");
};
const expectReleased = async () => {
  await act(() => advanceTime(200));
  expect(client.isMicrophoneOpen()).toBe(false);
  expect(client.server.speakerId).toBeNull();
};

afterEach(() => jest.restoreAllMocks());

describe.each([
  ["TalkControls", TalkControls],
  ["TalkBar", TalkBar],
  ["GloveMode", GloveMode],
])("%s", (_, Control) => {
  beforeEach(() => renderControl(Control));

  test("shows starting, the elapsed time and the warning before the cap", async () => {
    expect(getTalkButton()).toHaveAccessibleName("Hold to talk");
    await emitEvent(getTalkButton(), "responderGrant");
    expect(getTalkButton()).toHaveAccessibleName("Starting…");
    await act(() => client.supplySpeech(100));
    await act(() => advanceTime(7000));
    expect(getTalkButton()).toHaveTextContent(/0:07/);
    await act(() => advanceTime(45_000));
    expect(screen.getByText(/8 s left/)).toBeOnTheScreen();
    fireEvent(getTalkButton(), "responderRelease");
    await expectReleased();
  });

  test("releases the floor when the touch is cancelled, and refuses to hand the touch over", async () => {
    await startTalking();
    expect(getTalkButton().props.onResponderTerminationRequest()).toBe(false);
    fireEvent(getTalkButton(), "responderTerminate");
    await expectReleased();
  });

  test("releases the floor when it unmounts while held", async () => {
    await startTalking();
    screen.rerender(null);
    await expectReleased();
  });

  test("names the speaker, and then offers a replay", async () => {
    await act(async () => client.server.grantFloor("ria"));
    expect(screen.getByText("Ria is speaking")).toBeOnTheScreen();
    await act(() => client.relayChunks(client.createChunks(1)));
    await act(async () => client.server.releaseFloor());
    await emitEvent(screen.getByRole("button", { name: "Replay what Ria said" }), "press");
    expect(screen.getByRole("button", { name: "Stop replay" })).toBeEnabled();
  });

  test("is disabled with No connection while offline", async () => {
    client.server.mode = "refusing";
    await act(async () => client.server.closeSockets());
    await act(() => advanceTime(2000));
    expect(screen.getByRole("button", { name: "No connection" })).toBeDisabled();
  });

  test("explains a denied microphone and links to Settings", async () => {
    await act(async () => client.services.permissions.setStatus("microphone", "denied"));
    expect(getTalkButton()).toHaveAccessibleName("Microphone off");
    await emitEvent(getTalkButton(), "responderGrant");
    await emitEvent(getTalkButton(), "responderRelease", 500);
    expect(screen.getByText(/so that your crew can hear you/)).toBeOnTheScreen();
    await emitEvent(screen.getByRole("button", { name: "Open Settings" }), "press", 1000);
    expect(client.services.permissions.openSettings).toHaveBeenCalledTimes(1);
    expect(client.server.getFloorEventTypes()).toEqual([]);
  });

  test("asks for a tap while audio is suspended", async () => {
    act(() => void client.services.audio.onSuspendedChange(true));
    await emitEvent(screen.getByRole("button", { name: "Tap to hear your crew" }), "press");
    expect(screen.queryByText("Tap to hear your crew")).toBeNull();
  });
});

test.each([
  ["ios", "accessibilityTap"],
  ["android", "accessibilityAction"],
])("a screen reader on %s starts and stops a transmission", async (platformName, eventName) => {
  jest
    .spyOn(Platform, "select")
    .mockImplementation((values) => values[platformName] ?? values.default);
  await renderControl(TalkBar);
  await startTalking(eventName);
  fireEvent(getTalkButton(), eventName);
  await expectReleased();
});

describe("Glove mode", () => {
  const getExitBar = () => screen.getByRole("button", { name: /^Hold to exit/ });
  const isGloveMode = () => client.select(selectSettings).gloveMode;

  beforeEach(async () => {
    await renderControl(GloveMode);
    await act(() => client.dispatch(settingsChanged({ gloveMode: true })));
  });

  test("exits after a hold of 1.5 s but not of 1.4 s, and never transmits", async () => {
    await emitEvent(getExitBar(), "responderGrant", 1400);
    await emitEvent(getExitBar(), "responderRelease", 1000);
    await emitEvent(getExitBar(), "responderGrant", 1480);
    expect(isGloveMode()).toBe(true);
    await act(() => advanceTime(40));
    expect(isGloveMode()).toBe(false);
    expect(client.services.audio.captures).toEqual([]);
  });

  test("refuses a press with a buzz, and leaves the speaker's banner uncovered", async () => {
    await act(async () => client.server.grantFloor("ria"));
    await emitEvent(screen.getByRole("button", { name: "Wait to talk" }), "responderGrant");
    expect(client.services.haptics.patternNames).toEqual(["error"]);
    expect(client.getToastText()).toBeUndefined();
  });

  test("exits at once on a screen reader's activation", async () => {
    await emitEvent(getExitBar(), "accessibilityTap");
    expect(isGloveMode()).toBe(false);
  });

  test("keeps the screen awake while it is mounted", () => {
    expect(client.services.wakeLock.holderCount).toBe(1);
    screen.rerender(null);
    expect(client.services.wakeLock.holderCount).toBe(0);
  });
});
