import { StyleSheet, View } from "react-native";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import AppText from "@components/AppText";
import Avatar from "@components/Avatar";
import { formatClockTime } from "@utils/formatDate";
import chatMetrics from "./chatMetrics";
import MessageBubble from "./MessageBubble";

const IncomingMessage = ({ text, time, name, color, isGroupStart, isGroupEnd }) => (
  <View testID="chat-message" style={[styles.row, isGroupEnd && styles.groupEnd]}>
    <View style={styles.avatarColumn}>
      {isGroupEnd && <Avatar name={name} color={color} size={chatMetrics.avatarSize} />}
    </View>
    <MessageBubble text={text} backgroundColor={palette.surfaceMuted} isGroupStart={isGroupStart}>
      <AppText variant="caption" color={palette.textMuted} selectable={false}>
        {formatClockTime(time)}
      </AppText>
    </MessageBubble>
  </View>
);

export default IncomingMessage;

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: chatMetrics.avatarGap,
    paddingLeft: metrics.gutter,
    paddingRight: chatMetrics.bubbleInset,
    paddingBottom: chatMetrics.messageGap,
  },
  groupEnd: { paddingBottom: chatMetrics.groupGap },
  avatarColumn: { width: chatMetrics.avatarSize },
});
