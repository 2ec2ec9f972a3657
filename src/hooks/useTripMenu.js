import CircleStop from "lucide-react-native/icons/circle-stop";
import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useDispatch, useSelector } from "react-redux";
import { selectIsTripOwner, selectTrip } from "@redux/selectors/tripSelectors";
import { locationPauseChanged, selectIsLocationPaused } from "@redux/slices/locationSlice";
import { closeTrip } from "@redux/thunks/tripThunks";
import useDialogs from "./useDialogs";
import useLeaveTrip from "./useLeaveTrip";
import useNewCodeOffer from "./useNewCodeOffer";
import useRetriedRequest from "./useRetriedRequest";

/** Returns the function that opens the trip menu. `additionalItems` are listed first. */
const useTripMenu = (tripId, additionalItems = []) => {
  const dispatch = useDispatch();
  const { confirmAction, openMenu } = useDialogs();
  const runRequest = useRetriedRequest();
  const leaveTrip = useLeaveTrip(tripId);
  const offerNewCode = useNewCodeOffer(tripId);
  const tripName = useSelector((state) => selectTrip(state, tripId)?.name);
  const isOwner = useSelector((state) => selectIsTripOwner(state, tripId));
  const isPaused = useSelector((state) => selectIsLocationPaused(state, tripId));

  const replaceCode = () =>
    offerNewCode({
      title: "Get a new code?",
      message: "The current code and link will stop working. Everyone in the trip stays in it.",
    });

  const endTrip = async () => {
    const isConfirmed = await confirmAction({
      title: "End this trip?",
      message: "Location sharing and voice stop for everyone. The chat stays readable.",
      confirmLabel: "End trip",
      isDestructive: true,
    });
    if (isConfirmed) await runRequest(closeTrip({ tripId }));
  };

  const pauseItem = {
    label: isPaused ? "Resume my location" : "Pause my location",
    description: isPaused ? "Your crew sees you again" : "You can still talk and chat",
    icon: isPaused ? MapPin : MapPinOff,
    onPress: () => dispatch(locationPauseChanged({ tripId, isPaused: !isPaused })),
  };
  const ownerItems = [
    {
      label: "New code",
      description: "The old code and link stop working",
      icon: KeyRound,
      onPress: replaceCode,
    },
    { label: "End trip", icon: CircleStop, isDestructive: true, onPress: endTrip },
  ];
  const memberItems = [{ label: "Leave", icon: LogOut, isDestructive: true, onPress: leaveTrip }];

  return () =>
    openMenu({
      title: tripName,
      items: [...additionalItems, pauseItem, ...(isOwner ? ownerItems : memberItems)],
    });
};

export default useTripMenu;
