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

const READY_COLORS = { color: palette.primary, backgroundColor: palette.secondary };
const UNAVAILABLE_COLORS = { color: palette.border, backgroundColor: palette.primaryRaised };

/** Adapts the result of `useTalkAppearance` to a dark background. */
const getGloveAppearance = ({ buttonState, button, speaker }) => {
  if (buttonState === ButtonState.OFFLINE) return { ...button, ...UNAVAILABLE_COLORS };
  if (buttonState !== ButtonState.IDLE) return button;
  if (speaker) return { ...speaker, ...UNAVAILABLE_COLORS, label: "Wait to talk" };
  return { ...button, ...READY_COLORS };
};

/** Fills its parent with one large talk button, and keeps the screen on. Phone app only. */
const GloveMode = ({ tripId }) => {
  const dispatch = useDispatch();
  const { wakeLock } = useServices();
  const { height: windowHeight } = useWindowDimensions();
  const appearance = useTalkAppearance(tripId);
  const { buttonState, speaker } = appearance;
  const { icon: Icon, label, elapsedText, color, backgroundColor } = getGloveAppearance(appearance);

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
  resumeButton: {
    minHeight: 72,
    alignItems: "center",
    borderRadius: metrics.pillRadius,
    backgroundColor: palette.info,
  },
  talkButton: { flex: 1, gap: 12, padding: metrics.gutter, borderRadius: 32 },
  timer: { fontSize: 56, lineHeight: 64, fontVariant: ["tabular-nums"] },
  label: { textAlign: "center" },
});
