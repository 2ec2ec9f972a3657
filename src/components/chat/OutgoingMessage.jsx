import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import { StyleSheet, View } from "react-native";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import AppText from "@components/AppText";
import { DeliveryState } from "@redux/slices/chatSlice";
import { formatClockTime } from "@utils/formatDate";
import chatMetrics from "./chatMetrics";
import DeliveryCaption from "./DeliveryCaption";
import MessageBubble from "./MessageBubble";

/** One of the user's pending or sent messages. */
const OutgoingMessage = ({ text, time, deliveryState, isGroupStart, isGroupEnd, isOffline }) => {
  const isPending = deliveryState === DeliveryState.PENDING;
  const Mark = isPending ? Clock : Check;
  const detailColor = isPending ? palette.textMuted : palette.primaryRaised;

  return (
    <View testID="chat-message" style={[styles.row, isGroupEnd && styles.groupEnd]}>
      <MessageBubble
        text={text}
        backgroundColor={isPending ? palette.secondarySurface : palette.secondary}
        isOwn
        isGroupStart={isGroupStart}
      >
        <AppText variant="caption" color={detailColor} selectable={false}>
          {formatClockTime(time)}
        </AppText>
        <View accessible role="img" aria-label={isPending ? "Pending" : "Sent"}>
          <Mark size={14} color={detailColor} />
        </View>
      </MessageBubble>
      {isPending && isOffline && isGroupEnd && (
        <DeliveryCaption icon={Clock} text="Waiting for connection" color={palette.textMuted} />
      )}
    </View>
  );
};

export default OutgoingMessage;

const styles = StyleSheet.create({
  row: {
    alignItems: "flex-end",
    paddingLeft: chatMetrics.bubbleInset + metrics.gutter,
    paddingRight: metrics.gutter,
    paddingBottom: chatMetrics.messageGap,
  },
  groupEnd: { paddingBottom: chatMetrics.groupGap },
});
