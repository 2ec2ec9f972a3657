import { useState } from "react";
import { StyleSheet, View } from "react-native";
import TripEndedView from "@components/trip/TripEndedView";
import TripHistoryView from "@components/trip/TripHistoryView";
import useIsWideWindow from "../hooks/useIsWideWindow";
import wideWindowStyles from "../wideWindowStyles";

const PastTripView = ({ tripId, onClose }) => {
  const isWideWindow = useIsWideWindow();
  const [isChatOpen, setIsChatOpen] = useState(false);

  return (
    <View style={[styles.fill, isWideWindow && styles.widePage]}>
      <View style={[styles.fill, isWideWindow && styles.card]}>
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
    </View>
  );
};

export default PastTripView;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  widePage: wideWindowStyles.page,
  card: { ...wideWindowStyles.card, width: 480, maxHeight: 680, padding: 8 },
});
