import { useEffect, useState } from "react";
import { Animated, Easing, Platform, StyleSheet } from "react-native";
import metrics from "@assets/metrics";
import useReducedMotion from "@hooks/useReducedMotion";

const PULSE_DURATION_MS = 1200;
const REDUCED_MOTION_PROGRESS = 0.4;

/** Expands from behind the round talk button, so that it is visible around a thumb. */
const PulseRing = ({ color }) => {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    progress.setValue(isMotionReduced ? REDUCED_MOTION_PROGRESS : 0);
    if (isMotionReduced) return undefined;
    const animation = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        easing: Easing.out(Easing.quad),
        useNativeDriver: Platform.OS !== "web",
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, progress]);

  const interpolateProgress = (outputRange) =>
    progress.interpolate({ inputRange: [0, 1], outputRange });

  return (
    <Animated.View
      style={[
        styles.ring,
        {
          backgroundColor: color,
          opacity: interpolateProgress([0.8, 0]),
          transform: [{ scale: interpolateProgress([1, 1.6]) }],
        },
      ]}
    />
  );
};

export default PulseRing;

const styles = StyleSheet.create({
  ring: { position: "absolute", inset: 0, borderRadius: metrics.pillRadius, pointerEvents: "none" },
});
