import MapPin from "lucide-react-native/icons/map-pin";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import palette from "@assets/palette";
import { selectLocationPermission } from "@redux/slices/locationSlice";
import AppText from "../AppText";
import IconCircle from "../IconCircle";

const PRIVACY_TEXT = "Only this crew sees it, and only until you leave or the trip ends.";
const TEXTS_BY_PERMISSION = {
  prompt: `Next we'll ask for your location. ${PRIVACY_TEXT}`,
  granted: `You'll share your location. ${PRIVACY_TEXT}`,
  denied: `Allow your location to appear on the map. ${PRIVACY_TEXT}`,
};

/** Precedes the system's location prompt, which appears when a trip becomes live. */
const LocationExplanation = () => {
  const permission = useSelector(selectLocationPermission) ?? "prompt";

  return (
    <View style={styles.row}>
      <IconCircle icon={MapPin} />
      <AppText variant="small" color={palette.textMuted} style={styles.text}>
        {TEXTS_BY_PERMISSION[permission]}
      </AppText>
    </View>
  );
};

export default LocationExplanation;

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1 },
});
