import { useNavigation } from "@react-navigation/native";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Flag from "lucide-react-native/icons/flag";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useSelector } from "react-redux";
import IconButton from "@components/IconButton";
import TripHeader from "@components/trip/TripHeader";
import useTripMenu from "@hooks/useTripMenu";
import { selectIsTripOwner, selectTrip } from "@redux/selectors/tripSelectors";
import routeNames from "@utils/routeNames";

/** The header of the three trip tabs, connected to the navigator. */
const TripScreenHeader = ({ tripId, isFloating = false }) => {
  const navigation = useNavigation();
  const isOwner = useSelector((state) => selectIsTripOwner(state, tripId));
  const destinationName = useSelector((state) => selectTrip(state, tripId)?.destination?.name);

  const destinationItem = {
    label: destinationName ? "Change destination" : "Set destination",
    description: destinationName,
    icon: Flag,
    onPress: () => navigation.navigate(routeNames.TRIP_DESTINATION, { tripId }),
  };
  const openTripMenu = useTripMenu(tripId, isOwner ? [destinationItem] : []);

  return (
    <TripHeader tripId={tripId} isFloating={isFloating} onBack={navigation.popToTop}>
      <IconButton
        icon={UserPlus}
        label="Invite"
        onPress={() => navigation.navigate(routeNames.SHARE, { tripId })}
      />
      <IconButton icon={Ellipsis} label="Trip menu" onPress={openTripMenu} />
    </TripHeader>
  );
};

export default TripScreenHeader;
