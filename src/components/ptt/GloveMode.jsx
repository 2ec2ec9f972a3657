import { useCallback, useEffect } from "react";
import { StatusBar, StyleSheet, useWindowDimensions } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useDispatch } from "react-redux";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import AppText from "@components/AppText";
import useServices from "@hooks/useServices";
import { settingsChanged } from "@redux/slices/settingsSlice";
import GloveExitBar from "./GloveExitBar";
import GloveSpeakerBanner from "./GloveSpeakerBanner";
import ResumeAudioButton from "./ResumeAudioButton";
import TalkButton from "./TalkButton";
import useTalkAppearance, { ButtonState } from "./useTalkAppearance";

const MAX_ICON_SIZE = 132;

/** The states whose usual colors do not suit a dark background. */
const COLORS_BY_STATE = {
  [ButtonState.IDLE]: { color: palette.primary, backgroundColor: palette.secondary },
  [ButtonState.OFFLINE]: { color: palette.border, backgroundColor: palette.primaryRaised },
};

/** Fills its parent with one large talk button, and keeps the screen on. Phone app only. */
const GloveMode = ({ tripId }) => {
  const dispatch = useDispatch();
  const { wakeLock } = useServices();
  const { height: windowHeight } = useWindowDimensions();
  const { buttonState, button, speaker } = useTalkAppearance(tripId);
  const { icon: Icon, label, elapsedText } = button;
  const { color, backgroundColor } = COLORS_BY_STATE[buttonState] ?? button;

  useEffect(() => wakeLock.acquire(), [wakeLock]);

  const exitGloveMode = useCallback(() => {
    dispatch(settingsChanged({ gloveMode: false }));
  }, [dispatch]);

  return (
    <SafeAreaView style={styles.container}>
      <StatusBar barStyle="light-content" />
      <GloveSpeakerBanner tripId={tripId} speaker={speaker} />
      <ResumeAudioButton style={styles.resumeButton} />
      <TalkButton
        buttonState={buttonState}
        label={label}
        style={[styles.talkButton, { backgroundColor }]}
      >
        <Icon size={Math.min(MAX_ICON_SIZE, windowHeight / 6)} color={color} strokeWidth={1.5} />
        {elapsedText && (
          <AppText variant="display" color={color} allowFontScaling={false} style={styles.timer}>
            {elapsedText}
          </AppText>
        )}
        <AppText
          variant={elapsedText ? "title" : "display"}
          color={color}
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </AppText>
      </TalkButton>
      <GloveExitBar onExit={exitGloveMode} />
    </SafeAreaView>
  );
};

export default GloveMode;

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    inset: 0,
    gap: 14,
    padding: metrics.gutter,
    backgroundColor: palette.primary,
  },
  resumeButton: { minHeight: 72, alignItems: "center" },
  talkButton: { flex: 1, gap: 12, padding: metrics.gutter, borderRadius: 32 },
  timer: { fontSize: 56, lineHeight: 64, fontVariant: ["tabular-nums"] },
  label: { textAlign: "center" },
});
