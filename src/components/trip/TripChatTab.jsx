import ChatPanel from "../chat/ChatPanel";
import TripListTabLayout from "./TripListTabLayout";

const TripChatTab = ({ tripId, header, isVisible }) => (
  <TripListTabLayout tripId={tripId} header={header}>
    <ChatPanel tripId={tripId} isVisible={isVisible} />
  </TripListTabLayout>
);

export default TripChatTab;
