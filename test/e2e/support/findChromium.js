import { existsSync } from "node:fs";
import path from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome.exe"];

/** Returns the path of the browser named by CHROMIUM_PATH, or of the first one on PATH. */
const findChromium = ({ CHROMIUM_PATH, PATH = "" }) => {
  if (CHROMIUM_PATH) {
    if (existsSync(CHROMIUM_PATH)) return CHROMIUM_PATH;
    throw new Error(`CHROMIUM_PATH is "${CHROMIUM_PATH}", which does not exist.`);
  }
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
  ).find(existsSync);
  if (executablePath) return executablePath;
  throw new Error(
    `The browser tests need Chromium, and PATH has none of ${EXECUTABLE_NAMES.join(", ")}. ` +
      "Install Chromium or Chrome, or set CHROMIUM_PATH to its executable.",
  );
};

export default findChromium;
