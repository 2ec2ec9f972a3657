import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import metrics from "@assets/metrics";
import LocationNotice from "../crew/LocationNotice";
import TripMap from "../map/TripMap";
import TalkControls from "../ptt/TalkControls";
import ConnectionBanner from "./ConnectionBanner";
import TripChips from "./TripChips";
import { TAB_BAR_OVERLAP } from "./TripTabBar";

/** The space below the talk controls that keeps the map's attribution visible. */
const ATTRIBUTION_CLEARANCE = 20;
/** The talk button and the speaker pill. It is constant, so that a transmission moves no camera. */
const TALK_CONTROLS_HEIGHT = 142;

/**
 * The map with its floating controls. Without `header` it is the map pane of the wide layout, which
 * has no chips and no tab bar. `notice` is shown under the chips.
 */
const TripMapTab = ({ tripId, header, notice, hasGloveButton = false, onSelectMember }) => {
  const safeAreaInsets = useSafeAreaInsets();
  const [topInset, setTopInset] = useState(0);
  const hiddenHeight = header ? TAB_BAR_OVERLAP : 0;
  const controlsBottom = hiddenHeight + ATTRIBUTION_CLEARANCE;
  const insets = useMemo(
    () => ({
      top: topInset,
      bottom: controlsBottom + TALK_CONTROLS_HEIGHT,
      attribution: hiddenHeight,
    }),
    [topInset, controlsBottom, hiddenHeight],
  );
  const noticesStyle = [styles.column, styles.notices, !header && styles.centeredNotices];

  return (
    <View style={styles.tab}>
      <View style={styles.overlay}>
        <View
          style={[styles.column, { paddingTop: safeAreaInsets.top + 8 }]}
          // A hidden tab is laid out with a height of 0.
          onLayout={({ nativeEvent: { layout } }) =>
            layout.height > 0 && setTopInset(layout.height)
          }
        >
          {header}
          <View style={noticesStyle}>
            {header && <TripChips tripId={tripId} />}
            {notice}
            <LocationNotice tripId={tripId} style={metrics.shadow} />
          </View>
        </View>
        {/* Not part of the inset, because the camera must not move to tiles that cannot load. */}
        <View style={noticesStyle}>
          <ConnectionBanner isFloating tripId={tripId} />
        </View>
      </View>
      <TripMap tripId={tripId} insets={insets} onSelectMember={onSelectMember} />
      <View style={[styles.overlay, { bottom: controlsBottom }]}>
        <TalkControls tripId={tripId} hasGloveButton={hasGloveButton} />
      </View>
    </View>
  );
};

export default TripMapTab;

const styles = StyleSheet.create({
  tab: { flex: 1, isolation: "isolate" },
  overlay: {
    position: "absolute",
    zIndex: 1,
    left: 0,
    right: 0,
    gap: 6,
    pointerEvents: "box-none",
  },
  column: { gap: 6, pointerEvents: "box-none" },
  notices: { paddingHorizontal: 8 },
  centeredNotices: { width: "100%", maxWidth: metrics.maxContentWidth, alignSelf: "center" },
});
