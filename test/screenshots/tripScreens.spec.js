import { DEMO_OWNER_POSITION, DEMO_TRIP } from "../../dev/demo/demoTrip.js";
import { startTalking } from "../e2e/support/audioProbe.js";
import { sendMessage } from "../e2e/support/chat.js";
import { connectMember, getCrewRow, openTab } from "../e2e/support/crew.js";
import { getButton, getHeading } from "../e2e/support/phoneScreens.js";
import startProtocolSpeech from "../e2e/support/startProtocolSpeech.js";
import addDemoCrew from "./addDemoCrew.js";
import { test as base } from "./fixtures.js";

const test = base.extend({
  owner: async ({ openOwnerTrip, device, names }, use) =>
    use(
      await openOwnerTrip({
        ...device,
        position: DEMO_OWNER_POSITION,
        trip: { ...DEMO_TRIP, name: names.tripName, displayName: names.ownerName },
      }),
    ),
});

test("a trip with the demo crew", async ({
  demoServer,
  owner: { page, trip, proxy },
  captureScreen,
}) => {
  await addDemoCrew(demoServer, trip);
  await page.getByRole("tab", { name: /^Chat, [3-9] unread/ }).waitFor({ timeout: 90_000 });
  await page
    .getByText(/is speaking$/)
    .first()
    .waitFor({ timeout: 90_000 });
  await captureScreen(page, "map");
  await openTab(page, "Crew");
  await captureScreen(page, "crew");
  await openTab(page, "Chat");
  await sendMessage(page, "Thanks, we're 15 minutes out");
  await captureScreen(page, "chat");

  proxy.cut();
  await sendMessage(page, "In the tunnel now");
  await page.getByRole("alert").filter({ hasText: "No connection" }).waitFor();
  await captureScreen(page, "chat-offline");
  await openTab(page, "Map");
  await captureScreen(page, "map-offline");
});

test("the owner's controls", async ({ server, owner: { page, trip }, names, captureScreen }) => {
  const pressButton = (name) => getButton(page, name).click();
  const captureDialog = async (buttonName, screenName) => {
    await pressButton(buttonName);
    await captureScreen(page, screenName);
    await page.keyboard.press("Escape");
  };
  await captureScreen(page, "map-alone");
  await captureDialog("Trip mode: Drive", "mode-menu");
  await captureDialog("Trip menu", "trip-menu");
  await pressButton("Trip menu");
  await pressButton(/^Change destination/);
  await captureScreen(page, "destination");
  await pressButton("Back");
  await startTalking(page);
  await captureScreen(page, "map-talking");
  await page.mouse.up();
  await openTab(page, "Chat");
  await captureScreen(page, "chat-empty");
  await openTab(page, "Crew");
  await captureScreen(page, "crew-alone");

  const socket = await connectMember(server.url, trip, names.guestName);
  socket.sendFix({ lat: 37.859, lon: -122.485, speedMps: 17, headingDeg: 320 });
  const endSpeech = await startProtocolSpeech(socket);
  await captureScreen(page, "crew-speaker");
  await openTab(page, "Map");
  await captureScreen(page, "map-speaker");
  await pressButton("Glove mode");
  await captureScreen(page, "glove-speaker");
  endSpeech();
  await page.getByText("No one is speaking").waitFor();
  await startTalking(page);
  await captureScreen(page, "glove-talking");
  await page.mouse.up();
  await getButton(page, "Hold to exit Glove mode").click({ delay: 2000 });

  await openTab(page, "Crew");
  await getCrewRow(page, names.guestName).click();
  await captureScreen(page, "member-sheet");
  await pressButton("Block");
  await captureScreen(page, "block-confirmation");
  await pressButton("Block");
  await pressButton("New code");
  await captureScreen(page, "crew-blocked");

  await openTab(page, "Chat");
  await sendMessage(page, "Photos are at https://example.com/coast-weekend");
  await pressButton("Trip menu");
  await pressButton("End trip");
  await captureScreen(page, "end-confirmation");
  await pressButton("End trip");
  await getHeading(page, "Trip ended").waitFor();
  await captureScreen(page, "trip-ended");
  await pressButton("Read the chat");
  await captureScreen(page, "chat-read-only");
});

test("a member with no permissions in a crew of 100", async ({
  server,
  joinOnPhone,
  device,
  names,
  captureScreen,
}) => {
  const { owner, trip } = await server.createTrip({ ...DEMO_TRIP, name: names.tripName });
  for (let index = 0; index < 98; index += 1) {
    const socket = await connectMember(server.url, trip, `Rider ${index + 1}`);
    socket.sendFix({ lat: 37.71 + (index % 10) * 0.008, lon: -122.5 + index * 0.001 });
  }
  const { page } = await joinOnPhone(trip, {
    ...device,
    displayName: names.guestName,
    permissions: [],
  });
  await captureScreen(page, "map-100-members-no-permissions");
  await openTab(page, "Crew");
  await captureScreen(page, "crew-100-members-no-permissions");
  await getButton(page, /^Microphone off|^Hold to talk/).click();
  await captureScreen(page, "microphone-denied");
  await page.keyboard.press("Escape");

  const { members } = await owner.call("GET", `/trips/${trip.id}`);
  await owner.call("POST", `/trips/${trip.id}/members/${members.at(-1).userId}/remove`);
  await getHeading(page, "You were removed").waitFor();
  await captureScreen(page, "removed");
});
