import { useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { selectHistory, selectUnreadAfterSeq } from "@redux/selectors/chatSelectors";
import { messagesRead } from "@redux/slices/chatSlice";
import useIsAppActive from "./useIsAppActive";

/**
 * Marks the messages of `tripId` as read while the user can see the end of the list. `dividerSeq` is
 * the `seq` that the unread divider follows, or null. It stays after those messages have been read.
 */
const useReadPosition = ({ tripId, isAtEnd }) => {
  const dispatch = useDispatch();
  const isReading = useIsAppActive() && isAtEnd;
  const latestSeq = useSelector((state) => selectHistory(state, tripId)?.latestSeq);
  const unreadAfterSeq = useSelector((state) => selectUnreadAfterSeq(state, tripId));
  const hasUnreadMessages = unreadAfterSeq !== null;
  const [dividerSeq, setDividerSeq] = useState(unreadAfterSeq);

  if (!isReading && hasUnreadMessages && dividerSeq !== unreadAfterSeq) {
    setDividerSeq(unreadAfterSeq);
  }

  useEffect(() => {
    if (isReading && hasUnreadMessages) dispatch(messagesRead({ tripId, seq: latestSeq }));
  }, [dispatch, hasUnreadMessages, isReading, latestSeq, tripId]);

  return { dividerSeq, clearDivider: () => setDividerSeq(null) };
};

export default useReadPosition;
