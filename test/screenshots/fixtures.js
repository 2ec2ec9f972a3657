import path from "node:path";
import { ROOT_DIRECTORY } from "../e2e/support/directories.js";
import expectNoSeriousViolations from "../e2e/support/expectNoSeriousViolations.js";
import { test as base } from "../e2e/support/fixtures.js";

const MAX_PHONE_WIDTH = 430;
/** Longer than the sheet, toast and camera animations, which run in JavaScript. */
const ANIMATION_DELAY_MS = 700;

export const test = base.extend({
  screenSize: [null, { option: true }],
  names: [{ tripName: "Coast weekend", ownerName: "Jo", guestName: "Alex" }, { option: true }],

  /** The options for the fixtures that open a page. */
  device: ({ screenSize }, use) => {
    const isPhone = screenSize.width <= MAX_PHONE_WIDTH;
    return use({
      viewport: screenSize,
      deviceScaleFactor: 2,
      hasTouch: isPhone,
      isMobile: isPhone,
      hasProxy: true,
    });
  },

  /** `captureScreen(page, name)` writes screenshots/<project>/<name>.png and runs axe. */
  captureScreen: ({ screenSize }, use, { project }) =>
    use(async (page, name) => {
      await page.waitForTimeout(ANIMATION_DELAY_MS);
      await page.screenshot({
        path: path.join(ROOT_DIRECTORY, "screenshots", project.name, `${name}.png`),
        clip: { x: 0, y: 0, ...screenSize },
      });
      await expectNoSeriousViolations(page);
    }),
});
