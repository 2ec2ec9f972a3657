import ChevronDown from "lucide-react-native/icons/chevron-down";
import Clock from "lucide-react-native/icons/clock";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { modeIcons } from "@assets/icons";
import { TRIP_MODES } from "@common/tripModes";
import useDialogs from "@hooks/useDialogs";
import useRetriedRequest from "@hooks/useRetriedRequest";
import useTimeLeftText from "@hooks/useTimeLeftText";
import { selectIsTripOwner, selectTrip } from "@redux/selectors/tripSelectors";
import { updateTrip } from "@redux/thunks/tripThunks";
import Chip from "../Chip";

/** The time-left chip and the owner's mode switch. */
const TripChips = ({ tripId }) => {
  const { openMenu } = useDialogs();
  const runRequest = useRetriedRequest();
  const trip = useSelector((state) => selectTrip(state, tripId));
  const isOwner = useSelector((state) => selectIsTripOwner(state, tripId));
  const timeLeftText = useTimeLeftText(trip);
  if (!timeLeftText && !isOwner) return null;

  const openModeMenu = () =>
    openMenu({
      title: "Trip mode",
      items: Object.entries(TRIP_MODES).map(([mode, { label, intervalMs }]) => ({
        label,
        description: `Positions update every ${intervalMs / 1000} s`,
        icon: modeIcons[mode],
        isSelected: mode === trip.mode,
        onPress: () => mode !== trip.mode && runRequest(updateTrip({ tripId, mode })),
      })),
    });

  return (
    <View style={styles.chips}>
      {timeLeftText && <Chip isFloating icon={Clock} label={timeLeftText} />}
      {isOwner && (
        <Chip
          isFloating
          icon={modeIcons[trip.mode]}
          trailingIcon={ChevronDown}
          label={TRIP_MODES[trip.mode].label}
          aria-label={`Trip mode: ${TRIP_MODES[trip.mode].label}`}
          onPress={openModeMenu}
        />
      )}
    </View>
  );
};

export default TripChips;

const styles = StyleSheet.create({
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
    pointerEvents: "box-none",
  },
});
