import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import AppProviders from "@components/layout/AppProviders";
import createAppStore from "@redux/createAppStore";
import { signIn, signOut } from "@redux/thunks/sessionThunks";
import createTestServices from "../../../test/support/createTestServices";
import HomeScreen from "./HomeScreen";

const Stack = createNativeStackNavigator();
const USER = { id: "jo", displayName: "Jo", freeTripsUsed: 1, tripPasses: 0, isSubscriber: false };
const TRIP = {
  id: "trip",
  name: "Ridge loop",
  mode: "hike",
  status: "closed",
  startedAt: 0,
  members: [],
};

let store;
/** The `resolve` function of each unanswered GET /trips. */
let tripListResolvers;

const httpAdapter = async ({ url }) => ({
  headers: {},
  data:
    url === "/trips"
      ? await new Promise((resolve) => tripListResolvers.push(resolve))
      : { token: "token", user: USER },
});

const respondWithTrips = (closedTrips) =>
  act(async () =>
    tripListResolvers.splice(0).forEach((resolve) => resolve({ activeTrips: [], closedTrips })),
  );

beforeEach(async () => {
  tripListResolvers = [];
  const services = createTestServices({ httpAdapter });
  store = createAppStore(services);
  render(
    <AppProviders services={services} store={store}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Home" component={HomeScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  await screen.findByText("No trips yet", {}, { timeout: 20_000 });
  await act(() => store.dispatch(signIn()));
});
afterEach(() => store.dispose());

test("a pull shows progress until the trips have reloaded", async () => {
  await respondWithTrips([]);
  expect(screen.getByText("No trips yet")).toBeVisible();

  const refreshControl = screen.UNSAFE_getByType(RefreshControl);
  await act(async () => void fireEvent(refreshControl, "refresh"));
  expect(refreshControl.props.refreshing).toBe(true);
  await respondWithTrips([TRIP]);
  expect(refreshControl.props.refreshing).toBe(false);
  expect(screen.getByText(TRIP.name)).toBeVisible();
});

test("each sign-in shows the loading state, not the empty state, until the trips arrive", async () => {
  expect(screen.getByText("Loading your trips…")).toBeVisible();
  await respondWithTrips([TRIP]);
  await act(() => store.dispatch(signOut()));
  await act(() => store.dispatch(signIn()));
  expect(screen.getByText("Loading your trips…")).toBeVisible();
  expect(screen.queryByText("No trips yet")).toBeNull();
});
