import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Smartphone from "lucide-react-native/icons/smartphone";
import { useDispatch, useSelector } from "react-redux";
import IconButton from "@components/IconButton";
import useTripMenu from "@hooks/useTripMenu";
import { selectTrip } from "@redux/selectors/tripSelectors";
import { selectSettings, settingsChanged } from "@redux/slices/settingsSlice";
import { displayToast } from "@redux/slices/toastSlice";
import useAppLink from "../hooks/useAppLink";

const TripMenuButton = ({ tripId }) => {
  const dispatch = useDispatch();
  const code = useSelector((state) => selectTrip(state, tripId)?.code);
  const appLink = useAppLink(code);
  const { incomingTone } = useSelector(selectSettings);
  const nextToneState = incomingTone ? "off" : "on";

  const toggleIncomingTone = () => {
    dispatch(settingsChanged({ incomingTone: !incomingTone }));
    dispatch(displayToast({ text: `Incoming tone is ${nextToneState}`, tone: "success" }));
  };

  const openApp = () => {
    appLink.onPress();
    window.location.assign(appLink.href);
  };

  const openTripMenu = useTripMenu(tripId, [
    {
      label: "Open in the app",
      description: "Stay visible with the screen off",
      icon: Smartphone,
      onPress: openApp,
    },
    {
      label: `Turn ${nextToneState} the incoming tone`,
      description: "A short beep before someone speaks",
      icon: incomingTone ? BellOff : Bell,
      onPress: toggleIncomingTone,
    },
  ]);

  return <IconButton icon={Ellipsis} label="Trip menu" onPress={openTripMenu} />;
};

export default TripMenuButton;
