import { useState } from "react";
import { StyleSheet, View } from "react-native";
import TripEndedView from "@components/trip/TripEndedView";
import TripHistoryView from "@components/trip/TripHistoryView";

const PastTripView = ({ tripId, onClose }) => {
  const [isChatOpen, setIsChatOpen] = useState(false);

  return (
    <View style={styles.column}>
      {isChatOpen ? (
        <TripHistoryView tripId={tripId} onBack={() => setIsChatOpen(false)} />
      ) : (
        <TripEndedView
          tripId={tripId}
          closeLabel="Join another trip"
          onClose={onClose}
          onOpenChat={() => setIsChatOpen(true)}
        />
      )}
    </View>
  );
};

export default PastTripView;

const styles = StyleSheet.create({
  column: { flex: 1, width: "100%", maxWidth: 640, alignSelf: "center" },
});
