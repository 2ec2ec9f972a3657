import { ScrollView, StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { EmptyChatIllustration } from "@assets/illustrations";
import EmptyState from "@components/EmptyState";
import { selectTripPhase, TripPhase } from "@redux/selectors/tripSelectors";
import { selectIsSocketOffline } from "@redux/slices/connectionSlice";
import LoadingRow from "./LoadingRow";

/** Returns the title and description to show, or null while the history is loading. */
const getTexts = ({ phase, isLoaded, isOffline, hasError }) => {
  if (phase === TripPhase.REMOVED || phase === TripPhase.ABSENT) {
    return { title: "Chat unavailable", description: "Only this trip's crew can read it." };
  }
  if (isOffline && !isLoaded) {
    return {
      title: "Chat not loaded yet",
      description: "You can still write. It sends when you're back online.",
    };
  }
  if (hasError) return { title: "Couldn't load this chat" };
  if (!isLoaded) return null;
  return phase === TripPhase.ACTIVE
    ? { title: "No messages yet", description: "Say hello, or tell the crew where to meet." }
    : { title: "No messages", description: "Nobody wrote anything on this trip." };
};

/** Replaces the list while there is no message to show. */
const ChatPlaceholder = ({ tripId, isLoaded, hasError }) => {
  const phase = useSelector((state) => selectTripPhase(state, tripId));
  const isOffline = useSelector((state) => selectIsSocketOffline(state, tripId));
  const texts = getTexts({ phase, isLoaded, isOffline, hasError });

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      {texts ? (
        <EmptyState illustration={EmptyChatIllustration} {...texts} />
      ) : (
        <LoadingRow text="Loading messages…" />
      )}
    </ScrollView>
  );
};

export default ChatPlaceholder;

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center" },
});
