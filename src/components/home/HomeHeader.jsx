import Settings from "lucide-react-native/icons/settings";
import { StyleSheet, View } from "react-native";
import metrics from "@assets/metrics";
import AppText from "../AppText";
import IconButton from "../IconButton";

const HomeHeader = ({ onOpenSettings }) => (
  <View style={styles.header}>
    <AppText role="heading" variant="display">
      Roamcall
    </AppText>
    <IconButton icon={Settings} label="Settings" onPress={onOpenSettings} />
  </View>
);

export default HomeHeader;

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: metrics.gutter,
    paddingVertical: 8,
  },
});
