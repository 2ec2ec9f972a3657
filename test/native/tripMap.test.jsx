import { act, fireEvent, render, screen, within } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import Config from "react-native-config";
import { encodeFix } from "@common/fix";
import { ServerEvent } from "@common/protocol";
import CrewRow from "@components/crew/CrewRow";
import MemberSummary from "@components/crew/MemberSummary";
import AppProviders from "@components/layout/AppProviders";
import MapMarker, { GLIDE_DURATION_MS } from "@components/map/MapMarker";
import PinPicker from "@components/map/PinPicker";
import TripMap from "@components/map/TripMap";
import GoogleMapView from "../../src/platform/GoogleMapView";
import FakeSocketServer from "../support/FakeSocketServer";
import { TRIP } from "../support/FakeVoiceServer";
import launchVoiceStore, { advanceTime } from "../support/launchVoiceStore";
import { nativeCommands } from "../support/reactNativeMapsMock";

jest.mock("react-native-config", () => ({}));
jest.mock("react-native-maps", () => require("../support/reactNativeMapsMock"));
// These two mocks count the renders of the real components.
jest.mock("../../src/components/map/MapMarker", () => {
  const actual = jest.requireActual("../../src/components/map/MapMarker");
  return { __esModule: true, ...actual, default: jest.fn(actual.default) };
});
jest.mock("../../src/components/crew/MemberSummary", () =>
  jest.fn(jest.requireActual("../../src/components/crew/MemberSummary").default),
);

const INSETS = { top: 120, bottom: 170, attribution: 10 };
const DESTINATION = { name: "Mill Valley", lat: 37.906, lon: -122.545 };
const POSITIONS = [
  { lat: 37.78, lon: -122.42 },
  { lat: 37.8, lon: -122.5 },
  { lat: 37.87, lon: -122.44 },
];
const MEMBERS = ["Jo", "Ria", "Tom"].map((displayName, memberIndex) => ({
  userId: displayName.toLowerCase(),
  memberIndex,
  displayName,
  color: "#0F766E",
  state: "active",
  status: "on_the_way",
  locationEnabled: true,
  lastSpokeAt: null,
}));
const RIA_INDEX = 1;
const HIDDEN = { includeHiddenElements: true };

let server;
const onSelectMember = jest.fn();

const createFix = (position, memberIndex) =>
  encodeFix(memberIndex, {
    accuracyM: 5,
    speedMps: null,
    headingDeg: null,
    at: Date.now(),
    ...position,
  });
const emitEvent = (type, fields) => act(async () => server.broadcastEvent({ type, ...fields }));
const emitFix = (memberIndex, position) =>
  emitEvent(ServerEvent.LOCATION_UPDATE, { fixes: [createFix(position, memberIndex)] });
const getMarker = (name) => screen.getByRole("button", { name: new RegExp(`^${name}, `) });
const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole("button", { name })));
const getLastCamera = () => nativeCommands.animateCamera.mock.lastCall[0];

const renderMap = async (
  children = <TripMap tripId={TRIP.id} insets={INSETS} onSelectMember={onSelectMember} />,
) => {
  server = new FakeSocketServer({
    getSnapshot: () => ({
      trip: { ...TRIP, destination: DESTINATION },
      members: MEMBERS,
      fixes: POSITIONS.map(createFix),
    }),
  });
  const { services, store } = await launchVoiceStore({ server, MapView: GoogleMapView });
  render(
    <AppProviders services={services} store={store}>
      {children}
    </AppProviders>,
  );
  await act(() => advanceTime());
  const layout = { width: 390, height: 780 };
  fireEvent(screen.getByTestId("map-container"), "layout", { nativeEvent: { layout } });
  await act(() => advanceTime());
};

beforeEach(() => jest.clearAllMocks());

describe.each([
  ["with an API key", "test-key"],
  ["without an API key", ""],
])("%s", (_, apiKey) => {
  beforeEach(() => {
    Config.GOOGLE_MAPS_API_KEY = apiKey;
    return renderMap();
  });

  test("shows the destination and selectable members, and mounts Google's map only with a key", () => {
    expect(screen.queryByTestId("native-map")?.props.provider).toBe(apiKey ? "google" : undefined);
    expect(screen.queryAllByText("Street map unavailable")).toHaveLength(apiKey ? 0 : 1);
    expect(screen.getByLabelText("Destination: Mill Valley")).toBeOnTheScreen();
    expect(getMarker("You")).toHaveAccessibleName("You, On the way");
    expect(within(getMarker("Ria")).getByText("RI", HIDDEN)).toBeOnTheScreen();
    fireEvent.press(getMarker("Ria"));
    expect(onSelectMember.mock.calls).toEqual([["ria"]]);
  });

  test("shows the age of a fix from three intervals on, in place of its heading", async () => {
    const queryArrow = () => within(getMarker("Ria")).queryByTestId("heading-arrow", HIDDEN);
    await emitFix(RIA_INDEX, { ...POSITIONS[RIA_INDEX], headingDeg: 92 });
    await act(() => advanceTime(14_000));
    expect(getMarker("Ria")).toHaveAccessibleName("Ria, On the way");
    expect(queryArrow()).toHaveStyle({ transform: [{ rotate: "90deg" }] });
    await act(() => advanceTime(1000));
    expect(getMarker("Ria")).toHaveAccessibleName("Ria, On the way, 15 s ago");
    expect(queryArrow()).toBeNull();
  });
});

