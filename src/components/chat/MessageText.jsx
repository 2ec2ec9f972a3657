import { memo } from "react";
import { Linking, Platform, StyleSheet, Text } from "react-native";
import { useDispatch } from "react-redux";
import { displayToast } from "@redux/slices/toastSlice";
import splitLinks from "@utils/splitLinks";

const MessageText = ({ text, hasLinks }) => {
  const dispatch = useDispatch();
  const segments = hasLinks ? splitLinks(text) : [{ text }];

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
    <Text testID="chat-message-text">
      {segments.map((segment, index) =>
        segment.url ? (
          <Text key={index} role="link" style={styles.link} {...getLinkProps(segment.url)}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
};

export default memo(MessageText);

const styles = StyleSheet.create({
  link: { fontWeight: "500", textDecorationLine: "underline" },
});
