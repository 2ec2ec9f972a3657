import { StyleSheet } from "react-native";
import metrics from "@assets/metrics";
import CrewList from "../crew/CrewList";
import LocationNotice from "../crew/LocationNotice";
import TripListTabLayout from "./TripListTabLayout";

const TripCrewTab = ({ tripId, header, onSelectMember }) => (
  <TripListTabLayout tripId={tripId} header={header}>
    <LocationNotice tripId={tripId} style={styles.notice} />
    <CrewList tripId={tripId} onSelectMember={onSelectMember} />
  </TripListTabLayout>
);

export default TripCrewTab;

const styles = StyleSheet.create({
  notice: { marginHorizontal: metrics.gutter, marginVertical: 6 },
});
