import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import Button from "@components/Button";
import ChatPanel from "@components/chat/ChatPanel";
import CrewList from "@components/crew/CrewList";
import TripHeader from "@components/trip/TripHeader";
import TripMapTab from "@components/trip/TripMapTab";
import useLeaveTrip from "@hooks/useLeaveTrip";
import { selectUnreadCount } from "@redux/selectors/chatSelectors";
import routeNames from "@utils/routeNames";
import SegmentedControl from "../components/SegmentedControl";
import TabPanel from "./TabPanel";
import TripMenuButton from "./TripMenuButton";
import VisibilityBanner from "./VisibilityBanner";

const SIDE_PANEL_WIDTH = 400;

const buildTabOptions = (unreadCount) => [
  { value: routeNames.TRIP_CREW, label: "Crew" },
  unreadCount > 0
    ? {
        value: routeNames.TRIP_CHAT,
        label: `Chat · ${unreadCount}`,
        accessibleLabel: `Chat, ${unreadCount} unread`,
      }
    : { value: routeNames.TRIP_CHAT, label: "Chat" },
];

/** The map, beside a panel with the crew or the chat. */
const WideTripLayout = ({ tripId, activeTab, onSelectTab, onSelectMember }) => {
  const leaveTrip = useLeaveTrip(tripId);
  const unreadCount = useSelector((state) => selectUnreadCount(state, tripId));
  const isChatActive = activeTab === routeNames.TRIP_CHAT;

  return (
    <View style={styles.layout}>
      <TripMapTab
        tripId={tripId}
        notice={<VisibilityBanner isCentered />}
        onSelectMember={onSelectMember}
      />
      <View style={styles.sidePanel}>
        <TripHeader tripId={tripId} hasTimeLeft>
          <Button
            title="Leave"
            variant="text"
            size="small"
            onPress={leaveTrip}
            style={styles.leaveButton}
          />
          <TripMenuButton tripId={tripId} />
        </TripHeader>
        <SegmentedControl
          role="tablist"
          label="Side panel"
          options={buildTabOptions(unreadCount)}
          value={isChatActive ? routeNames.TRIP_CHAT : routeNames.TRIP_CREW}
          onChange={onSelectTab}
          style={styles.tabs}
        />
        <View style={styles.tabPanels}>
          <TabPanel label="Crew" isActive={!isChatActive}>
            <CrewList tripId={tripId} onSelectMember={onSelectMember} />
          </TabPanel>
          <TabPanel label="Chat" isActive={isChatActive}>
            <ChatPanel tripId={tripId} isVisible={isChatActive} />
          </TabPanel>
        </View>
      </View>
    </View>
  );
};

export default WideTripLayout;

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: "row" },
  sidePanel: {
    width: SIDE_PANEL_WIDTH,
    gap: 4,
    paddingVertical: 12,
    backgroundColor: palette.surface,
    ...metrics.shadow,
  },
  leaveButton: { backgroundColor: palette.surfaceMuted },
  tabs: { marginHorizontal: metrics.gutter },
  tabPanels: { flex: 1 },
});
