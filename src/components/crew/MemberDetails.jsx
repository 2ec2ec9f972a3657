import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import metrics from "@assets/metrics";
import useMemberModeration from "@hooks/useMemberModeration";
import useServerTime from "@hooks/useServerTime";
import { selectCrewMember, selectIsFixStale } from "@redux/selectors/crewSelectors";
import { selectIsTripOwner } from "@redux/selectors/tripSelectors";
import { selectUserId } from "@redux/slices/sessionSlice";
import Button from "../Button";
import { selectSheetCaption } from "./captionSelectors";
import MemberStatistics from "./MemberStatistics";
import MemberSummary from "./MemberSummary";
import RouteButtons from "./RouteButtons";

const AGE_UPDATE_INTERVAL_MS = 1000;

/** The member sheet's content. It calls `onClose` when the member leaves, and before a dialog. */
const MemberDetails = ({ tripId, userId, onClose }) => {
  const serverTime = useServerTime(AGE_UPDATE_INTERVAL_MS);
  const isStale = useSelector((state) => selectIsFixStale(state, tripId, userId, serverTime));
  const member = useSelector((state) => selectCrewMember(state, tripId, userId));
  const caption = useSelector((state) => selectSheetCaption(state, tripId, userId));
  const isOwnMember = useSelector((state) => selectUserId(state) === userId);
  const isTripOwner = useSelector((state) => selectIsTripOwner(state, tripId));
  const { removeMember, blockMember } = useMemberModeration(tripId, userId);
  const isActive = member?.state === "active";

  useEffect(() => {
    if (!isActive) onClose();
  }, [isActive, onClose]);
  if (!isActive) return null;

  const renderOwnerAction = (title, runAction) => (
    <Button
      title={title}
      variant="dangerText"
      onPress={() => {
        onClose();
        runAction();
      }}
      style={styles.ownerAction}
    />
  );

  return (
    <View testID="member-details" style={styles.details}>
      <MemberSummary tripId={tripId} member={member} caption={caption} isHeading />
      <MemberStatistics userId={userId} serverTime={serverTime} isStale={isStale} />
      {!isOwnMember && <RouteButtons tripId={tripId} userId={userId} isStale={isStale} />}
      {!isOwnMember && isTripOwner && (
        <View style={styles.ownerActions}>
          {renderOwnerAction("Remove", removeMember)}
          {renderOwnerAction("Block", blockMember)}
        </View>
      )}
    </View>
  );
};

export default MemberDetails;

const styles = StyleSheet.create({
  details: { gap: metrics.gutter },
  ownerActions: { flexDirection: "row", flexWrap: "wrap", marginVertical: -8 },
  ownerAction: { flexGrow: 1, minWidth: "50%" },
});
