import { Linking, Platform } from "react-native";
import routeApps from "./routeApps";

const GOOGLE_MAPS_URL = "https://www.google.com/maps/dir/?api=1&destination=51.47790%2C0.00000";

test.each([
  ["ios", [], ["Apple Maps"]],
  ["ios", ["comgooglemaps", "waze"], ["Apple Maps", "Google Maps", "Waze"]],
  ["android", [], []],
  ["android", ["https", "google.navigation", "waze"], ["Waze"]],
  ["android", ["https", "google.navigation", "google.streetview"], ["Google Maps"]],
])("%s with handlers for %j lists %j", async (platformName, schemes, expectedNames) => {
  jest.replaceProperty(Platform, "OS", platformName);
  Linking.canOpenURL.mockImplementation(async (url) => schemes.includes(url.split(":")[0]));
  expect(await routeApps.listAppNames()).toEqual(expectedNames);
});

test.each([
  ["ios", "Apple Maps", false, "maps://?daddr=51.47790,0.00000&dirflg=d"],
  ["ios", "Apple Maps", true, "maps://?daddr=51.47790,0.00000&dirflg=w"],
  ["ios", "Google Maps", true, "comgooglemaps://?daddr=51.47790,0.00000&directionsmode=walking"],
  ["android", "Google Maps", false, `${GOOGLE_MAPS_URL}&travelmode=driving&dir_action=navigate`],
  ["android", "Google Maps", true, `${GOOGLE_MAPS_URL}&travelmode=walking&dir_action=navigate`],
  ["android", "Waze", false, "waze://?ll=51.47790,0.00000&navigate=yes"],
])("%s opens %s with isWalking %s as %s", async (platformName, appName, isWalking, expectedUrl) => {
  jest.replaceProperty(Platform, "OS", platformName);
  await routeApps.openRoute(appName, { destination: { lat: 51.4779, lon: 1e-7 }, isWalking });
  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
