import { useIsFocused } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import TripChatTab from "@components/trip/TripChatTab";
import TripScreenHeader from "./TripScreenHeader";

/** While `isCovered`, arriving messages stay unread. */
const TripChatScreen = ({ tripId, isCovered }) => {
  const isFocused = useIsFocused();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <TripChatTab
        tripId={tripId}
        header={<TripScreenHeader tripId={tripId} />}
        isVisible={isFocused && !isCovered}
      />
    </KeyboardAvoidingView>
  );
};

export default TripChatScreen;

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
