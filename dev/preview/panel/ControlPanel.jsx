import X from "lucide-react-native/icons/x";
import { ScrollView, StyleSheet, View } from "react-native";
import metrics from "@assets/metrics";
import IconButton from "@components/IconButton";
import Wordmark from "../../../web/components/Wordmark";
import BillingCard from "./BillingCard";
import ClockCard from "./ClockCard";
import DemoCard from "./DemoCard";
import GuestCard from "./GuestCard";
import LocationCard from "./LocationCard";
import NetworkCard from "./NetworkCard";

const ControlPanel = ({ onClose }) => (
  <ScrollView contentContainerStyle={styles.content}>
    <View style={styles.header}>
      <Wordmark caption="Preview of the phone app" />
      {onClose && (
        <IconButton icon={X} label="Close the panel" variant="floating" onPress={onClose} />
      )}
    </View>
    <View style={styles.cards}>
      <DemoCard onStarted={onClose} />
      <GuestCard />
      <LocationCard />
      <NetworkCard />
      <ClockCard />
      <BillingCard />
    </View>
  </ScrollView>
);

export default ControlPanel;

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: 20, padding: metrics.gutter },
  header: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: 8 },
  cards: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
});
