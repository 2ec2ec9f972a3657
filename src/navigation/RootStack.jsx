import { createNativeStackNavigator } from "@react-navigation/native-stack";
import useReducedMotion from "@hooks/useReducedMotion";
import OwnerSignInScreen from "@screens/Auth/OwnerSignInScreen";
import CreateTripScreen from "@screens/Main/CreateTripScreen";
import HomeScreen from "@screens/Main/HomeScreen";
import JoinScreen from "@screens/Main/JoinScreen";
import PaywallScreen from "@screens/Main/PaywallScreen";
import SettingsScreen from "@screens/Main/SettingsScreen";
import ShareScreen from "@screens/Main/ShareScreen";
import TripDestinationScreen from "@screens/Main/TripDestinationScreen";
import TripHistoryScreen from "@screens/Main/TripHistoryScreen";
import routeNames from "@utils/routeNames";
import TripTabs from "./TripTabs";
import useLinking from "./useLinking";
import useResetOnSessionEnd from "./useResetOnSessionEnd";

const Stack = createNativeStackNavigator();

// These are not native modals, above which iOS would show neither dialogs nor toasts.
const SHEET_OPTIONS = { animation: "slide_from_bottom" };
// On iOS the back swipe would interrupt a map pan or a held talk button.
const TRIP_OPTIONS = { gestureEnabled: false };

const RootStack = () => {
  const isReducedMotion = useReducedMotion();
  useLinking();
  useResetOnSessionEnd();

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isReducedMotion ? "fade" : "default" }}
    >
      <Stack.Screen name={routeNames.HOME} component={HomeScreen} />
      <Stack.Screen name={routeNames.SIGN_IN} component={OwnerSignInScreen} />
      <Stack.Screen name={routeNames.CREATE_TRIP} component={CreateTripScreen} />
      <Stack.Screen name={routeNames.JOIN} component={JoinScreen} />
      <Stack.Screen name={routeNames.SETTINGS} component={SettingsScreen} />
      <Stack.Screen name={routeNames.TRIP} component={TripTabs} options={TRIP_OPTIONS} />
      <Stack.Screen name={routeNames.TRIP_DESTINATION} component={TripDestinationScreen} />
      <Stack.Screen name={routeNames.TRIP_HISTORY} component={TripHistoryScreen} />
      <Stack.Group screenOptions={isReducedMotion ? undefined : SHEET_OPTIONS}>
        <Stack.Screen name={routeNames.SHARE} component={ShareScreen} />
        <Stack.Screen name={routeNames.PAYWALL} component={PaywallScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
};

export default RootStack;
