import { ServerEvent, TransmissionEndReason } from "../../common/protocol.js";
import {
  expectSpeechAtOutput,
  expectTalking,
  getTalkButton,
  installAudioProbe,
  startTalking,
  takeRecording,
} from "./support/audioProbe.js";
import { openTab } from "./support/crew.js";
import expectNoSeriousViolations from "./support/expectNoSeriousViolations.js";
import { expect, test } from "./support/fixtures.js";
import { getToast } from "./support/phoneScreens.js";
import startProtocolSpeech from "./support/startProtocolSpeech.js";

const getMicrophoneStates = (page) =>
  page.evaluate(() => window.microphoneTracks.map(({ readyState }) => readyState));

/** An init script. */
const countWakeLocks = () => {
  window.wakeLockCount = 0;
  navigator.wakeLock.request = async () => {
    window.wakeLockCount += 1;
    return { released: false, release() {} };
  };
};

/** Resolves to Ria's join page, with `ownerSocket`, the ProtocolSocket of Jo. */
const joinProtocolOwner = async ({ server, joinInBrowser }, options) => {
  const { owner, trip } = await server.createTrip({ displayName: "Jo" });
  const client = await joinInBrowser(trip, { prepare: installAudioProbe, ...options });
  return { ...client, ownerSocket: await owner.connect(trip.id) };
};

test("acceptance check 6: the phone hears the speaker, highlights her at the top and replays her", async ({
  openOwnerTrip,
  joinInBrowser,
}) => {
  const jo = await openOwnerTrip({ prepare: installAudioProbe });
  const ria = await joinInBrowser(jo.trip, {
    prepare: ({ context }) => context.addInitScript(countWakeLocks),
  });
  await openTab(jo.page, "Crew");
  const crewRows = jo.page.getByTestId("crew-row");
  const getTopRowText = () =>
    crewRows.evaluateAll((rows) => {
      const getTop = (row) => row.getBoundingClientRect().top;
      return rows.toSorted((first, second) => getTop(first) - getTop(second))[0]?.textContent;
    });
  await expect.poll(getTopRowText).toMatch(/Jo/);

  await startTalking(ria.page);
  await expectSpeechAtOutput(jo.page, 2000);
  await expect.poll(getTopRowText).toMatch(/Ria.*Speaking/);
  await ria.page.mouse.up();

  await test.step("replay", async () => {
    const replayButton = jo.page.getByRole("button", { name: "Replay what Ria said" });
    await replayButton.waitFor();
    await takeRecording(jo.page, "output");
    await replayButton.click();
    await expectSpeechAtOutput(jo.page);
    await expectNoSeriousViolations(jo.page);
  });

  await test.step("the join page holds a wake lock", async () => {
    expect(await ria.page.evaluate(() => window.wakeLockCount)).toBe(1);
  });
});

test("acceptance check 7: a press while Jo speaks buzzes, names Jo and opens no microphone", async ({
  server,
  joinInBrowser,
}) => {
  const { page, ownerSocket } = await joinProtocolOwner({ server, joinInBrowser });
  await page.evaluate(() => {
    window.vibrationPatterns = [];
    navigator.vibrate = (pattern) => window.vibrationPatterns.push(pattern);
  });
  const endSpeech = await startProtocolSpeech(ownerSocket);
  await expect(page.getByText("Jo is speaking").filter({ visible: true })).toBeVisible();

  await getTalkButton(page).hover();
  await page.mouse.down();
  await expect(getToast(page, "Jo is speaking")).toBeVisible();
  expect(await page.evaluate(() => window.vibrationPatterns)).toHaveLength(1);
  await expectNoSeriousViolations(page);

  // The refused press is still held, and must not start when the floor is free.
  endSpeech();
  await expect(page.getByRole("button", { name: "Replay what Jo said" })).toBeEnabled();
  await page.mouse.up();
  expect(await getMicrophoneStates(page)).toEqual([]);
  expect(ownerSocket.listEvents("ptt.chunk")).toEqual([]);

  await startTalking(page);
  await ownerSocket.waitForEvent("ptt.chunk");
});

test("acceptance check 12: Glove mode exits when the bar is full, and not after 1.4 s", async ({
  openOwnerTrip,
}) => {
  const { page } = await openOwnerTrip({
    async prepare(client) {
      await installAudioProbe(client);
      await client.page.clock.install();
    },
  });
  const exitBar = page.getByRole("button", { name: "Hold to exit Glove mode" });
  const getFillRatio = () =>
    page
      .getByTestId("glove-exit-fill")
      .evaluate((fill) => fill.offsetWidth / fill.parentElement.offsetWidth);

  await page.getByRole("button", { name: "Glove mode" }).click();
  await exitBar.hover();
  await expectNoSeriousViolations(page);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 30_000);

  await page.mouse.down();
  await page.clock.runFor(1400);
  expect(await getFillRatio()).toBeCloseTo(1400 / 1500, 1);
  await page.mouse.up();
  await page.clock.runFor(200);
  expect(await getFillRatio()).toBe(0);

  await page.mouse.down();
  await page.clock.runFor(1480);
  expect(await getFillRatio()).toBeGreaterThan(0.95);
  await page.clock.runFor(60);
  await expect(exitBar).toBeHidden();
  await page.mouse.up();
  await expect(page.getByRole("tab", { name: "Map", selected: true })).toBeVisible();
  expect(await getMicrophoneStates(page)).toEqual([]);
});

