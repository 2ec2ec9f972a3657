import Check from "lucide-react-native/icons/check";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import Navigation from "lucide-react-native/icons/navigation";
import Pause from "lucide-react-native/icons/pause";
import WifiOff from "lucide-react-native/icons/wifi-off";
import palette, { statusColors } from "@assets/palette";
import { MemberStatus } from "@common/protocol";

const createAppearance = (status, label, icon, backgroundColor) => ({
  label,
  icon,
  color: statusColors[status],
  backgroundColor,
});

const { ON_THE_WAY, ARRIVED, IDLE, OFFLINE } = MemberStatus;
const APPEARANCES = {
  [ON_THE_WAY]: createAppearance(ON_THE_WAY, "On the way", Navigation, palette.secondarySurface),
  [ARRIVED]: createAppearance(ARRIVED, "Arrived", Check, palette.successSurface),
  [IDLE]: createAppearance(IDLE, "Idle", Pause, palette.accentSurface),
  [OFFLINE]: createAppearance(OFFLINE, "Offline", WifiOff, palette.surfaceMuted),
};
const LOCATION_OFF_APPEARANCE = { ...APPEARANCES[OFFLINE], label: "Location off", icon: MapPinOff };

/** Returns the constant `{label, icon, color, backgroundColor}` for a member's status. */
const getStatusAppearance = ({ status, locationEnabled }) =>
  locationEnabled ? (APPEARANCES[status] ?? APPEARANCES[OFFLINE]) : LOCATION_OFF_APPEARANCE;

export default getStatusAppearance;
