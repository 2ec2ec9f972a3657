import { test as base, expect } from "@playwright/test";
import loadSpeechClips from "../../../dev/demo/clips/loadSpeechClips.js";
import createDemoService from "../../../dev/demo/createDemoService.js";
import openClient from "./openClient.js";
import startPageServer from "./startPageServer.js";

const PHONE_PATH = "/dev/phone.html";
const DEFAULT_TRIP = { name: "Coast weekend", displayName: "Jo" };
/** On a loaded machine, a page can take longer than the default timeout to send its first chunk. */
const DEFAULT_LIMITS = { floorIdleTimeoutMs: 60_000 };

const waitForTripScreen = ({ page }) => page.getByRole("tab", { name: /^Crew/ }).waitFor();

export const submitJoinForm = async (page, displayName) => {
  await page.getByRole("textbox", { name: "Your name" }).fill(displayName);
  await page.getByRole("button", { name: "Join trip" }).click();
};

/**
 * Each `open...` and `join...` fixture opens one more device, takes the options of `openClient` and
 * resolves to its client. The option `prepare(client)` runs before the first page load.
 */
export const test = base.extend({
  /** Environment variables for the test's server. */
  serverEnvironment: [{}, { option: true }],
  /** Overrides of the server's `config.limits`. */
  serverLimits: [{}, { option: true }],

  server: async ({ serverEnvironment, serverLimits }, use) => {
    const limits = { ...DEFAULT_LIMITS, ...serverLimits };
    const server = await startPageServer({ environment: serverEnvironment, limits });
    await use(server);
    await server.close();
  },

  /** `server`, with the demo crew's route. */
  demoServer: async ({ server }, use) => {
    const { geodataPath } = server.config;
    const demoService = createDemoService({ clips: await loadSpeechClips(), geodataPath });
    server.router.use(demoService.router);
    await demoService.start(server.url);
    await use(server);
    demoService.close();
  },

  openPage: async ({ browser, server }, use) => {
    const clients = [];
    await use(async (url, { prepare, ...options } = {}) => {
      const client = await openClient(browser, server.url, options);
      clients.push(client);
      await prepare?.(client);
      await client.page.goto(url);
      return client;
    });
    const pageErrors = clients.flatMap((client) => client.takePageErrors());
    await Promise.all(clients.map((client) => client.close()));
    expect(
      pageErrors.map((error) => error.stack || error.message),
      "uncaught page errors",
    ).toEqual([]);
  },

  /** The phone app, freshly installed. */
  openPhone: ({ openPage }, use) => use((options) => openPage(PHONE_PATH, options)),

  /** The production join page, at the link for the option `code` if there is one. */
  openJoinPage: ({ openPage }, use) =>
    use(({ code, ...options } = {}) => openPage(code ? `/j/${code}` : "/", options)),

  /** The phone app on the map of its own new trip, `client.trip`. */
  openOwnerTrip: ({ openPhone }, use) =>
    use(async ({ trip: tripFields, ...options } = {}) => {
      const client = await openPhone(options);
      const trip = await client.page.evaluate((body) => window.preview.createAndOpenTrip(body), {
        ...DEFAULT_TRIP,
        ...tripFields,
      });
      await waitForTripScreen(client);
      return { ...client, trip };
    }),

  joinOnPhone: ({ openPhone }, use) =>
    use(async ({ code }, { displayName = "Ria", ...options } = {}) => {
      const client = await openPhone(options);
      await client.page.evaluate((body) => window.preview.joinAndOpenTrip(body), {
        code,
        displayName,
      });
      await waitForTripScreen(client);
      return client;
    }),

  joinInBrowser: ({ openJoinPage }, use) =>
    use(async ({ code }, { displayName = "Ria", ...options } = {}) => {
      const client = await openJoinPage({ code, ...options });
      await submitJoinForm(client.page, displayName);
      await waitForTripScreen(client);
      return client;
    }),
});

export { expect };
