import LocateOff from "lucide-react-native/icons/locate-off";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import palette from "@assets/palette";
import usePermissionHelp from "@hooks/usePermissionHelp";
import useServices from "@hooks/useServices";
import { selectIsSocketLive } from "@redux/slices/connectionSlice";
import {
  locationPauseChanged,
  selectIsEnabledOnServer,
  selectIsLocationPaused,
  selectIsWatchStalled,
  selectLocationPermission,
} from "@redux/slices/locationSlice";
import AppText from "../AppText";
import Button from "../Button";

const selectHiddenDescription = (state, tripId) =>
  selectIsEnabledOnServer(state, tripId) && !selectIsSocketLive(state, tripId)
    ? "Your last position is removed once you're back online."
    : "Your crew can't see you.";

const selectSharingState = (state, tripId) => {
  if (selectIsLocationPaused(state, tripId)) return "paused";
  return selectIsWatchStalled(state) ? "stalled" : selectLocationPermission(state);
};

/** Says why the crew cannot see the user, with the action that fixes it. Otherwise it is empty. */
const LocationNotice = ({ tripId, style }) => {
  const dispatch = useDispatch();
  const { permissions } = useServices();
  const openPermissionHelp = usePermissionHelp();
  const sharingState = useSelector((state) => selectSharingState(state, tripId));
  const hiddenDescription = useSelector((state) => selectHiddenDescription(state, tripId));

  const notice = {
    paused: {
      icon: MapPinOff,
      title: "Location paused",
      description: hiddenDescription,
      action: {
        title: "Resume",
        onPress: () => dispatch(locationPauseChanged({ tripId, isPaused: false })),
      },
    },
    denied: {
      icon: MapPinOff,
      title: "Location off",
      description: hiddenDescription,
      action: {
        title: permissions.openSettings ? "Settings" : "Turn on",
        onPress: () => openPermissionHelp("location"),
      },
    },
    prompt: {
      icon: MapPin,
      title: "Allow location to appear on the map",
      description: "Only this crew sees it.",
    },
    stalled: {
      icon: LocateOff,
      title: "Looking for your location…",
      description: "Check that location is on for this device.",
    },
  }[sharingState];
  if (!notice) return null;

  return (
    <View testID="location-notice" aria-live="polite" style={[styles.notice, style]}>
      <notice.icon size={20} color={palette.primary} />
      <View style={styles.text}>
        <AppText variant="label">{notice.title}</AppText>
        <AppText variant="caption" color={palette.textMuted}>
          {notice.description}
        </AppText>
      </View>
      {notice.action && <Button variant="secondary" size="small" {...notice.action} />}
    </View>
  );
};

export default LocationNotice;

const styles = StyleSheet.create({
  notice: {
    minHeight: 58,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: 6,
    paddingLeft: 14,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: 29,
    backgroundColor: palette.surface,
  },
  text: { flex: 1 },
});
