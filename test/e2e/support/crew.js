import { ProtocolClient } from "../../support/ProtocolClient.js";

export const openTab = (page, name) =>
  page.getByRole("tab", { name: new RegExp(`^${name}`) }).click();

export const getCrewRow = (page, name) =>
  page.getByTestId("crew-row").filter({ has: page.getByText(name, { exact: true }) });

/** Joins a member that has no browser, and resolves to its ProtocolSocket. */
export const connectMember = async (serverUrl, trip, displayName) => {
  const client = new ProtocolClient(serverUrl);
  await client.joinTrip(trip.code, displayName);
  return client.connect(trip.id);
};
