import { expectSpeechAtOutput, installAudioProbe, startTalking } from "./support/audioProbe.js";
import { expectMessageTexts, sendMessage } from "./support/chat.js";
import { openTab } from "./support/crew.js";
import { expect, submitJoinForm, test } from "./support/fixtures.js";
import { getMarker } from "./support/map.js";
import { getButton, getField, signInFromHome } from "./support/phoneScreens.js";

test("acceptance check 4: Ria joins a new trip without an account, is seen within 10 s, chats and listens", async ({
  server,
  openPhone,
  openJoinPage,
}) => {
  const jo = await openPhone();
  const account = await signInFromHome(jo.page, server);
  await getField(jo.page, "Trip name").fill("Coast weekend");
  await getField(jo.page, "Your name").fill("Jo");
  await getButton(jo.page, "Start trip").click();
  const code = await jo.page.getByTestId("trip-code").textContent();
  await getButton(jo.page, "Open the map").click();

  const ria = await openJoinPage({
    position: { lat: 37.8, lon: -122.46 },
    prepare: installAudioProbe,
  });
  await getField(ria.page, "Trip code").fill(code);
  await submitJoinForm(ria.page, "Ria");
  await expect(getMarker(jo.page, "Ria")).toBeInViewport({ timeout: 10_000 });
  await expect(getMarker(ria.page, "Jo")).toBeVisible();

  await test.step("messages survive a server restart", async () => {
    const texts = ["Where are you?", "At the bridge", "Wait for us"];
    for (const { page } of [jo, ria]) await openTab(page, "Chat");
    await sendMessage(jo.page, texts[0]);
    await expectMessageTexts(ria.page, texts.slice(0, 1));
    await sendMessage(ria.page, texts[1]);
    await expectMessageTexts(jo.page, texts.slice(0, 2));

    await server.stop();
    await sendMessage(jo.page, texts[2]);
    await server.start();
    for (const { page } of [jo, ria]) await expectMessageTexts(page, texts);
    const [trip] = (await account.call("GET", "/trips")).activeTrips;
    const { messages } = await account.call("GET", `/trips/${trip.id}/messages`);
    expect(messages.map(({ text }) => text)).toEqual(texts);
  });

  await test.step("after an interruption and a tap, Jo's speech reaches Ria's audio output", async () => {
    await ria.page.evaluate(() => window.audioContexts[0].suspend());
    const resumeButton = getButton(ria.page, "Tap to hear your crew");
    await resumeButton.click();
    await expect(resumeButton).toBeHidden();
    await startTalking(jo.page);
    await expectSpeechAtOutput(ria.page);
  });
});
