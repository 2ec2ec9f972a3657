import { buildAppleMapsUrl, buildGoogleMapsUrl, buildWazeUrl } from "@utils/routeUrls";

const URL_BUILDERS = {
  "Apple Maps": (route) => buildAppleMapsUrl("https://maps.apple.com/", route),
  "Google Maps": buildGoogleMapsUrl,
  Waze: (route) => buildWazeUrl("https://waze.com/ul", route),
};

/** The `routeApps` service. Each https link opens the installed app, or else its website. */
const routeApps = {
  listAppNames: async () => Object.keys(URL_BUILDERS),

  async openRoute(appName, route) {
    // The page's address contains the join code, so it is not sent as the referrer.
    globalThis.open(URL_BUILDERS[appName](route), "_blank", "noopener,noreferrer");
  },
};

export default routeApps;
