import path from "node:path";
import { defineConfig } from "@playwright/test";
import findChromium from "./test/e2e/support/findChromium.js";

const supportDirectory = path.join(import.meta.dirname, "test/e2e/support");

const DISABLED_FEATURES = [
  // Each browser context would load two pages for its address bar, for over 1 s of CPU time.
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxPopup",
  // Chromium reads only the last --disable-features, so these repeat Playwright's.
  "AimEnabled",
  "AvoidCorsURLLoaderRestartOnRedirect",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
];

export default defineConfig({
  testDir: "test/e2e",
  testMatch: "*.spec.js",
  globalSetup: path.join(supportDirectory, "buildPages.js"),
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(process.env),
      args: [
        `--disable-features=${DISABLED_FEATURES.join(",")}`,
        "--disable-gpu",
        "--disable-quic",
        "--no-proxy-server",
        // Unlike 127.0.0.1, a .test host is an insecure origin.
        "--host-resolver-rules=MAP *.test 127.0.0.1",
        "--use-fake-device-for-media-stream",
        `--use-file-for-fake-audio-capture=${path.join(supportDirectory, "speech.wav")}`,
      ],
    },
  },
});
