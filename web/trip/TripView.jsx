import { useSelector } from "react-redux";
import { selectLiveTripId, selectTrip } from "@redux/selectors/tripSelectors";
import { selectUnreadCount } from "@redux/selectors/chatSelectors";
import useDocumentTitle from "../hooks/useDocumentTitle";
import LiveTripView from "./LiveTripView";
import PastTripView from "./PastTripView";

/** Shows the live trip, or a trip in phase ENDED or REMOVED, which `onClose` dismisses. */
const TripView = ({ tripId, onClose }) => {
  const isLive = useSelector(selectLiveTripId) === tripId;
  const name = useSelector((state) => selectTrip(state, tripId)?.name);
  const unreadCount = useSelector((state) => selectUnreadCount(state, tripId));
  useDocumentTitle(unreadCount > 0 ? `(${unreadCount}) ${name}` : name);

  return isLive ? (
    <LiveTripView tripId={tripId} />
  ) : (
    <PastTripView tripId={tripId} onClose={onClose} />
  );
};

export default TripView;
