import { FREE_TRIP_COUNT } from "../../../common/limits.js";
import { ProtocolClient } from "../../support/ProtocolClient.js";

export const getButton = (scope, name) => scope.getByRole("button", { name, exact: true });
export const getField = (page, name) => page.getByRole("textbox", { name, exact: true });
export const getHeading = (page, name) => page.getByRole("heading", { name, exact: true });
export const getToast = (page, text) => page.getByRole("status").filter({ hasText: text });

export const selectTripMenuItem = async (page, name) => {
  await getButton(page, "Trip menu").click();
  await page.getByRole("dialog").getByRole("button", { name }).click();
};

/** Changes the dev panel's settings. */
export const updateSimulation = (page, changes) =>
  page.evaluate((settings) => window.preview.simulation.updateSettings(settings), changes);

/** Resolves to a ProtocolClient that shares the phone's session. */
export const createAccountClient = async (page, server) => {
  const account = new ProtocolClient(server.url);
  account.token = await page.evaluate(() => window.preview.store.getState().session.token);
  await account.call("GET", "/account");
  return account;
};

/** Goes from Home through Sign in to Create trip, and resolves to the account's ProtocolClient. */
export const signInFromHome = async (page, server) => {
  await getButton(page, "Create trip").click();
  await getButton(page, "Sign in").click();
  await getHeading(page, "Create trip").waitFor();
  return createAccountClient(page, server);
};

export const fetchUser = async (account) => (await account.call("GET", "/account")).user;

export const createClosedTrip = async (account, body) => {
  const trip = await account.createTrip({ displayName: "Jo", ...body });
  await account.call("POST", `/trips/${trip.id}/close`);
  return trip;
};

export const spendFreeTrips = async (account) => {
  while (account.user.freeTripsUsed < FREE_TRIP_COUNT) await createClosedTrip(account);
};
