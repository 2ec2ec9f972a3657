import MapIcon from "lucide-react-native/icons/map";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Path } from "react-native-svg";
import { useSelector } from "react-redux";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import { selectUnreadCount } from "@redux/selectors/chatSelectors";
import routeNames from "@utils/routeNames";
import AppText from "../AppText";
import Touchable from "../Touchable";

/** The bar overlaps the tab above it by this much, so that the tab shows through the dip. */
export const TAB_BAR_OVERLAP = 10;
const DIP_HALF_WIDTH = 32;
const MAX_BADGE_COUNT = 99;

const TABS = [
  { name: routeNames.TRIP_MAP, label: "Map", icon: MapIcon },
  { name: routeNames.TRIP_CREW, label: "Crew", icon: Users },
  { name: routeNames.TRIP_CHAT, label: "Chat", icon: MessageCircle },
];

// The edge is 1 point taller than the overlap, which hides the seam with the bar's body.
const EDGE_HEIGHT = TAB_BAR_OVERLAP + 1;

const buildEdgePath = (width, dipCenterX) => {
  const buildCurve = (dy) =>
    `c${DIP_HALF_WIDTH / 2} 0 ${DIP_HALF_WIDTH / 2} ${dy} ${DIP_HALF_WIDTH} ${dy}`;
  const dip = buildCurve(TAB_BAR_OVERLAP) + buildCurve(-TAB_BAR_OVERLAP);
  return `M0 0H${dipCenterX - DIP_HALF_WIDTH}${dip}H${width}V${EDGE_HEIGHT}H0Z`;
};

/** `activeTab` and the argument of `onSelect` are TRIP_MAP, TRIP_CREW or TRIP_CHAT of routeNames. */
const TripTabBar = ({ tripId, activeTab, onSelect }) => {
  const insets = useSafeAreaInsets();
  const unreadCount = useSelector((state) => selectUnreadCount(state, tripId));
  const [width, setWidth] = useState(0);
  const activeIndex = TABS.findIndex(({ name }) => name === activeTab);
  const dipCenterX = (width * (activeIndex + 0.5)) / TABS.length;

  return (
    <View style={styles.bar} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View aria-hidden style={styles.edge}>
        <Svg width={width} height={EDGE_HEIGHT}>
          <Path d={buildEdgePath(width, dipCenterX)} fill={palette.secondary} />
        </Svg>
      </View>
      <View role="tablist" style={[styles.tabs, { paddingBottom: Math.max(insets.bottom, 6) }]}>
        {TABS.map(({ name, label, icon: Icon }) => {
          const isActive = name === activeTab;
          const color = isActive ? palette.primary : palette.primaryRaised;
          const badgeCount = name === routeNames.TRIP_CHAT ? unreadCount : 0;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              aria-label={badgeCount > 0 ? `${label}, ${badgeCount} unread` : label}
              onPress={() => onSelect(name)}
              style={styles.tab}
            >
              <View style={styles.icon}>
                <Icon size={22} color={color} strokeWidth={isActive ? 2.25 : 1.75} />
                {badgeCount > 0 && (
                  <View testID="unread-badge" style={styles.badge}>
                    <AppText
                      variant="captionMedium"
                      color={palette.surface}
                      allowFontScaling={false}
                    >
                      {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
                    </AppText>
                  </View>
                )}
              </View>
              <AppText variant={isActive ? "captionMedium" : "caption"} color={color}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

export default TripTabBar;

const styles = StyleSheet.create({
  bar: { marginTop: -TAB_BAR_OVERLAP },
  edge: { height: EDGE_HEIGHT, marginBottom: -1, overflow: "hidden" },
  tabs: { flexDirection: "row", backgroundColor: palette.secondary },
  tab: { flex: 1, minHeight: 52, alignItems: "center", justifyContent: "center", gap: 2 },
  icon: { width: 88, alignItems: "center" },
  badge: {
    position: "absolute",
    top: -8,
    left: 48,
    minWidth: 19,
    alignItems: "center",
    paddingHorizontal: 5,
    borderRadius: metrics.pillRadius,
    backgroundColor: palette.danger,
  },
});
