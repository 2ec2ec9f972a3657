import { getCrewRow, openTab } from "../e2e/support/crew.js";
import { expect, test } from "../e2e/support/fixtures.js";

test("the demo crew chats, speaks and arrives, and continues through a page reload", async ({
  demoServer,
  openPhone,
}) => {
  const { page } = await openPhone({ baseURL: demoServer.url });
  await page.evaluate(() => window.preview.openDemoTrip());
  await expect(page.getByText(/of 6 arrived/).last()).toBeVisible();

  await page.reload();
  await openTab(page, "Crew");
  await expect(getCrewRow(page, "Ria")).toContainText("spoke");
  await expect(getCrewRow(page, "Tom")).toContainText("Arrived");
  await expect(page.getByRole("tab", { name: /^Chat, \d+ unread/ })).toBeVisible();
});
