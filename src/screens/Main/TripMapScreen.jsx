import TripMapTab from "@components/trip/TripMapTab";
import TripScreenHeader from "./TripScreenHeader";

const TripMapScreen = ({ tripId, onSelectMember }) => (
  <TripMapTab
    hasGloveButton
    tripId={tripId}
    header={<TripScreenHeader isFloating tripId={tripId} />}
    onSelectMember={onSelectMember}
  />
);

export default TripMapScreen;
