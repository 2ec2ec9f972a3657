import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import metrics from "@assets/metrics";
import AppText from "@components/AppText";
import { selectHasReplay } from "@redux/slices/voiceSlice";
import ReplayButton from "./ReplayButton";
import ResumeAudioButton from "./ResumeAudioButton";
import TalkButton from "./TalkButton";
import useTalkAppearance from "./useTalkAppearance";

/** The talk button of the Crew and Chat tabs. It also names the speaker. */
const TalkBar = ({ tripId }) => {
  const { buttonState, button, speaker } = useTalkAppearance(tripId);
  const hasReplay = useSelector(selectHasReplay);
  const { icon: Icon, label, color, backgroundColor, elapsedText } = speaker ?? button;

  return (
    <View style={styles.container}>
      <ResumeAudioButton style={styles.resumeButton} />
      <View style={styles.buttonRow}>
        <TalkButton
          buttonState={buttonState}
          label={label}
          style={[styles.button, { backgroundColor }]}
        >
          <Icon size={20} color={color} style={styles.icon} />
          <AppText variant="button" color={color} style={styles.label}>
            {elapsedText ? `${elapsedText} · ${label}` : label}
          </AppText>
        </TalkButton>
        {hasReplay && <ReplayButton tripId={tripId} size={metrics.buttonHeight} />}
      </View>
    </View>
  );
};

export default TalkBar;

const styles = StyleSheet.create({
  container: { gap: 4, paddingHorizontal: metrics.gutter, paddingTop: 8, paddingBottom: 12 },
  resumeButton: { alignSelf: "center" },
  buttonRow: { flexDirection: "row", alignItems: "center", gap: 8 },
  button: {
    flex: 1,
    flexDirection: "row",
    gap: 8,
    minHeight: metrics.buttonHeight,
    paddingHorizontal: metrics.gutter,
    paddingVertical: 4,
    borderRadius: metrics.buttonHeight / 2,
  },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1, minWidth: 0, textAlign: "center", fontVariant: ["tabular-nums"] },
});
