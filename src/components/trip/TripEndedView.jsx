import MessageCircle from "lucide-react-native/icons/message-circle";
import { useDispatch, useSelector } from "react-redux";
import { TripEndedIllustration } from "@assets/illustrations";
import { tripDiscarded } from "@redux/lifecycleActions";
import { selectUnsentMessageCount } from "@redux/selectors/chatSelectors";
import {
  selectIsTripOwner,
  selectTrip,
  selectTripPhase,
  TripPhase,
} from "@redux/selectors/tripSelectors";
import Button from "../Button";
import EmptyState from "../EmptyState";
import ScreenLayout from "../layout/ScreenLayout";

const describeEnding = ({ name, closedReason }, { isRemoved, isOwner }) => {
  if (isRemoved) return `The owner removed you from “${name}”.`;
  if (closedReason === "expired") return `“${name}” reached its time limit.`;
  if (closedReason === "owner") return `${isOwner ? "You" : "The owner"} ended “${name}”.`;
  return `“${name}” is over.`;
};

/** The screen for a trip in phase ENDED or REMOVED. Closing it discards a REMOVED trip. */
const TripEndedView = ({ tripId, closeLabel, onClose, onOpenChat }) => {
  const dispatch = useDispatch();
  const trip = useSelector((state) => selectTrip(state, tripId));
  const isRemoved = useSelector((state) => selectTripPhase(state, tripId) === TripPhase.REMOVED);
  const isOwner = useSelector((state) => selectIsTripOwner(state, tripId));
  const hasUnsentMessages = useSelector((state) => selectUnsentMessageCount(state, tripId) > 0);

  const closeView = () => {
    onClose();
    if (isRemoved) dispatch(tripDiscarded({ tripId }));
  };

  return (
    <ScreenLayout
      footer={
        <>
          <Button title={closeLabel} onPress={closeView} />
          {(hasUnsentMessages || !isRemoved) && (
            <Button
              variant="secondary"
              icon={MessageCircle}
              title={hasUnsentMessages ? "See unsent messages" : "Read the chat"}
              onPress={() => onOpenChat()}
            />
          )}
        </>
      }
    >
      <EmptyState
        illustration={TripEndedIllustration}
        title={isRemoved ? "You were removed" : "Trip ended"}
        description={`${describeEnding(trip, { isRemoved, isOwner })} This crew no longer sees your location.`}
      />
    </ScreenLayout>
  );
};

export default TripEndedView;
