import { StyleSheet, View } from "react-native";
import MessageText from "./MessageText";

const CORNER_RADIUS = 18;
const JOINED_CORNER_RADIUS = 6;

/** `children`, the time and the delivery mark, follow the text on its line if they fit. */
const MessageBubble = ({
  text,
  backgroundColor,
  isOwn = false,
  isGroupStart,
  isInteractive = true,
  children,
}) => {
  const topRadius = isGroupStart ? CORNER_RADIUS : JOINED_CORNER_RADIUS;
  const cornerStyle = isOwn
    ? { borderTopRightRadius: topRadius, borderBottomRightRadius: JOINED_CORNER_RADIUS }
    : { borderTopLeftRadius: topRadius, borderBottomLeftRadius: JOINED_CORNER_RADIUS };

  return (
    <View style={[styles.bubble, cornerStyle, { backgroundColor }]}>
      <MessageText text={text} isInteractive={isInteractive} />
      {children && <View style={styles.details}>{children}</View>}
    </View>
  );
};

export default MessageBubble;

const styles = StyleSheet.create({
  bubble: {
    maxWidth: "100%",
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    columnGap: 8,
    paddingHorizontal: 13,
    paddingVertical: 9,
    borderRadius: CORNER_RADIUS,
    // Stacked combining marks would otherwise draw over other messages.
    overflow: "hidden",
  },
  details: { marginLeft: "auto", flexDirection: "row", alignItems: "center", gap: 3 },
});
