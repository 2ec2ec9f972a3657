import createAppStore from "@redux/createAppStore";
import registerBillingListeners from "@redux/listeners/billingListeners";
import { Allowance, selectAllowance } from "@redux/selectors/allowanceSelectors";
import { selectUser } from "@redux/slices/sessionSlice";
import { purchaseProduct, restorePurchases } from "@redux/thunks/billingThunks";
import { fetchAccount, signIn } from "@redux/thunks/sessionThunks";
import createFakeBilling from "../../dev/fakes/createFakeBilling.js";
import createMemoryStorage from "../support/createMemoryStorage.js";
import createTestClient from "../support/createTestClient.js";
import { startTestServer } from "../support/startTestServer.js";

const MONTH_MS = 31 * 24 * 60 * 60 * 1000;

let server;
let billing;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(() => {
  billing = createFakeBilling({ storage: createMemoryStorage() });
});

const launchClient = () =>
  createTestClient({
    serverUrl: server.url,
    billing,
    createStore: (services) =>
      createAppStore(services, { additionalListeners: [registerBillingListeners] }),
  });

const launchOwnerWithoutAllowance = async () => {
  const client = await launchClient();
  do {
    await client.createTrip();
  } while (client.select(selectAllowance) === Allowance.FREE_TRIP);
  return client;
};

const purchaseKind = (client, kind) =>
  client.dispatch(purchaseProduct({ productId: `dev.${kind}` })).unwrap();
const restoreAllowance = (client) => client.dispatch(restorePurchases()).unwrap();
const waitForAllowance = (client, allowance) =>
  client.waitForState((state) => selectAllowance(state) === allowance);

/** Buys a pass, and loses the connection between the store's charge and the upload. */
const failPassUpload = async (client) => {
  const { purchase } = billing;
  jest.spyOn(billing, "purchase").mockImplementationOnce((productId) => {
    client.setOnline(false);
    return purchase(productId);
  });
  await expect(purchaseKind(client, "pass")).rejects.toMatchObject({
    code: "receipt_upload_failed",
  });
};

test("the store does not open while the server is unreachable", async () => {
  const client = await launchOwnerWithoutAllowance();
  client.setOnline(false);
  await expect(purchaseKind(client, "pass")).rejects.toMatchObject({ code: "network_unavailable" });
  expect(await billing.entitlements()).toEqual([]);
});

test("a canceled or failed purchase credits nothing", async () => {
  const client = await launchOwnerWithoutAllowance();
  billing.setOutcome("cancel");
  expect(await purchaseKind(client, "yearly")).toBe(false);
  billing.setOutcome("failure");
  await expect(purchaseKind(client, "yearly")).rejects.toMatchObject({ code: "store_failed" });
  await expect(restoreAllowance(client)).rejects.toMatchObject({ code: "store_failed" });
  expect(client.select(selectAllowance)).toBe(Allowance.NONE);
});

test("a retry after a failed upload does not charge again", async () => {
  const client = await launchOwnerWithoutAllowance();
  await failPassUpload(client);
  client.setOnline(true);
  expect(await purchaseKind(client, "pass")).toBe(true);
  expect(billing.purchase).toHaveBeenCalledTimes(1);
  expect(client.select(selectUser).tripPasses).toBe(1);
});

test("a failed upload is repeated when the network returns", async () => {
  const client = await launchOwnerWithoutAllowance();
  await failPassUpload(client);
  client.setOnline(true);
  await waitForAllowance(client, Allowance.PASS);
  expect(client.select(selectUser).tripPasses).toBe(1);
});

test("a spent pass is not restored, and a second pass can be bought", async () => {
  const client = await launchOwnerWithoutAllowance();
  await purchaseKind(client, "pass");
  await client.createTrip();
  expect(await restoreAllowance(client)).toBe(false);
  expect(await purchaseKind(client, "pass")).toBe(true);
  expect(client.select(selectUser).tripPasses).toBe(1);
});

test("Restore reports an invalid receipt only if no other receipt gives an allowance", async () => {
  const client = await launchOwnerWithoutAllowance();
  const entitlements = [{ receipt: "malformed" }];
  billing.restore = async () => entitlements;
  await expect(restoreAllowance(client)).rejects.toMatchObject({ code: "invalid_receipt" });
  entitlements.push(await billing.purchase("dev.monthly"));
  expect(await restoreAllowance(client)).toBe(true);
});

test("signing in credits the store's subscription, which is used before a free trip", async () => {
  await billing.purchase("dev.yearly");
  const client = await launchClient();
  await client.dispatch(signIn()).unwrap();
  await waitForAllowance(client, Allowance.SUBSCRIPTION);
  expect((await client.createTrip()).closesAt).toBeNull();
  expect(client.select(selectUser).freeTripsUsed).toBe(0);
});

test("a renewal is posted when the paid period ends while the app is running", async () => {
  const client = await launchOwnerWithoutAllowance();
  await purchaseKind(client, "monthly");
  await server.advanceClock(MONTH_MS);
  await billing.purchase("dev.monthly");

  await client.dispatch(fetchAccount()).unwrap();
  expect(client.select(selectAllowance)).toBe(Allowance.NONE);
  await waitForAllowance(client, Allowance.SUBSCRIPTION);
});
