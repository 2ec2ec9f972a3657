import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import AppText from "@components/AppText";
import HoldArea from "./HoldArea";

/** The fill is a timer, so the reduced motion setting must not shorten it. */
const FILL_TIMING = { duration: 1500, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

/** Calls `onExit` in the frame in which `progress`, which also draws the fill, reaches 1. */
const GloveExitBar = ({ onExit }) => {
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));

  const startFill = () =>
    progress.set(
      withTiming(1, FILL_TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(onExit);
      }),
    );

  return (
    <HoldArea
      aria-label="Hold to exit Glove mode"
      onHoldStart={startFill}
      onHoldEnd={() => progress.set(0)}
      onActivate={onExit}
      style={styles.bar}
    >
      <Animated.View testID="glove-exit-fill" style={[styles.fill, fillStyle]} />
      <AppText variant="display" color={palette.surface} maxFontSizeMultiplier={1.5}>
        Hold to exit
      </AppText>
    </HoldArea>
  );
};

export default GloveExitBar;

const styles = StyleSheet.create({
  bar: {
    minHeight: metrics.talkButtonSize,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: metrics.talkButtonSize / 2,
    backgroundColor: palette.primaryRaised,
  },
  fill: { position: "absolute", top: 0, bottom: 0, left: 0, backgroundColor: palette.info },
});
