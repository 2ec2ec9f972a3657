import { FlashList } from "@shopify/flash-list";
import { useCallback, useMemo } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { shallowEqual, useSelector } from "react-redux";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import { selectBlockedMemberIds, selectSortedCrewIds } from "@redux/selectors/crewSelectors";
import AppText from "../AppText";
import BlockedRow from "./BlockedRow";
import CrewRow from "./CrewRow";
import InviteHint from "./InviteHint";

// By default FlashList keeps the visible rows in position, which hides a speaker who moves to the top.
const SCROLL_ANCHORING = { disabled: true };

const buildItems = (crewIds, blockedIds) => [
  ...crewIds.map((userId) => ({ type: "member", userId })),
  ...(crewIds.length === 1 ? [{ type: "inviteHint" }] : []),
  ...(blockedIds.length > 0 ? [{ type: "blockedHeading" }] : []),
  ...blockedIds.map((userId) => ({ type: "blockedMember", userId })),
];
const getItemKey = ({ type, userId }) => userId ?? type;
const getItemType = ({ type }) => type;

const CrewList = ({ tripId, onSelectMember }) => {
  const crewIds = useSelector((state) => selectSortedCrewIds(state, tripId), shallowEqual);
  const blockedIds = useSelector((state) => selectBlockedMemberIds(state, tripId), shallowEqual);
  const items = useMemo(() => buildItems(crewIds, blockedIds), [crewIds, blockedIds]);

  const renderItem = useCallback(
    ({ item: { type, userId } }) => {
      if (type === "member") {
        return <CrewRow tripId={tripId} userId={userId} onSelectMember={onSelectMember} />;
      }
      if (type === "blockedMember") return <BlockedRow tripId={tripId} userId={userId} />;
      if (type === "inviteHint") return <InviteHint tripId={tripId} />;
      return (
        <AppText role="heading" aria-level={2} variant="label" style={styles.heading}>
          Blocked
        </AppText>
      );
    },
    [onSelectMember, tripId],
  );

  if (items.length === 0) {
    return (
      <ActivityIndicator
        aria-label="Loading the crew"
        color={palette.primary}
        style={styles.progress}
      />
    );
  }
  return (
    <FlashList
      testID="crew-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
    />
  );
};

export default CrewList;

const styles = StyleSheet.create({
  content: { paddingVertical: 6 },
  heading: { paddingHorizontal: metrics.gutter + 2, paddingTop: 20, paddingBottom: 4 },
  progress: { flex: 1 },
});
