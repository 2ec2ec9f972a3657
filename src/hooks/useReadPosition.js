import { useCallback, useEffect, useState } from "react";
import { useDispatch, useSelector, useStore } from "react-redux";
import {
  selectHistory,
  selectMaxReadableSeq,
  selectUnreadAfterSeq,
  selectUnreadCount,
} from "@redux/selectors/chatSelectors";
import { messagesRead } from "@redux/slices/chatSlice";
import useIsAppActive from "./useIsAppActive";

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 80, minimumViewTime: 300 };

/**
 * Marks the messages of `tripId` as read up to the last one that the user has seen. `dividerSeq` is
 * the `seq` that the unread divider follows, or null. It stays after those messages have been read.
 * Spread `viewabilityProps` onto the list.
 */
const useReadPosition = ({ tripId, isAtEnd }) => {
  const dispatch = useDispatch();
  const store = useStore();
  const isAppActive = useIsAppActive();
  const latestSeq = useSelector((state) => selectHistory(state, tripId)?.latestSeq);
  const unreadAfterSeq = useSelector((state) => selectUnreadAfterSeq(state, tripId));
  const unreadCount = useSelector((state) => selectUnreadCount(state, tripId));
  const hasUnreadMessages = unreadCount > 0;
  const [hadUnreadMessages, setHadUnreadMessages] = useState(hasUnreadMessages);
  const [dividerSeq, setDividerSeq] = useState(unreadAfterSeq);
  const [lastViewedSeq, setLastViewedSeq] = useState(0);

  if (hasUnreadMessages !== hadUnreadMessages) {
    setHadUnreadMessages(hasUnreadMessages);
    // Live messages arrive one at a time, so several at once were missed while disconnected.
    const isReadOnArrival = isAppActive && isAtEnd && unreadCount === 1;
    if (hasUnreadMessages && !isReadOnArrival) setDividerSeq(unreadAfterSeq);
  }

  const readSeq = isAtEnd ? latestSeq : lastViewedSeq;
  useEffect(() => {
    if (isAppActive && hasUnreadMessages) dispatch(messagesRead({ tripId, seq: readSeq }));
  }, [dispatch, hasUnreadMessages, isAppActive, readSeq, tripId]);

  const handleViewableItemsChange = useCallback(
    ({ viewableItems }) => {
      const maxReadableSeq = selectMaxReadableSeq(store.getState(), tripId);
      const viewedSeqs = viewableItems
        .map(({ item }) => item?.seq)
        .filter((seq) => seq <= maxReadableSeq);
      setLastViewedSeq((seq) => Math.max(seq, ...viewedSeqs));
    },
    [store, tripId],
  );

  return {
    dividerSeq,
    clearDivider: () => setDividerSeq(null),
    viewabilityProps: {
      viewabilityConfig: VIEWABILITY_CONFIG,
      onViewableItemsChanged: handleViewableItemsChange,
    },
  };
};

export default useReadPosition;
