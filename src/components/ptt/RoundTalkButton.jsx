import { StyleSheet, useWindowDimensions, View } from "react-native";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import AppText from "@components/AppText";
import useServices from "@hooks/useServices";
import PulseRing from "./PulseRing";
import TalkButton from "./TalkButton";
import { ButtonState } from "./useTalkAppearance";

const STATES_WITH_TWO_LINES = [ButtonState.OFFLINE, ButtonState.MICROPHONE_DENIED];

/** `buttonState` and `button` come from `useTalkAppearance`. */
const RoundTalkButton = ({ buttonState, button }) => {
  const { hasHardwareKeyboard } = useServices();
  const { icon: Icon, label, color, backgroundColor, elapsedText } = button;
  const isWideWindow = useWindowDimensions().width > metrics.maxContentWidth;
  const hasTwoLines = STATES_WITH_TWO_LINES.includes(buttonState);
  const hasKeyHint = hasHardwareKeyboard && isWideWindow && buttonState === ButtonState.IDLE;

  return (
    <View>
      {buttonState === ButtonState.SPEAKING && <PulseRing color={backgroundColor} />}
      <TalkButton
        buttonState={buttonState}
        label={label}
        style={[styles.button, { backgroundColor }]}
      >
        <Icon size={hasTwoLines ? 22 : 30} color={color} />
        <AppText
          variant={elapsedText ? "heading" : "captionMedium"}
          color={color}
          maxFontSizeMultiplier={hasTwoLines ? 1 : 1.3}
          style={[styles.label, hasTwoLines && styles.twoLineLabel]}
        >
          {elapsedText ?? (hasKeyHint ? "Hold Space" : label)}
        </AppText>
      </TalkButton>
    </View>
  );
};

export default RoundTalkButton;

const styles = StyleSheet.create({
  button: {
    width: metrics.talkButtonSize,
    minHeight: metrics.talkButtonSize,
    gap: 2,
    borderRadius: metrics.pillRadius,
    borderWidth: 4,
    borderColor: palette.surface,
    ...metrics.shadow,
  },
  label: { textAlign: "center", fontVariant: ["tabular-nums"] },
  twoLineLabel: { maxWidth: 76, marginBottom: 8, lineHeight: 15 },
});
