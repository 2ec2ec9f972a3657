import { test as base, expect } from "@playwright/test";
import { startServerProcess } from "../support/startServerProcess.js";
import { getCrewRow } from "../e2e/support/crew.js";
import { submitJoinForm } from "../e2e/support/fixtures.js";
import openClient from "../e2e/support/openClient.js";
import { getButton } from "../e2e/support/phoneScreens.js";

const COMPILATION_TIMEOUT_MS = 90_000;

// startServerProcess reads the URL from a log record of level info.
const startDevCommand = (environment) =>
  startServerProcess({
    entryPoint: "dev/startDevelopment.js",
    environment: { LOG_LEVEL: "info", ...environment },
  });

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from the pattern.
  devCommand: async ({}, use) => {
    const devCommand = await startDevCommand();
    await use(devCommand);
    await devCommand.close();
  },
});

test("the dev command serves an owner and a guest to one browser, until Ctrl-C", async ({
  browser,
  devCommand,
}) => {
  const { page, context, takePageErrors } = await openClient(browser, devCommand.url, {
    viewport: { width: 1280, height: 720 },
  });
  // With an empty cache, Vite compiles every dependency and source file during the first load.
  test.slow();
  context.setDefaultTimeout(COMPILATION_TIMEOUT_MS);
  const consoleProblems = [];
  const loadedPaths = [];
  context.on("console", (message) => {
    if (["error", "warning"].includes(message.type())) consoleProblems.push(message.text());
  });
  context.on("request", (request) => {
    if (request.isNavigationRequest()) loadedPaths.push(new URL(request.url()).pathname);
  });

  await test.step("both pages load once, with nothing in the console", async () => {
    await page.goto("/dev/");
    await getButton(page, "Open the demo trip").click();
    await expect(page.frameLocator("iframe").getByText(/of 6 arrived/)).toBeVisible();

    const guestPagePromise = context.waitForEvent("page");
    await page.getByRole("link", { name: "Open the join page" }).click();
    const guestPage = await guestPagePromise;
    await submitJoinForm(guestPage, "Nia");
    await expect(getCrewRow(guestPage, "Jo")).toBeVisible();
    await expect(page.frameLocator("iframe").getByText(/of 7 arrived/)).toBeVisible();

    expect(loadedPaths).toEqual([
      "/dev/",
      "/dev/phone.html",
      expect.stringMatching(/^\/j\/\w{6}$/),
    ]);
    expect([...consoleProblems, ...takePageErrors()]).toEqual([]);
  });

  await test.step("a second command on the same port says what to do", async () => {
    const { port } = new URL(devCommand.url);
    await expect(startDevCommand({ PORT: port })).rejects.toThrow(
      `code 1: Roamcall cannot start: PORT ${port} is already in use on 127.0.0.1. Set PORT to a free port.`,
    );
  });

  await test.step("SIGINT stops it while both pages are connected", async () => {
    expect(await devCommand.stop("SIGINT")).toBe(0);
    expect(devCommand.output.split("\n").filter((line) => /^[^{]/.test(line))).toEqual([
      `Roamcall is running at ${devCommand.url}/dev/`,
      "Press Ctrl-C to stop it.",
    ]);
  });
  await context.close();
});
