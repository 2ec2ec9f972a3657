import MapIcon from "lucide-react-native/icons/map";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Mic from "lucide-react-native/icons/mic";
import { StyleSheet, View } from "react-native";
import palette from "@assets/palette";
import AppText from "@components/AppText";
import IconCircle from "@components/IconCircle";
import Wordmark from "./Wordmark";

const FEATURES = [
  { icon: MapIcon, text: "See who's on the way and who has arrived" },
  { icon: Mic, text: "Hold one button to talk to everyone" },
  { icon: MessageCircle, text: "Chat that waits out a lost signal" },
];

/** Tells a first-time guest what they are joining. */
const ProductSummary = () => (
  <View style={styles.summary}>
    <Wordmark caption="No app or account needed" />
    <AppText variant="display" style={styles.tagline}>
      {"See your crew.\nTalk to your crew."}
    </AppText>
    {FEATURES.map(({ icon, text }) => (
      <View key={text} style={styles.feature}>
        <IconCircle icon={icon} backgroundColor={palette.surface} />
        <AppText style={styles.featureText}>{text}</AppText>
      </View>
    ))}
  </View>
);

export default ProductSummary;

const styles = StyleSheet.create({
  summary: { width: 380, gap: 12 },
  tagline: { marginVertical: 20, fontSize: 44, lineHeight: 52 },
  feature: { flexDirection: "row", alignItems: "center", gap: 12 },
  featureText: { flex: 1 },
});
