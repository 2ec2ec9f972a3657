import { Linking, Platform } from "react-native";
import {
  buildAppleMapsUrl,
  buildGoogleMapsIosUrl,
  buildGoogleMapsUrl,
  buildWazeUrl,
} from "@utils/routeUrls";

const WAZE = { probeUrl: "waze://", buildUrl: (route) => buildWazeUrl("waze://", route) };

/** Only the app itself handles its `probeUrl`. An app without one is always listed. */
const APPS_BY_PLATFORM = {
  ios: {
    "Apple Maps": { buildUrl: (route) => buildAppleMapsUrl("maps://", route) },
    "Google Maps": { probeUrl: "comgooglemaps://", buildUrl: buildGoogleMapsIosUrl },
    Waze: WAZE,
  },
  android: {
    // Waze also handles `google.navigation:`, so that scheme would open a chooser or the wrong app.
    "Google Maps": { probeUrl: "google.streetview:cbll=0,0", buildUrl: buildGoogleMapsUrl },
    Waze: WAZE,
  },
};

/** The `routeApps` service. */
const routeApps = {
  async listAppNames() {
    const apps = APPS_BY_PLATFORM[Platform.OS];
    const installedFlags = await Promise.all(
      Object.values(apps).map(({ probeUrl }) => !probeUrl || Linking.canOpenURL(probeUrl)),
    );
    return Object.keys(apps).filter((_, index) => installedFlags[index]);
  },

  openRoute: (appName, route) =>
    Linking.openURL(APPS_BY_PLATFORM[Platform.OS][appName].buildUrl(route)),
};

export default routeApps;
