import { FlashList } from "@shopify/flash-list";
import { useCallback, useImperativeHandle, useMemo } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import useOlderMessages from "@hooks/useOlderMessages";
import useReadPosition from "@hooks/useReadPosition";
import useStickyScroll from "@hooks/useStickyScroll";
import {
  selectHistory,
  selectUnreadCount,
  selectUnsentMessages,
} from "@redux/selectors/chatSelectors";
import { selectMemberNamesById, selectMembersById } from "@redux/selectors/memberSelectors";
import { selectIsSocketOffline } from "@redux/slices/connectionSlice";
import { selectUserId } from "@redux/slices/sessionSlice";
import buildChatRows, { RowType } from "./buildChatRows";
import ChatRow from "./ChatRow";
import OlderMessagesStatus from "./OlderMessagesStatus";
import OrderedCell from "./OrderedCell";
import ScrollToLatestButton from "./ScrollToLatestButton";

const CONTENT_POSITION = { startRenderingFromBottom: true };
const PLATFORM_PROPS = Platform.select({
  // The browser's scroll anchoring would compete with FlashList's.
  web: { CellRendererComponent: OrderedCell, contentContainerStyle: { overflowAnchor: "none" } },
});
const getRowKey = ({ key }) => key;
const getRowType = ({ type }) => type;

/**
 * Opens at the first unread message, or else at the end. A `placeholder` replaces the list. `ref` has
 * `showLatestMessage()`.
 */
const MessageList = ({ tripId, isReadOnly, placeholder, ref }) => {
  const history = useSelector((state) => selectHistory(state, tripId));
  const unsentMessages = useSelector((state) => selectUnsentMessages(state, tripId));
  const membersById = useSelector((state) => selectMembersById(state, tripId));
  const namesById = useSelector((state) => selectMemberNamesById(state, tripId));
  const unreadCount = useSelector((state) => selectUnreadCount(state, tripId));
  const isOffline = useSelector((state) => selectIsSocketOffline(state, tripId));
  const ownUserId = useSelector(selectUserId);

  const { isAtEnd, isNearStart, scrollToEnd, listProps } = useStickyScroll({
    isInitiallyAtEnd: unreadCount === 0,
  });
  const { dividerSeq, clearDivider, viewabilityProps } = useReadPosition({ tripId, isAtEnd });
  const { hasError, retryLoading } = useOlderMessages({ tripId, isNearStart });

  const rows = useMemo(
    () =>
      buildChatRows({
        history,
        unsentMessages,
        membersById,
        namesById,
        ownUserId,
        unreadAfterSeq: dividerSeq,
      }),
    [dividerSeq, history, membersById, namesById, ownUserId, unsentMessages],
  );
  // FlashList reapplies `initialScrollIndex` while it settles, and a page can arrive in that time.
  const dividerIndex = rows.findIndex(({ type }) => type === RowType.UNREAD);

  useImperativeHandle(ref, () => ({
    showLatestMessage() {
      clearDivider();
      scrollToEnd();
    },
  }));

  const renderRow = useCallback(
    ({ item: { key, ...row } }) => (
      <ChatRow {...row} tripId={tripId} isReadOnly={isReadOnly} isOffline={isOffline} />
    ),
    [isOffline, isReadOnly, tripId],
  );

  if (placeholder) return placeholder;

  return (
    <View style={styles.container}>
      <FlashList
        {...PLATFORM_PROPS}
        {...listProps}
        {...viewabilityProps}
        role="region"
        aria-label="Messages"
        tabIndex={0}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        initialScrollIndex={dividerIndex === -1 ? undefined : dividerIndex}
        maintainVisibleContentPosition={CONTENT_POSITION}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          history?.hasOlderMessages ? (
            <OlderMessagesStatus hasError={hasError} onRetry={retryLoading} />
          ) : null
        }
        ListHeaderComponentStyle={styles.header}
      />
      {!isAtEnd && <ScrollToLatestButton unreadCount={unreadCount} onPress={scrollToEnd} />}
    </View>
  );
};

export default MessageList;

const styles = StyleSheet.create({
  container: { flex: 1 },
  // An older page would fill a header's space with unmeasured rows, which FlashList would anchor to.
  header: { position: "absolute", top: 8, alignSelf: "center", maxWidth: "100%", zIndex: 1 },
});
