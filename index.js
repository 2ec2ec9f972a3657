import "react-native-get-random-values";
import Config from "react-native-config";
import { parseServerUrl } from "@common/serverUrl";
import createNativeServices from "@platform/createNativeServices";
import registerApp from "@platform/registerApp";
import App from "./App";

const { origin } = parseServerUrl(Config.SERVER_URL, { settingName: "SERVER_URL" });

registerApp(App, createNativeServices(origin));
