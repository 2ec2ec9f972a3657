import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import TripChatTab from "@components/trip/TripChatTab";
import TripCrewTab from "@components/trip/TripCrewTab";
import TripHeader from "@components/trip/TripHeader";
import TripMapTab from "@components/trip/TripMapTab";
import TripTabBar from "@components/trip/TripTabBar";
import useServices from "@hooks/useServices";
import routeNames from "@utils/routeNames";
import TabPanel from "./TabPanel";
import TripMenuButton from "./TripMenuButton";
import VisibilityBanner from "./VisibilityBanner";

/** With less height than this above the keyboard, the messages get the tab bar's space. */
const MIN_HEIGHT_WITH_TAB_BAR = 480;

/** The phone app's layout. */
const NarrowTripLayout = ({ tripId, activeTab, onSelectTab, onSelectMember }) => {
  const { hasHardwareKeyboard } = useServices();
  const [hasTabBar, setHasTabBar] = useState(true);
  const heightRef = useRef(0);
  const isChatActive = activeTab === routeNames.TRIP_CHAT;

  // The composer can keep the focus after the keyboard has closed, so the focus alone is not enough.
  const handleLayout = ({ nativeEvent: { layout } }) => {
    const hasKeyboardOpened =
      layout.height < heightRef.current && document.activeElement.matches("textarea");
    heightRef.current = layout.height;
    setHasTabBar(!hasKeyboardOpened || layout.height >= MIN_HEIGHT_WITH_TAB_BAR);
  };

  const renderHeader = (isFloating) => (
    <TripHeader tripId={tripId} isFloating={isFloating}>
      <TripMenuButton tripId={tripId} />
    </TripHeader>
  );

  return (
    <View style={styles.fill} onLayout={handleLayout}>
      <View style={styles.fill}>
        <TabPanel label="Map" isActive={activeTab === routeNames.TRIP_MAP}>
          <TripMapTab
            tripId={tripId}
            header={renderHeader(true)}
            notice={<VisibilityBanner />}
            onSelectMember={onSelectMember}
          />
        </TabPanel>
        <TabPanel label="Crew" isActive={activeTab === routeNames.TRIP_CREW}>
          <TripCrewTab
            tripId={tripId}
            header={renderHeader(false)}
            onSelectMember={onSelectMember}
          />
        </TabPanel>
        <TabPanel label="Chat" isActive={isChatActive}>
          <TripChatTab tripId={tripId} header={renderHeader(false)} isVisible={isChatActive} />
        </TabPanel>
      </View>
      {(hasTabBar || hasHardwareKeyboard) && (
        <TripTabBar tripId={tripId} activeTab={activeTab} onSelect={onSelectTab} />
      )}
    </View>
  );
};

export default NarrowTripLayout;

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