describe("on Google's map", () => {
  beforeEach(() => {
    Config.GOOGLE_MAPS_API_KEY = "test-key";
  });

  test("a fix renders only its own marker and row, and the marker glides without a render", async () => {
    await renderMap(
      <>
        <TripMap tripId={TRIP.id} insets={INSETS} onSelectMember={onSelectMember} />
        {MEMBERS.map(({ userId }) => (
          <CrewRow key={userId} tripId={TRIP.id} userId={userId} onSelectMember={onSelectMember} />
        ))}
      </>,
    );
    jest.clearAllMocks();
    await emitFix(RIA_INDEX, { lat: 37.81, lon: -122.51 });
    await act(() => advanceTime(2000));

    expect(MapMarker.mock.calls.map(([{ label }]) => label)).toEqual(["Ria, On the way"]);
    expect(MemberSummary.mock.calls.map(([{ member }]) => member.userId)).toEqual(["ria"]);
    const latitudes = nativeCommands.setCoordinates.mock.calls.map(([, { latitude }]) => latitude);
    expect(new Set(latitudes).size).toBeGreaterThan(10);
    expect(latitudes).toEqual(latitudes.toSorted((first, second) => first - second));
    expect(latitudes.at(-1)).toBe(37.81);
  });

  test("a move of less than a point is not animated", async () => {
    await renderMap();
    await emitFix(RIA_INDEX, { lat: 37.8001, lon: -122.5 });
    await act(() => advanceTime(GLIDE_DURATION_MS));
    expect(nativeCommands.setCoordinates.mock.calls).toEqual([
      ["Ria, On the way", { latitude: 37.8001, longitude: -122.5 }],
    ]);
  });

  test("with reduced motion, a marker and the camera move in one step", async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
    await renderMap();
    await emitFix(RIA_INDEX, { lat: 37.81, lon: -122.51 });
    await act(() => advanceTime(GLIDE_DURATION_MS));
    expect(nativeCommands.setCoordinates.mock.calls).toEqual([
      ["Ria, On the way", { latitude: 37.81, longitude: -122.51 }],
    ]);
    expect(nativeCommands.setCamera).toHaveBeenCalled();
    expect(nativeCommands.animateCamera).not.toHaveBeenCalled();
  });

  test("a marker's bitmap is redrawn for a new status, and tracked only while it pulses", async () => {
    await renderMap();
    const layoutEvent = { nativeEvent: { layout: { height: 80 } } };
    fireEvent(within(getMarker("Ria")).getByText("RI", HIDDEN), "layout", layoutEvent);
    expect(getMarker("Ria").props).toMatchObject({
      tracksViewChanges: false,
      anchor: { x: 0.5, y: 0.4 },
    });

    nativeCommands.redraw.mockClear();
    await emitFix(RIA_INDEX, { lat: 37.801, lon: -122.5 });
    await emitEvent(ServerEvent.MEMBER_UPDATED, {
      member: { ...MEMBERS[RIA_INDEX], status: "idle" },
    });
    expect(nativeCommands.redraw.mock.calls).toEqual([["Ria, Idle"]]);

    await emitEvent(ServerEvent.PTT_SPEAKER, { speaker: { userId: "ria", transmissionId: "1" } });
    expect(within(getMarker("Ria")).getByTestId("speaker-pulse", HIDDEN)).toBeOnTheScreen();
    expect(getMarker("Ria").props.tracksViewChanges).toBe(true);
  });

  test("the camera fits the crew until a gesture, and the buttons resume tracking", async () => {
    await renderMap();
    const initialZoom = getLastCamera().zoom;
    await emitFix(RIA_INDEX, { lat: 37.3, lon: -121.9 });
    const widerZoom = getLastCamera().zoom;
    expect(widerZoom).toBeLessThan(initialZoom);

    fireEvent(screen.getByTestId("native-map"), "regionChangeStart", {}, { isGesture: true });
    await emitFix(RIA_INDEX, { lat: 34, lon: -118.2 });
    expect(getLastCamera().zoom).toBe(widerZoom);
    await pressButton("Show everyone");
    expect(getLastCamera().zoom).toBeLessThan(widerZoom);

    await pressButton("Follow me");
    await emitFix(0, { lat: 37.5, lon: -122.3 });
    expect(getLastCamera()).toMatchObject({
      zoom: 16,
      center: { latitude: expect.closeTo(37.5), longitude: expect.closeTo(-122.3) },
    });
  });

  test("a recreated native map receives the current camera and marker positions", async () => {
    await renderMap();
    await emitFix(RIA_INDEX, { lat: 37.7, lon: -122.3 });
    await act(() => advanceTime(2 * GLIDE_DURATION_MS));
    const expectedCamera = getLastCamera();
    const nativeMap = screen.getByTestId("native-map");
    expect(expectedCamera).not.toEqual(nativeMap.props.initialCamera);

    fireEvent(nativeMap, "mapReady");
    expect(nativeCommands.setCamera).toHaveBeenLastCalledWith(expectedCamera);
    expect(getMarker("Ria").props.coordinate).toEqual({ latitude: 37.7, longitude: -122.3 });
  });

  test("the pin picker confirms the tapped position", async () => {
    const onConfirm = jest.fn();
    await renderMap(
      <PinPicker destination={DESTINATION} onConfirm={onConfirm} onClose={jest.fn()} />,
    );
    const coordinate = { latitude: 37.9012345, longitude: -122.54 };
    fireEvent.press(screen.getByTestId("native-map"), { nativeEvent: { coordinate } });
    await pressButton("Use this spot");
    expect(nativeCommands.setCamera.mock.lastCall[0].center).toEqual(coordinate);
    expect(onConfirm.mock.calls).toEqual([[{ name: "Mill Valley", lat: 37.90123, lon: -122.54 }]]);
  });
});
