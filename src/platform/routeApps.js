import { Linking, Platform } from "react-native";
import formatRouteTarget from "@utils/formatRouteTarget";

const APPLE_MAPS = "Apple Maps";

// Waze has no walking routes.
const buildWazeUrl = (target) => `waze://?ll=${target}&navigate=yes`;

const URL_BUILDERS_BY_PLATFORM = {
  ios: {
    [APPLE_MAPS]: (target, isWalking) => `maps://?daddr=${target}&dirflg=${isWalking ? "w" : "d"}`,
    "Google Maps": (target, isWalking) =>
      `comgooglemaps://?daddr=${target}&directionsmode=${isWalking ? "walking" : "driving"}`,
    Waze: buildWazeUrl,
  },
  android: {
    "Google Maps": (target, isWalking) =>
      `google.navigation:q=${target}&mode=${isWalking ? "w" : "d"}`,
    Waze: buildWazeUrl,
  },
};

const getUrlBuilders = () => URL_BUILDERS_BY_PLATFORM[Platform.OS];

const isAppListed = async (appName) =>
  appName === APPLE_MAPS || Linking.canOpenURL(getUrlBuilders()[appName]("0,0", false));

/** The `routeApps` service. It lists the installed apps, and always Apple Maps on iOS. */
const routeApps = {
  async listAppNames() {
    const appNames = Object.keys(getUrlBuilders());
    const listedFlags = await Promise.all(appNames.map(isAppListed));
    return appNames.filter((_, index) => listedFlags[index]);
  },

  openRoute: (appName, { destination, isWalking }) =>
    Linking.openURL(getUrlBuilders()[appName](formatRouteTarget(destination), isWalking)),
};

export default routeApps;
