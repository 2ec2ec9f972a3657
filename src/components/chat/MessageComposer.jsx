import ArrowUp from "lucide-react-native/icons/arrow-up";
import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import { messageTextSchema } from "@common/fieldSchemas";
import { MAX_MESSAGE_LENGTH } from "@common/limits";
import { countCodePoints } from "@common/text";
import AppText from "@components/AppText";
import IconButton from "@components/IconButton";
import useServices from "@hooks/useServices";
import { selectDraft } from "@redux/selectors/chatSelectors";
import { draftChanged } from "@redux/slices/chatSlice";
import { sendDraft } from "@redux/thunks/chatOutboxThunks";
import GrowingTextInput from "./GrowingTextInput";

const COUNTER_THRESHOLD = MAX_MESSAGE_LENGTH - 100;
const SEND_BUTTON_SIZE = 48;
/** Safari ends a composition before the keydown that confirms it, which has only this `keyCode`. */
const IME_KEY_CODE = 229;

const isSendKey = ({ key, shiftKey, isComposing, keyCode }) =>
  key === "Enter" && !shiftKey && !isComposing && keyCode !== IME_KEY_CODE;

/** Text over the limit is kept, so that a long paste can be shortened. */
const MessageComposer = ({ tripId, onSend }) => {
  const dispatch = useDispatch();
  const { hasHardwareKeyboard } = useServices();
  const draft = useSelector((state) => selectDraft(state, tripId));
  const inputRef = useRef(null);
  const characterCount = countCodePoints(draft.trim());
  const isTooLong = characterCount > MAX_MESSAGE_LENGTH;
  const canSend = messageTextSchema.safeParse(draft).success;

  const submitDraft = () => {
    if (!canSend) return;
    onSend();
    dispatch(sendDraft({ tripId }));
    // In a browser, pressing the button takes the focus and would close the on-screen keyboard.
    inputRef.current.focus();
  };

  const handleKeyPress = (event) => {
    if (!hasHardwareKeyboard || !isSendKey(event.nativeEvent)) return;
    event.preventDefault();
    submitDraft();
  };

  return (
    <View style={styles.composer}>
      {characterCount >= COUNTER_THRESHOLD && (
        <AppText
          role="status"
          variant="captionMedium"
          color={isTooLong ? palette.danger : palette.textMuted}
          style={styles.counter}
        >
          {isTooLong && "Too long to send · "}
          {characterCount}/{MAX_MESSAGE_LENGTH}
        </AppText>
      )}
      <View style={styles.row}>
        <GrowingTextInput
          ref={inputRef}
          label="Message the crew"
          value={draft}
          isInvalid={isTooLong}
          onChangeText={(text) => dispatch(draftChanged({ tripId, text }))}
          onKeyPress={handleKeyPress}
        />
        <IconButton
          icon={ArrowUp}
          label="Send"
          variant="primary"
          size={SEND_BUTTON_SIZE}
          disabled={!canSend}
          onPress={submitDraft}
        />
      </View>
    </View>
  );
};

export default MessageComposer;

const styles = StyleSheet.create({
  composer: { gap: 4, paddingHorizontal: metrics.gutter, paddingTop: 4, paddingBottom: 8 },
  row: { flexDirection: "row", alignItems: "flex-end", gap: 8 },
  counter: { textAlign: "right" },
});
