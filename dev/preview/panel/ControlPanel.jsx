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

const CARD_GAP = 12;

const ControlPanel = ({ onClose }) => (
  <ScrollView contentContainerStyle={styles.content}>
    <View style={styles.header}>
      <Wordmark caption="Development preview of the phone app" />
      {onClose && (
        <IconButton icon={X} label="Close the panel" variant="floating" onPress={onClose} />
      )}
    </View>
    <View style={styles.columns}>
      <View style={styles.column}>
        <DemoCard onStarted={onClose} />
        <GuestCard />
        <BillingCard />
      </View>
      <View style={styles.column}>
        <LocationCard />
        <NetworkCard />
        <ClockCard />
      </View>
    </View>
  </ScrollView>
);

export default ControlPanel;

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: 20, padding: metrics.gutter },
  header: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: 8 },
  columns: { flexDirection: "row", flexWrap: "wrap", gap: CARD_GAP },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 330, gap: CARD_GAP },
});
