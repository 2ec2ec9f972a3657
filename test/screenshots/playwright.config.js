import baseConfig from "../../playwright.config.mjs";

const LONG_NAMES = {
  tripName: "Wolfgangsee and Großglockner family tour",
  ownerName: "Maximiliane Wolkensteins",
  guestName: "Bartholomew Montgomery-W",
};

const createProject = (name, width, height, options) => ({
  name,
  use: { screenSize: { width, height }, ...options },
});

export default {
  ...baseConfig,
  testDir: import.meta.dirname,
  timeout: 240_000,
  projects: [
    createProject("320", 320, 568),
    createProject("320-long-names", 320, 568, { names: LONG_NAMES }),
    createProject("390", 390, 844),
    createProject("430", 430, 932),
    { ...createProject("1280", 1280, 800), testMatch: "joinPage.spec.js" },
  ],
};
