import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import AppText from "@components/AppText";
import RequestError from "@components/RequestError";
import useRequest from "@hooks/useRequest";
import { selectHasMessages, selectHistory } from "@redux/selectors/chatSelectors";
import { selectTripPhase, TripPhase } from "@redux/selectors/tripSelectors";
import { fetchClosedTripMessages } from "@redux/thunks/chatHistoryThunks";
import ChatPlaceholder from "./ChatPlaceholder";
import MessageComposer from "./MessageComposer";
import MessageList from "./MessageList";

/** A trip's messages and composer. It is read-only unless the trip's phase is ACTIVE. */
const ChatPanel = ({ tripId, isVisible = true }) => {
  const phase = useSelector((state) => selectTripPhase(state, tripId));
  const hasMessages = useSelector((state) => selectHasMessages(state, tripId));
  const hasHistory = useSelector((state) => selectHistory(state, tripId) !== undefined);
  const { sendRequest, isPending, error } = useRequest(fetchClosedTripMessages);
  const listRef = useRef(null);
  const isReadOnly = phase !== TripPhase.ACTIVE;
  const shouldFetch = isVisible && phase === TripPhase.ENDED;
  const fetchError = shouldFetch ? error : null;

  useEffect(() => {
    if (shouldFetch) sendRequest({ tripId });
  }, [sendRequest, shouldFetch, tripId]);

  return (
    <View style={styles.panel}>
      <RequestError
        error={fetchError}
        onRetry={() => sendRequest({ tripId })}
        style={styles.error}
      />
      <View style={styles.messages}>
        {/* A hidden FlashList measures every row as empty, and would render them all. */}
        {isVisible && (
          <MessageList
            // The first history decides at which message the list opens.
            key={`${tripId}:${hasHistory}`}
            ref={listRef}
            tripId={tripId}
            isReadOnly={isReadOnly}
            placeholder={
              !hasMessages && (
                <ChatPlaceholder
                  tripId={tripId}
                  isLoaded={hasHistory && !isPending}
                  hasError={fetchError !== null}
                />
              )
            }
          />
        )}
      </View>
      {!isReadOnly && (
        <MessageComposer tripId={tripId} onSend={() => listRef.current?.showLatestMessage()} />
      )}
      {isReadOnly && (
        <AppText variant="small" color={palette.textMuted} style={styles.readOnlyNote}>
          {phase === TripPhase.ENDED ? "Trip ended." : "You're no longer on this trip."} The chat is
          read-only.
        </AppText>
      )}
    </View>
  );
};

export default ChatPanel;

const styles = StyleSheet.create({
  panel: { flex: 1, backgroundColor: palette.surface },
  messages: { flex: 1 },
  error: { marginHorizontal: metrics.gutter, marginVertical: 8 },
  readOnlyNote: {
    padding: metrics.gutter,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    textAlign: "center",
  },
});
