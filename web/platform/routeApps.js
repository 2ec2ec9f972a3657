import formatRouteTarget from "@utils/formatRouteTarget";

const URL_BUILDERS = {
  "Apple Maps": (target, isWalking) =>
    `https://maps.apple.com/?daddr=${target}&dirflg=${isWalking ? "w" : "d"}`,
  "Google Maps": (target, isWalking) =>
    `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(target)}` +
    `&travelmode=${isWalking ? "walking" : "driving"}&dir_action=navigate`,
  Waze: (target) => `https://waze.com/ul?ll=${encodeURIComponent(target)}&navigate=yes`,
};

/** The `routeApps` service. Each https link opens the installed app, or else its website. */
const routeApps = {
  listAppNames: async () => Object.keys(URL_BUILDERS),

  async openRoute(appName, { destination, isWalking }) {
    const url = URL_BUILDERS[appName](formatRouteTarget(destination), isWalking);
    // The page's address contains the join code, so it is not sent as the referrer.
    globalThis.open(url, "_blank", "noopener,noreferrer");
  },
};

export default routeApps;
