import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import MemberSheet from "@components/crew/MemberSheet";
import GloveMode from "@components/ptt/GloveMode";
import TripTabBar from "@components/trip/TripTabBar";
import { selectSettings } from "@redux/slices/settingsSlice";
import TripChatScreen from "@screens/Main/TripChatScreen";
import TripCrewScreen from "@screens/Main/TripCrewScreen";
import TripMapScreen from "@screens/Main/TripMapScreen";
import routeNames from "@utils/routeNames";

const Tab = createBottomTabNavigator();

/** The Map, Crew and Chat tabs, under the member sheet and Glove mode. */
const LiveTripTabs = ({ tripId }) => {
  const navigation = useNavigation();
  const { gloveMode: isGloveMode } = useSelector(selectSettings);
  const [selectedUserId, setSelectedUserId] = useState(null);
  const closeMemberSheet = useCallback(() => setSelectedUserId(null), []);

  // Only the exit bar ends Glove mode, because a glove easily triggers Android's back gesture.
  usePreventRemove(isGloveMode, ({ data: { action } }) => {
    if (action.type !== "GO_BACK") navigation.dispatch(action);
  });

  const renderTabBar = ({ state, navigation: tabNavigation }) => (
    <TripTabBar
      tripId={tripId}
      activeTab={state.routes[state.index].name}
      onSelect={tabNavigation.navigate}
    />
  );

  return (
    <View style={styles.fill}>
      {/* Unflattening a view reparents its children, and Android then recreates the map. */}
      <View collapsable={false} style={[styles.fill, isGloveMode && styles.hidden]}>
        <View
          collapsable={false}
          importantForAccessibility={selectedUserId ? "no-hide-descendants" : "auto"}
          style={styles.fill}
        >
          <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
            <Tab.Screen name={routeNames.TRIP_MAP}>
              {() => <TripMapScreen tripId={tripId} onSelectMember={setSelectedUserId} />}
            </Tab.Screen>
            <Tab.Screen name={routeNames.TRIP_CREW}>
              {() => <TripCrewScreen tripId={tripId} onSelectMember={setSelectedUserId} />}
            </Tab.Screen>
            <Tab.Screen name={routeNames.TRIP_CHAT}>
              {() => <TripChatScreen tripId={tripId} isCovered={isGloveMode} />}
            </Tab.Screen>
          </Tab.Navigator>
        </View>
        <MemberSheet tripId={tripId} userId={selectedUserId} onClose={closeMemberSheet} />
      </View>
      {isGloveMode && <GloveMode tripId={tripId} />}
    </View>
  );
};

export default LiveTripTabs;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: "none" },
});
