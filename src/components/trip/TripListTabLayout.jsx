import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import palette from "@assets/palette";
import TalkBar from "../ptt/TalkBar";
import ConnectionBanner from "./ConnectionBanner";
import { TAB_BAR_OVERLAP } from "./TripTabBar";

/** The layout of the Crew and Chat tabs. */
const TripListTabLayout = ({ tripId, header, children }) => {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.tab, { paddingTop: insets.top + 8 }]}>
      {header}
      <ConnectionBanner tripId={tripId} />
      {children}
      <TalkBar tripId={tripId} />
    </View>
  );
};

export default TripListTabLayout;

const styles = StyleSheet.create({
  tab: { flex: 1, paddingBottom: TAB_BAR_OVERLAP, backgroundColor: palette.surface },
});
