import notifee from "@notifee/react-native";
import { Platform } from "react-native";
import palette from "@assets/palette";

/** Notifee parses Android titles and bodies as HTML. */
const escapeText = (text) =>
  Platform.OS === "android"
    ? text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`)
    : text;

/** Displays a Notifee notification that opens the app. `channel` is its Android channel. */
const displayNotification = async ({ title, body, channel, android, ...options }) => {
  await notifee.createChannel(channel);
  await notifee.displayNotification({
    ...options,
    title: escapeText(title),
    body: escapeText(body),
    android: {
      channelId: channel.id,
      smallIcon: "ic_notification",
      color: palette.info,
      pressAction: { id: "default" },
      ...android,
    },
  });
};

export default displayNotification;
