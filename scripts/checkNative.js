// Checks as much of the iOS and Android builds as is possible without Xcode or the Android SDK.
import { mkdtempSync, rmSync } from "node:fs";
import os from "node:os";
import path from "node:path";
import { checkAndroidProject } from "./native/checkAndroidProject.js";
import { checkIosProject } from "./native/checkIosProject.js";
import { checkNativeLibraries } from "./native/checkNativeLibraries.js";
import { checkReleaseBundle } from "./native/checkReleaseBundle.js";

process.chdir(path.dirname(import.meta.dirname));
const outputDirectory = mkdtempSync(path.join(os.tmpdir(), "roamcall-native-"));

/** Each check returns or resolves to a summary, or throws. */
const CHECKS_BY_NAME = {
  "Xcode project": checkIosProject,
  "Android project": checkAndroidProject,
  "Autolinking and codegen": () => checkNativeLibraries(outputDirectory),
  "iOS release bundle": () => checkReleaseBundle("ios", outputDirectory),
  "Android release bundle": () => checkReleaseBundle("android", outputDirectory),
};

const reportCheck = async ([checkName, runCheck]) => {
  try {
    console.log(`${checkName}: passed (${await runCheck()})`);
  } catch (error) {
    console.error(`${checkName}: FAILED\n${error.message}`);
    process.exitCode = 1;
  }
};

await Promise.all(Object.entries(CHECKS_BY_NAME).map(reportCheck));
rmSync(outputDirectory, { recursive: true });
