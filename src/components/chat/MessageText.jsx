import { memo } from "react";
import { Linking, Platform, StyleSheet, Text } from "react-native";
import { useDispatch } from "react-redux";
import AppText from "@components/AppText";
import { displayToast } from "@redux/slices/toastSlice";
import splitLinks from "@utils/splitLinks";

/** Without `isInteractive`, as inside a button, the text has no links and is not selectable. */
const MessageText = ({ text, isInteractive }) => {
  const dispatch = useDispatch();
  const segments = isInteractive ? splitLinks(text) : [{ text }];

  const openLink = (url) =>
    Linking.openURL(url).catch(() =>
      dispatch(displayToast({ text: "Couldn't open this link.", tone: "error" })),
    );

  // An anchor gives a browser its keyboard handling and link menu.
  const getLinkProps = (url) =>
    Platform.OS === "web"
      ? { href: url, hrefAttrs: { target: "_blank", rel: "noopener noreferrer" } }
      : { onPress: () => openLink(url) };

  return (
    <AppText testID="chat-message-text" selectable={isInteractive} style={styles.text}>
      {segments.map((segment, index) =>
        segment.url ? (
          <Text key={index} role="link" style={styles.link} {...getLinkProps(segment.url)}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
};

export default memo(MessageText);

const styles = StyleSheet.create({
  text: { maxWidth: "100%" },
  link: { fontWeight: "500", textDecorationLine: "underline" },
});
