import { Platform, StyleSheet, View } from "react-native";
import AppText from "@components/AppText";
import MessageText from "./MessageText";

const CORNER_RADIUS = 18;
const JOINED_CORNER_RADIUS = 6;

// Only a browser can float a view into the last line of a text that wraps.
const HAS_FLOATING_DETAILS = Platform.OS === "web";

/**
 * `children`, the time and the delivery mark, follow the text on its line if they fit. Without
 * `isInteractive`, as inside a button, the text has no links and is not selectable.
 */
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
  const details = children && (
    <View style={[styles.details, HAS_FLOATING_DETAILS && styles.floating]}>{children}</View>
  );

  return (
    <View style={[styles.bubble, cornerStyle, { backgroundColor }]}>
      <AppText selectable={isInteractive} style={styles.text}>
        <MessageText text={text} hasLinks={isInteractive} />
        {HAS_FLOATING_DETAILS && details}
      </AppText>
      {!HAS_FLOATING_DETAILS && details}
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
  text: { maxWidth: "100%" },
  details: { marginLeft: "auto", flexDirection: "row", alignItems: "center", gap: 3 },
  floating: { float: "right", marginLeft: 8, marginTop: 4 },
});
