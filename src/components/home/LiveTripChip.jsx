import MapPinOff from "lucide-react-native/icons/map-pin-off";
import Navigation from "lucide-react-native/icons/navigation";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useSelector } from "react-redux";
import palette from "@assets/palette";
import { selectIsSocketOffline } from "@redux/slices/connectionSlice";
import { selectIsSharingLocation } from "@redux/slices/locationSlice";
import Chip from "../Chip";

const SHARING = { icon: Navigation, label: "Sharing location", color: palette.success };
const LOCATION_OFF = { icon: MapPinOff, label: "Live · Location off", color: palette.textMuted };
const OFFLINE = { icon: WifiOff, label: "Live · No connection", color: palette.textMuted };

const LiveTripChip = ({ tripId }) => {
  const chipProps = useSelector((state) => {
    if (selectIsSocketOffline(state, tripId)) return OFFLINE;
    return selectIsSharingLocation(state) ? SHARING : LOCATION_OFF;
  });

  return <Chip size="small" backgroundColor={palette.surface} {...chipProps} />;
};

export default LiveTripChip;
