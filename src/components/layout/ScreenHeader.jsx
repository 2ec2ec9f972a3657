import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import metrics from "@assets/metrics";
import AppText from "../AppText";
import IconButton from "../IconButton";

/** Shows a Back button for `onBack` or a Close button for `onClose`. */
const ScreenHeader = ({ title, onBack, onClose }) => (
  <View style={styles.header}>
    <View style={styles.side}>
      {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={() => onBack()} />}
      {onClose && <IconButton icon={X} label="Close" onPress={() => onClose()} />}
    </View>
    {Boolean(title) && (
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
    )}
    <View style={styles.side} />
  </View>
);

export default ScreenHeader;

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: metrics.gutter,
    paddingVertical: 8,
  },
  side: { width: metrics.minTargetSize, minHeight: metrics.minTargetSize },
  title: { flex: 1, textAlign: "center" },
});
