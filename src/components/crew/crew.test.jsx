import { act, fireEvent, render, screen, within } from "@testing-library/react-native";
import { Profiler } from "react";
import { encodeFix } from "@common/fix";
import AppProviders from "@components/layout/AppProviders";
import { STALL_TIMEOUT_MS } from "@realtime/LocationReporter";
import { selectSortedCrewIds } from "@redux/selectors/crewSelectors";
import { locationPauseChanged } from "@redux/slices/locationSlice";
import { formatDistance, formatSpeed } from "@utils/formatMeasurement";
import { TRIP } from "../../../test/support/FakeVoiceServer";
import launchVoiceStore, { advanceTime } from "../../../test/support/launchVoiceStore";
import moveNorth from "../../../test/support/moveNorth";
import CrewList from "./CrewList";
import CrewRow from "./CrewRow";
import LocationNotice from "./LocationNotice";
import MemberDetails from "./MemberDetails";

const NAMES = ["Jo", "Ria", "Tom", "émile", "Car 10", "Car 2"];
const OWN_POSITION = { lat: 37.8, lon: -122.4 };

let client;

const broadcastEvent = (event) => act(async () => client.server.broadcastEvent(event));

const broadcastMember = (displayName, fields) =>
  broadcastEvent({
    type: "member.updated",
    member: {
      userId: displayName.toLowerCase(),
      memberIndex: NAMES.indexOf(displayName),
      displayName,
      state: "active",
      status: "on_the_way",
      locationEnabled: true,
      lastSpokeAt: null,
      ...fields,
    },
  });

const broadcastFix = (name, distanceM) => {
  const fix = { ...moveNorth(OWN_POSITION, distanceM), accuracyM: 5, speedMps: 17, at: Date.now() };
  return broadcastEvent({ type: "loc.update", fixes: [encodeFix(NAMES.indexOf(name), fix)] });
};

const renderInTrip = async (element, services) => {
  client = await launchVoiceStore(services);
  client.services.geolocation.emitPosition(OWN_POSITION);
  for (const name of NAMES) await broadcastMember(name);
  render(
    <AppProviders services={client.services} store={client.store}>
      {element}
    </AppProviders>,
  );
  await act(() => advanceTime());
};

describe("CrewList", () => {
  const namePattern = new RegExp(`^(${NAMES.join("|")})( \\(you\\))?$`);
  const listNames = (rows) => rows.map((row) => within(row).getByText(namePattern).props.children);
  // FlashList recycles its cells, so their order in the tree is not their order on the screen.
  const listUserIds = () => client.select((state) => selectSortedCrewIds(state, TRIP.id));
  const listHighlightedNames = () =>
    listNames(
      screen
        .getAllByTestId("crew-row")
        .filter((row) => within(row).queryByTestId("speaker-highlight")),
    );

  test("has the highlighted speaker first, then recent speakers, then the others by name", async () => {
    await renderInTrip(<CrewList tripId={TRIP.id} />);
    expect(listUserIds()).toEqual(["car 2", "car 10", "émile", "jo", "ria", "tom"]);

    for (const userId of ["ria", "tom"]) {
      await act(async () => {
        client.server.grantFloor(userId);
        await advanceTime(100);
        client.server.releaseFloor();
      });
    }
    expect(listHighlightedNames()).toEqual([]);

    await act(async () => client.server.grantFloor("émile"));
    expect(listUserIds()).toEqual(["émile", "tom", "ria", "car 2", "car 10", "jo"]);
    expect(listHighlightedNames()).toEqual(["émile"]);
  });
});

