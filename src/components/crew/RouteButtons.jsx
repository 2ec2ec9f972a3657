import Navigation from "lucide-react-native/icons/navigation";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector, useStore } from "react-redux";
import palette from "@assets/palette";
import useServices from "@hooks/useServices";
import { selectMemberName } from "@redux/selectors/memberSelectors";
import { selectTrip } from "@redux/selectors/tripSelectors";
import { selectFix } from "@redux/slices/locationSlice";
import { displayToast } from "@redux/slices/toastSlice";
import AppText from "../AppText";
import Button from "../Button";

/** One button for each navigation app, which opens a route to the member's newest fix. */
const RouteButtons = ({ tripId, userId, isStale }) => {
  const store = useStore();
  const { routeApps, crashReporter } = useServices();
  const name = useSelector((state) => selectMemberName(state, tripId, userId));
  const hasFix = useSelector((state) => selectFix(state, userId) !== undefined);
  const [appNames, setAppNames] = useState(null);

  useEffect(() => {
    routeApps.listAppNames().then(setAppNames, (error) => {
      crashReporter.captureException(error);
      setAppNames([]);
    });
  }, [crashReporter, routeApps]);

  const openRoute = async (appName) => {
    const state = store.getState();
    try {
      await routeApps.openRoute(appName, {
        destination: selectFix(state, userId),
        isWalking: selectTrip(state, tripId).mode === "hike",
      });
    } catch {
      // The error's message contains the coordinates, so it is not reported.
      store.dispatch(displayToast({ text: `Couldn't open ${appName}`, tone: "error" }));
    }
  };

  const unavailableText =
    (!hasFix && `You can get a route once ${name} shares a location.`) ||
    (appNames?.length === 0 && "Install Google Maps or Waze to get a route.");

  return (
    <View style={styles.section}>
      <AppText role="heading" aria-level={3} variant="label">
        {isStale ? `Route to where ${name} was last seen` : `Route to ${name}`}
      </AppText>
      {unavailableText ? (
        <AppText variant="small" color={palette.textMuted}>
          {unavailableText}
        </AppText>
      ) : (
        appNames?.map((appName) => (
          <Button
            key={appName}
            title={appName}
            icon={Navigation}
            variant="secondary"
            onPress={() => openRoute(appName)}
          />
        ))
      )}
    </View>
  );
};

export default RouteButtons;

const styles = StyleSheet.create({
  section: { gap: 8, marginTop: 4 },
});
