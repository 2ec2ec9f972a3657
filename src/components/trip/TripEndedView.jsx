import MessageCircle from "lucide-react-native/icons/message-circle";
import { useDispatch, useSelector } from "react-redux";
import { TripEndedIllustration } from "@assets/illustrations";
import useDialogs from "@hooks/useDialogs";
import { tripDiscarded } from "@redux/lifecycleActions";
import { selectUnsentMessageCount } from "@redux/selectors/chatSelectors";
import {
  selectIsTripOwner,
  selectTrip,
  selectTripPhase,
  TripPhase,
} from "@redux/selectors/tripSelectors";
import describeMessageLoss from "@utils/describeMessageLoss";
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
  const { confirmAction } = useDialogs();
  const trip = useSelector((state) => selectTrip(state, tripId));
  const isRemoved = useSelector((state) => selectTripPhase(state, tripId) === TripPhase.REMOVED);
  const isOwner = useSelector((state) => selectIsTripOwner(state, tripId));
  const unsentCount = useSelector((state) => selectUnsentMessageCount(state, tripId));
  const hasUnsentMessages = unsentCount > 0;

  const confirmMessageLoss = () =>
    confirmAction({
      title: "Close this trip?",
      message: describeMessageLoss(unsentCount),
      confirmLabel: "Close trip",
      isDestructive: true,
    });

  const closeView = async () => {
    if (isRemoved && hasUnsentMessages && !(await confirmMessageLoss())) return;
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
