import { resyncRequested } from "@redux/lifecycleActions";
import { selectActiveTrips, selectLiveTripId } from "@redux/selectors/tripSelectors";
import { draftChanged } from "@redux/slices/chatSlice";
import { selectIsSignedIn, selectToken, selectUser } from "@redux/slices/sessionSlice";
import { selectSettings, settingsChanged } from "@redux/slices/settingsSlice";
import { selectLatestToast } from "@redux/slices/toastSlice";
import { sendMessage } from "@redux/thunks/chatOutboxThunks";
import { deleteAccount, signIn, signOut } from "@redux/thunks/sessionThunks";
import createMemoryStorage from "../support/createMemoryStorage.js";
import createTestClient from "../support/createTestClient.js";
import { ProtocolClient } from "../support/ProtocolClient.js";
import { startTestServer } from "../support/startTestServer.js";

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const launchClient = () => createTestClient({ serverUrl: server.url });

const revokeTokens = async (client) => {
  const otherTab = new ProtocolClient(server.url);
  otherTab.token = client.select(selectToken);
  await otherTab.call("DELETE", "/auth/session");
};

test("a guest is not signed in, and keeps their id and trip on signing in", async () => {
  const trip = await new ProtocolClient(server.url).createTrip();
  const client = await launchClient();
  await client.joinTrip(trip.code);
  const { id } = client.select(selectUser);
  expect(client.select(selectIsSignedIn)).toBe(false);

  await client.dispatch(signIn()).unwrap();
  expect(client.select(selectIsSignedIn)).toBe(true);
  expect(client.select(selectUser)).toMatchObject({ id, authKind: "owner" });
  expect(client.select(selectLiveTripId)).toBe(trip.id);
});

test.each([
  ["sign-out", signOut],
  ["account deletion", deleteAccount],
])("%s leaves only the settings and the device key on the device", async (_, endSession) => {
  const client = await launchClient();
  const { id: tripId } = await client.createTrip();
  client.dispatch(settingsChanged({ incomingTone: true }));
  await client.dispatch(sendMessage({ tripId, text: "Sent" }));
  client.dispatch(draftChanged({ tripId, text: "Draft" }));

  await client.dispatch(endSession()).unwrap();
  expect(client.select(selectLatestToast)).toBeNull();
  expect(await client.services.storage.getAllKeys()).toEqual(["settings"]);
  expect(await client.services.secureStorage.getAllKeys()).toEqual(["deviceKey"]);

  await client.dispatch(signIn()).unwrap();
  expect(client.select(selectUser).freeTripsUsed).toBe(1);
});

test("signing in again lists the user's trips without sharing a location in any", async () => {
  const client = await launchClient();
  const trip = await client.createTrip();
  await client.dispatch(signOut()).unwrap();

  await client.dispatch(signIn()).unwrap();
  expect(await client.waitForState((state) => selectActiveTrips(state)[0])).toEqual(trip);
  expect(client.select(selectLiveTripId)).toBeNull();
});

test.each([
  ["a socket", (client) => client.createTrip()],
  ["a request", (client) => client.dispatch(signIn())],
])("a token that is rejected on %s ends the session", async (_, startSession) => {
  const client = await launchClient();
  await startSession(client);

  await revokeTokens(client);
  client.dispatch(resyncRequested());
  await client.waitForState((state) => selectToken(state) === null);
  expect(client.select(selectActiveTrips)).toEqual([]);
  expect(client.select(selectLatestToast).text).toBe("You've been signed out.");
});

test("a token that outlived an uninstall starts no session", async () => {
  const client = await launchClient();
  await client.createTrip();

  const reinstalledClient = await client.relaunch({ storage: createMemoryStorage() });
  expect(reinstalledClient.select(selectToken)).toBeNull();
});

test("a backup restored without the keychain gives the next user only the settings", async () => {
  const client = await launchClient();
  await client.createTrip();
  client.dispatch(settingsChanged({ haptics: false }));

  const newPhone = await client.relaunch({ secureStorage: createMemoryStorage() });
  expect(newPhone.select(selectActiveTrips)).toEqual([]);
  await newPhone.dispatch(signIn()).unwrap();

  const relaunchedPhone = await newPhone.relaunch({ isOnline: false });
  expect(relaunchedPhone.select(selectIsSignedIn)).toBe(true);
  expect(relaunchedPhone.select(selectActiveTrips)).toEqual([]);
  expect(relaunchedPhone.select(selectSettings).haptics).toBe(false);
});

test("a corrupt storage entry is skipped, and reported without its text", async () => {
  const client = await launchClient();
  const trip = await client.createTrip();
  await client.services.storage.setItem(`draft:${trip.id}`, "Meet at the bakery");

  const relaunchedClient = await client.relaunch();
  expect(relaunchedClient.select(selectLiveTripId)).toBe(trip.id);
  const { captureException } = relaunchedClient.services.crashReporter;
  expect(captureException.mock.calls).toEqual([
    [new Error(`Storage entry draft:${trip.id} is not valid JSON`)],
  ]);
  captureException.mockClear();
});
