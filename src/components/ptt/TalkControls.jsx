import Hand from "lucide-react-native/icons/hand";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import Chip from "@components/Chip";
import IconButton from "@components/IconButton";
import { settingsChanged } from "@redux/slices/settingsSlice";
import { selectHasReplay } from "@redux/slices/voiceSlice";
import ReplayButton from "./ReplayButton";
import ResumeAudioButton from "./ResumeAudioButton";
import RoundTalkButton from "./RoundTalkButton";
import useTalkAppearance, { ButtonState } from "./useTalkAppearance";

const SIDE_BUTTON_SIZE = 56;

/** The controls that float over the map. Only the phone app has Glove mode. */
const TalkControls = ({ tripId, hasGloveButton = false }) => {
  const dispatch = useDispatch();
  const { buttonState, button, speaker } = useTalkAppearance(tripId);
  const hasReplay = useSelector(selectHasReplay);
  // A thumb covers the button, so the pill repeats its timer.
  const pill =
    buttonState === ButtonState.SPEAKING
      ? { ...button, label: `${button.elapsedText} · ${button.label}` }
      : speaker;

  return (
    <View style={styles.container}>
      <ResumeAudioButton isFloating />
      {pill && (
        <Chip
          isFloating
          icon={pill.icon}
          label={pill.label}
          color={pill.color}
          backgroundColor={pill.backgroundColor}
          style={styles.pill}
        />
      )}
      <View style={styles.buttonRow}>
        <View style={styles.sideSlot}>
          {hasGloveButton && (
            <IconButton
              icon={Hand}
              label="Glove mode"
              variant="floating"
              size={SIDE_BUTTON_SIZE}
              onPress={() => dispatch(settingsChanged({ gloveMode: true }))}
            />
          )}
        </View>
        <RoundTalkButton buttonState={buttonState} button={button} />
        <View style={styles.sideSlot}>
          {(hasReplay || hasGloveButton) && (
            <View style={styles.replayBackground}>
              <ReplayButton tripId={tripId} variant="floating" size={SIDE_BUTTON_SIZE} />
            </View>
          )}
        </View>
      </View>
    </View>
  );
};

export default TalkControls;

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    gap: 12,
    paddingHorizontal: metrics.gutter,
    pointerEvents: "box-none",
  },
  pill: { pointerEvents: "none" },
  buttonRow: { flexDirection: "row", alignItems: "center", gap: 32, pointerEvents: "box-none" },
  // A disabled button is translucent, and the map would show through it.
  replayBackground: { borderRadius: metrics.pillRadius, backgroundColor: palette.surface },
  sideSlot: { width: SIDE_BUTTON_SIZE, pointerEvents: "box-none" },
});
