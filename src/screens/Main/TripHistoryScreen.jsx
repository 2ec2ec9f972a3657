import TripHistoryView from "@components/trip/TripHistoryView";

const TripHistoryScreen = ({ navigation, route }) => (
  <TripHistoryView tripId={route.params.tripId} onBack={navigation.goBack} />
);

export default TripHistoryScreen;
