import LocateOff from "lucide-react-native/icons/locate-off";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { StyleSheet, useWindowDimensions, View } from "react-native";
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

const MIN_SUMMARY_WIDTH = 140;
/** The notice does not scroll, so larger text would cover the map and displace the crew list. */
const MAX_FONT_SCALE = 1.5;

const selectHiddenDescription = (state, tripId) => {
  if (!selectIsEnabledOnServer(state, tripId)) return "Your crew can't see you.";
  return selectIsSocketLive(state, tripId)
    ? "Taking you off the map…"
    : "Your last position is removed once you're back online.";
};

const selectSharingState = (state, tripId) => {
  if (selectIsLocationPaused(state, tripId)) return "paused";
  return selectIsWatchStalled(state) ? "stalled" : selectLocationPermission(state);
};

/** Says why the crew cannot see the user, with the action that fixes it. Otherwise it is empty. */
const LocationNotice = ({ tripId, style }) => {
  const dispatch = useDispatch();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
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
      description: "Check that precise location is on.",
    },
  }[sharingState];
  if (!notice) return null;

  return (
    <View testID="location-notice" aria-live="polite" style={[styles.notice, style]}>
      <View style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}>
        <notice.icon size={20} color={palette.primary} />
        <View style={styles.text}>
          <AppText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {notice.title}
          </AppText>
          <AppText
            variant="caption"
            color={palette.textMuted}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {notice.description}
          </AppText>
        </View>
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
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "flex-end",
    rowGap: 4,
    padding: 6,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: 29,
    backgroundColor: palette.surface,
  },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingLeft: 8,
    paddingRight: 4,
  },
  text: { flex: 1 },
});
