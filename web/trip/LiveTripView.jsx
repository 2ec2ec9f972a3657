import { useCallback, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import Button from "@components/Button";
import MemberDetails from "@components/crew/MemberDetails";
import SheetModal from "@components/layout/SheetModal";
import useServices from "@hooks/useServices";
import routeNames from "@utils/routeNames";
import useIsWideWindow from "../hooks/useIsWideWindow";
import NarrowTripLayout from "./NarrowTripLayout";
import WideTripLayout from "./WideTripLayout";

const LiveTripView = ({ tripId }) => {
  const { wakeLock } = useServices();
  const Layout = useIsWideWindow() ? WideTripLayout : NarrowTripLayout;
  const [activeTab, setActiveTab] = useState(routeNames.TRIP_MAP);
  const [selectedUserId, setSelectedUserId] = useState(null);
  const closeMemberDetails = useCallback(() => setSelectedUserId(null), []);

  // A browser stops reporting positions when the screen turns off.
  useEffect(() => wakeLock.acquire(), [wakeLock]);

  return (
    <>
      <Layout
        tripId={tripId}
        activeTab={activeTab}
        onSelectTab={setActiveTab}
        onSelectMember={setSelectedUserId}
      />
      <SheetModal
        isVisible={selectedUserId !== null}
        label="Member details"
        onClose={closeMemberDetails}
      >
        <MemberDetails tripId={tripId} userId={selectedUserId} onClose={closeMemberDetails} />
        <Button
          title="Close"
          variant="text"
          onPress={closeMemberDetails}
          style={styles.closeButton}
        />
      </SheetModal>
    </>
  );
};

export default LiveTripView;

const styles = StyleSheet.create({
  closeButton: { marginTop: 8, marginBottom: -8 },
});