describe("CrewRow", () => {
  test("a fix re-renders only its member's row", async () => {
    const onRender = jest.fn();
    await renderInTrip(
      ["jo", "ria", "tom"].map((userId) => (
        <Profiler key={userId} id={userId} onRender={onRender}>
          <CrewRow tripId={TRIP.id} userId={userId} />
        </Profiler>
      )),
    );
    await broadcastFix("Tom", 2000);
    onRender.mockClear();
    await broadcastFix("Ria", 5000);
    expect(onRender.mock.calls.map(([userId]) => userId)).toEqual(["ria"]);
  });

  test("shows no distance from an old fix of the member or of the user", async () => {
    await renderInTrip(<CrewRow tripId={TRIP.id} userId="ria" />);
    expect(screen.getByText("Finding location…")).toBeOnTheScreen();
    await broadcastFix("Ria", 5000);
    expect(screen.getByText(`${formatDistance(5000)} away`)).toBeOnTheScreen();

    await act(() => advanceTime(15_000));
    expect(screen.getByText("Last seen 15 s ago")).toBeOnTheScreen();

    await act(() => advanceTime(STALL_TIMEOUT_MS));
    await broadcastFix("Ria", 0);
    expect(screen.getByText("Sharing location")).toBeOnTheScreen();
    await act(async () => client.services.geolocation.emitPosition(OWN_POSITION));
    expect(screen.getByText("Next to you")).toBeOnTheScreen();
  });
});

describe("MemberDetails", () => {
  const renderDetails = async (appNames) => {
    const onClose = jest.fn();
    const routeApps = { listAppNames: async () => appNames, openRoute: jest.fn() };
    await renderInTrip(<MemberDetails tripId={TRIP.id} userId="ria" onClose={onClose} />, {
      routeApps,
    });
    await broadcastFix("Ria", 0);
    return { onClose, openRoute: routeApps.openRoute };
  };

  test("offers a member only the installed route apps, and reports one that fails to open", async () => {
    const { openRoute } = await renderDetails(["Waze"]);
    openRoute.mockRejectedValue(new Error("No activity handles the URL"));
    const button = within(screen.getByTestId("member-details")).getByRole("button");
    await act(async () => fireEvent.press(button));

    expect(openRoute.mock.calls).toMatchObject([
      ["Waze", { destination: OWN_POSITION, isWalking: false }],
    ]);
    expect(client.getToastText()).toBe("Couldn't open Waze");
  });

  test("says what to install if there is no route app", async () => {
    await renderDetails([]);
    expect(screen.getByText("Install Google Maps or Waze to get a route.")).toBeOnTheScreen();
  });

  test("marks an old fix, drops a removed one and closes when the member leaves", async () => {
    const { onClose } = await renderDetails(["Waze"]);
    expect(screen.getByLabelText(`Speed: ${formatSpeed(17)}`)).toBeOnTheScreen();

    await act(() => advanceTime(60_000));
    expect(screen.getByLabelText("Speed: unknown")).toBeOnTheScreen();
    expect(screen.getByLabelText("Last seen: 1 min ago")).toBeOnTheScreen();
    expect(screen.getByText("Route to where Ria was last seen")).toBeOnTheScreen();

    await broadcastEvent({ type: "loc.remove", userId: "ria" });
    expect(screen.getByLabelText("Distance: unknown")).toBeOnTheScreen();
    expect(screen.queryByText("Waze")).toBeNull();

    await broadcastEvent({ type: "member.removed", userId: "ria", reason: "left" });
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

test("LocationNotice says that the user is hidden only after the server has confirmed it", async () => {
  await renderInTrip(<LocationNotice tripId={TRIP.id} />);
  expect(screen.queryByTestId("location-notice")).toBeNull();

  await act(() => client.dispatch(locationPauseChanged({ tripId: TRIP.id, isPaused: true })));
  expect(screen.getByText("Taking you off the map…")).toBeOnTheScreen();
  await broadcastMember("Jo", { locationEnabled: false });
  expect(screen.getByText("Your crew can't see you.")).toBeOnTheScreen();

  await broadcastMember("Jo", { locationEnabled: true });
  await act(async () => client.server.closeSockets());
  expect(screen.getByText(/removed once you're back online/)).toBeOnTheScreen();
});