test("every input starts a transmission, and nothing leaves the microphone open", async ({
  server,
  joinInBrowser,
}) => {
  const { page, context, proxy, setPermissions, ownerSocket } = await joinProtocolOwner(
    { server, joinInBrowser },
    { hasTouch: true, hasProxy: true },
  );
  const waitForEndReason = async () =>
    (await ownerSocket.waitForEvent(ServerEvent.PTT_SPEAKER, ({ speaker }) => !speaker)).endReason;
  const expectRelease = async () => {
    expect(await waitForEndReason()).toBe(TransmissionEndReason.RELEASED);
    await expect.poll(() => getMicrophoneStates(page)).not.toContain("live");
  };

  await test.step("the mouse, until the window loses focus", async () => {
    await startTalking(page);
    await page.evaluate(() => window.dispatchEvent(new FocusEvent("blur")));
    await expectRelease();
    await page.mouse.up();
  });

  await test.step("a long, sliding touch, until it is cancelled", async () => {
    const session = await context.newCDPSession(page);
    const dispatchTouch = (type, ...touchPoints) =>
      session.send("Input.dispatchTouchEvent", { type, touchPoints });
    const { x, y } = await getTalkButton(page).boundingBox();
    const waitForChunks = async (chunkCount) => {
      await ownerSocket.drainEvents();
      for (let index = 0; index < chunkCount; index += 1)
        await ownerSocket.waitForEvent("ptt.chunk");
    };
    await dispatchTouch("touchStart", { x: x + 48, y: y + 60 });
    await waitForChunks(3);
    const isMenuOpened = await getTalkButton(page).evaluate((button) =>
      button.dispatchEvent(new MouseEvent("contextmenu", { bubbles: true, cancelable: true })),
    );
    expect(isMenuOpened).toBe(false);
    await dispatchTouch("touchMove", { x: 20, y: y - 200 });
    await waitForChunks(2);
    await expectTalking(page);
    expect(await page.evaluate(() => String(getSelection()))).toBe("");
    await dispatchTouch("touchCancel");
    await expectRelease();
  });

  await test.step("a screen reader's start and stop", async () => {
    await getTalkButton(page).dispatchEvent("click");
    await expectTalking(page);
    await getTalkButton(page).dispatchEvent("click");
    await expectRelease();
  });

  await test.step("Space, also after a switch of windows, except in a text field", async () => {
    await openTab(page, "Chat");
    const messageField = page.getByRole("textbox");
    await messageField.waitFor();
    // Any key makes the clicked tab match :focus-visible.
    await page.keyboard.press("a");
    const isFocusVisible = await page.evaluate(() => {
      window.dispatchEvent(new FocusEvent("blur"));
      document.activeElement.dispatchEvent(new FocusEvent("focusin"));
      return document.activeElement.matches(":focus-visible");
    });
    expect(isFocusVisible).toBe(true);
    await page.keyboard.down("Space");
    await expectTalking(page);
    await page.keyboard.up("Space");
    await expectRelease();

    await messageField.pressSequentially("a b");
    await expect(messageField).toHaveValue("a b");
    expect(await getMicrophoneStates(page)).toHaveLength(4);
  });

  await test.step("a denied microphone is explained", async () => {
    await setPermissions(["geolocation"]);
    await page.getByRole("button", { name: "Microphone off" }).tap();
    const explanation = page.getByText(/so that your crew can hear you/);
    await expect(explanation).toBeVisible();
    await setPermissions(["geolocation", "microphone"]);
    await page.getByRole("button", { name: "Try again" }).tap();
    await expect(explanation).toBeHidden();
    await expect(getTalkButton(page)).toHaveAccessibleName("Hold to talk");
  });

  await test.step("a speaker who loses the network frees the floor and is told", async () => {
    await getTalkButton(page).press("Enter");
    await expectTalking(page);
    proxy.cut();
    await expect(page.getByText(/^You were cut off/)).toBeVisible();
    expect(await waitForEndReason()).toBe(TransmissionEndReason.DISCONNECTED);
    expect(await getMicrophoneStates(page)).not.toContain("live");
    await expect(page.getByRole("button", { name: "No connection" })).toBeDisabled();
  });
});
