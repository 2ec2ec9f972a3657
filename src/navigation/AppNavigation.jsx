import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useState } from "react";
import { useStore } from "react-redux";
import palette from "@assets/palette";
import { selectLiveTripId } from "@redux/selectors/tripSelectors";
import routeNames from "@utils/routeNames";
import RootStack from "./RootStack";

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: palette.surface, primary: palette.primary },
};

/** A relaunch opens the live trip above Home. */
const createInitialState = (liveTripId) => ({
  routes: [
    { name: routeNames.HOME },
    ...(liveTripId ? [{ name: routeNames.TRIP, params: { tripId: liveTripId } }] : []),
  ],
});

const AppNavigation = ({ ref }) => {
  const store = useStore();
  const [initialState] = useState(() => createInitialState(selectLiveTripId(store.getState())));

  return (
    <NavigationContainer
      ref={ref}
      theme={theme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <RootStack />
    </NavigationContainer>
  );
};

export default AppNavigation;
