import { expectSpeechAtOutput, installAudioProbe, startTalking } from "./support/audioProbe.js";
import { test } from "./support/fixtures.js";

test("acceptance check 6: a member hears the speaker", async ({ openOwnerTrip, joinInBrowser }) => {
  const jo = await openOwnerTrip({ prepare: installAudioProbe });
  const ria = await joinInBrowser(jo.trip, { prepare: installAudioProbe });

  await startTalking(ria.page);
  await expectSpeechAtOutput(jo.page);
  await ria.page.mouse.up();
});
