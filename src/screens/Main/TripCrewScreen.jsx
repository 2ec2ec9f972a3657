import TripCrewTab from "@components/trip/TripCrewTab";
import TripScreenHeader from "./TripScreenHeader";

const TripCrewScreen = ({ tripId, onSelectMember }) => (
  <TripCrewTab
    tripId={tripId}
    header={<TripScreenHeader tripId={tripId} />}
    onSelectMember={onSelectMember}
  />
);

export default TripCrewScreen;
