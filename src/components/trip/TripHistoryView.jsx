import { useSelector } from "react-redux";
import { selectTrip } from "@redux/selectors/tripSelectors";
import ChatPanel from "../chat/ChatPanel";
import ScreenHeader from "../layout/ScreenHeader";
import ScreenLayout from "../layout/ScreenLayout";

/** The read-only chat of a trip in phase ENDED or REMOVED. */
const TripHistoryView = ({ tripId, onBack }) => {
  const trip = useSelector((state) => selectTrip(state, tripId));

  return (
    <ScreenLayout isScrollable={false} header={<ScreenHeader title={trip?.name} onBack={onBack} />}>
      {trip && <ChatPanel isVisible tripId={tripId} />}
    </ScreenLayout>
  );
};

export default TripHistoryView;
