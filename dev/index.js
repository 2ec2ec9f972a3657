import "react-native-get-random-values";
import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { LogBox, Platform } from "react-native";
import Config from "react-native-config";
import { parseServerUrl } from "@common/serverUrl";
import createNativeServices from "@platform/createNativeServices";
import registerApp from "@platform/registerApp";
import App from "../App";
import createFakeBilling from "./fakes/createFakeBilling";
import createFakePush from "./fakes/createFakePush";

// The Android emulator reaches the host's loopback interface at 10.0.2.2.
const DEFAULT_SERVER_URL = `http://${Platform.OS === "android" ? "10.0.2.2" : "localhost"}:3000`;

const { origin } = parseServerUrl(Config.DEV_SERVER_URL || DEFAULT_SERVER_URL, {
  settingName: "DEV_SERVER_URL",
  allowsHttp: true,
});

// bottom-sheet causes this Reanimated warning, which would cover the member sheet.
LogBox.ignoreLogs(["Dependencies should only be used on the web"]);

registerApp(App, {
  ...createNativeServices(origin),
  billing: createFakeBilling({ storage: createAsyncStorage("fakeBilling") }),
  push: createFakePush(),
  crashReporter: { captureException: console.error },
});
