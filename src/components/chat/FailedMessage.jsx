import CircleAlert from "lucide-react-native/icons/circle-alert";
import Copy from "lucide-react-native/icons/copy";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Trash from "lucide-react-native/icons/trash";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import IconButton from "@components/IconButton";
import Touchable from "@components/Touchable";
import useDialogs from "@hooks/useDialogs";
import useServices from "@hooks/useServices";
import { failedMessageDeleted } from "@redux/slices/chatSlice";
import { displayToast } from "@redux/slices/toastSlice";
import { retryMessage } from "@redux/thunks/chatOutboxThunks";
import chatMetrics from "./chatMetrics";
import DeliveryCaption from "./DeliveryCaption";
import MessageBubble from "./MessageBubble";

const FailedMessage = ({ tripId, clientId, text, isGroupStart, isReadOnly }) => {
  const dispatch = useDispatch();
  const { clipboard } = useServices();
  const { openMenu, confirmAction } = useDialogs();

  const copyMessage = async () => {
    try {
      await clipboard.copyText(text);
      dispatch(displayToast({ text: "Message copied", tone: "success" }));
    } catch {
      dispatch(displayToast({ text: "Couldn't copy the message.", tone: "error" }));
    }
  };

  const deleteMessage = async () => {
    const isConfirmed = await confirmAction({
      title: "Delete this message?",
      message: "It wasn't sent, and you can't get it back.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) dispatch(failedMessageDeleted({ tripId, clientId }));
  };

  const openOptions = () =>
    openMenu({
      title: "Unsent message",
      items: [
        { label: "Copy text", icon: Copy, onPress: copyMessage },
        { label: "Delete message", icon: Trash, isDestructive: true, onPress: deleteMessage },
      ],
    });

  return (
    <View testID="chat-message" style={styles.row}>
      <IconButton icon={Ellipsis} label="Copy or delete" variant="plain" onPress={openOptions} />
      <Touchable
        onPress={isReadOnly ? openOptions : () => dispatch(retryMessage({ tripId, clientId }))}
        style={styles.message}
      >
        <MessageBubble
          text={text}
          backgroundColor={palette.dangerSurface}
          isOwn
          isGroupStart={isGroupStart}
          isInteractive={false}
        />
        <DeliveryCaption
          icon={CircleAlert}
          text={isReadOnly ? "Not sent" : "Not sent · Tap to retry"}
          color={palette.danger}
        />
      </Touchable>
    </View>
  );
};

export default FailedMessage;

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    justifyContent: "flex-end",
    paddingLeft: chatMetrics.bubbleInset + metrics.gutter - metrics.minTargetSize,
    paddingRight: metrics.gutter,
    paddingBottom: chatMetrics.groupGap,
  },
  message: { flexShrink: 1, alignItems: "flex-end" },
});
