// Gradle, CocoaPods and Xcode run this with the name of the build configuration. It validates the
// file that react-native-config compiles into the app, and prints the host of the join links.
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { resolveAppLinkHost } from "./native/phoneSettings.js";

const [configurationName] = process.argv.slice(2);
const settingsPath = path.resolve(import.meta.dirname, "..", process.env.ENVFILE || ".env");
// .env is optional. A missing ENVFILE is an error, because iOS builds would fall back to .env.
const isReadRequired = process.env.ENVFILE || existsSync(settingsPath);

try {
  const dotenvText = isReadRequired ? readFileSync(settingsPath, "utf8") : "";
  console.log(resolveAppLinkHost(dotenvText, { isRelease: !/debug/i.test(configurationName) }));
} catch (error) {
  // Xcode lists lines that start with "error:" as build errors.
  console.error(`error: ${settingsPath}: ${error.message}`);
  process.exitCode = 1;
}
