import { useFocusEffect } from "@react-navigation/native";
import Copy from "lucide-react-native/icons/copy";
import Share from "lucide-react-native/icons/share";
import { useCallback } from "react";
import { useDispatch, useSelector } from "react-redux";
import { buildJoinLink } from "@common/joinCode";
import Button from "@components/Button";
import ButtonRow from "@components/ButtonRow";
import ScreenHeader from "@components/layout/ScreenHeader";
import ScreenLayout from "@components/layout/ScreenLayout";
import InviteCard from "@components/trip/InviteCard";
import useServices from "@hooks/useServices";
import { selectTrip, selectTripPhase, TripPhase } from "@redux/selectors/tripSelectors";
import { displayToast } from "@redux/slices/toastSlice";
import routeNames from "@utils/routeNames";

/** Always opens above its trip. */
const ShareScreen = ({ navigation, route }) => {
  const { tripId } = route.params;
  const dispatch = useDispatch();
  const { serverUrl, clipboard, share } = useServices();
  const trip = useSelector((state) => selectTrip(state, tripId));
  const isActive = useSelector((state) => selectTripPhase(state, tripId) === TripPhase.ACTIVE);

  useFocusEffect(
    useCallback(() => {
      if (!isActive) navigation.goBack();
    }, [isActive, navigation]),
  );
  if (!trip) return null;
  const link = buildJoinLink(serverUrl, trip.code);

  const copyLink = async () => {
    try {
      await clipboard.copyText(link);
      dispatch(displayToast({ text: "Link copied", tone: "success" }));
    } catch {
      dispatch(
        displayToast({ text: "Couldn't copy the link. Use the code instead.", tone: "error" }),
      );
    }
  };

  const shareLink = async () => {
    try {
      await share.shareLink({
        title: trip.name,
        message: `Join "${trip.name}" on Roamcall with the code ${trip.code}`,
        url: link,
      });
    } catch {
      // Without a share sheet, the user can still paste the link.
      await copyLink();
    }
  };

  return (
    <ScreenLayout
      header={<ScreenHeader title="Invite your crew" onClose={navigation.goBack} />}
      footer={
        <Button
          title="Open the map"
          onPress={() => navigation.popTo(routeNames.TRIP, { tripId, screen: routeNames.TRIP_MAP })}
        />
      }
    >
      <InviteCard trip={trip} link={link} />
      <ButtonRow
        buttons={[
          { title: "Copy", icon: Copy, variant: "secondary", onPress: copyLink },
          { title: "Share", icon: Share, variant: "secondary", onPress: shareLink },
        ]}
      />
    </ScreenLayout>
  );
};

export default ShareScreen;
