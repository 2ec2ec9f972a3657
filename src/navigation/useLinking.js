import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { Linking } from "react-native";
import { useStore } from "react-redux";
import useOpenTrip from "@hooks/useOpenTrip";
import useServices from "@hooks/useServices";
import { selectLiveTrip } from "@redux/selectors/tripSelectors";
import { settingsChanged } from "@redux/slices/settingsSlice";
import routeNames from "@utils/routeNames";
import parseJoinLink from "./parseJoinLink";

/**
 * Opens join links and pressed chat notifications, at launch and afterwards. Their destination
 * depends on the store and may need a confirmation, which NavigationContainer's `linking` option
 * cannot express.
 */
const useLinking = () => {
  const navigation = useNavigation();
  const store = useStore();
  const { serverUrl, notifications, crashReporter } = useServices();
  const openTrip = useOpenTrip();

  const exitGloveMode = () => store.dispatch(settingsChanged({ gloveMode: false }));

  const openUrl = useEffectEvent((url) => {
    const code = url && parseJoinLink(url, serverUrl);
    if (!code) return;
    const liveTrip = selectLiveTrip(store.getState());
    if (liveTrip?.code === code) {
      openTrip(liveTrip.id);
      return;
    }
    exitGloveMode();
    navigation.navigate(routeNames.JOIN, { code });
  });

  const openChat = useEffectEvent((press) => {
    if (!press) return;
    exitGloveMode();
    openTrip(press.tripId, routeNames.TRIP_CHAT);
  });

  useEffect(() => {
    Promise.all([
      Linking.getInitialURL().then((url) => openUrl(url)),
      notifications.getInitialPress().then((press) => openChat(press)),
    ]).catch((error) => crashReporter.captureException(error));

    const urlSubscription = Linking.addEventListener("url", ({ url }) => openUrl(url));
    const unsubscribeFromPress = notifications.subscribeToPress((press) => openChat(press));
    return () => {
      urlSubscription.remove();
      unsubscribeFromPress();
    };
  }, [crashReporter, notifications]);
};

export default useLinking;
