import { useEffect, useState } from "react";
import { Animated, Easing, Platform, StyleSheet, View } from "react-native";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import useReducedMotion from "@hooks/useReducedMotion";

const PULSE_DURATION_MS = 1400;
const HALO_WIDTH = 4;

/** Fills a crew row with the speaker's yellow, inside a pulsing halo. */
const SpeakerHighlight = () => {
  const isReducedMotion = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isReducedMotion) return undefined;
    const animation = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        easing: Easing.linear,
        useNativeDriver: Platform.OS !== "web",
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [isReducedMotion, phase]);

  const opacity = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [0, 0.6, 0] });
  return (
    <>
      <Animated.View testID="speaker-highlight" style={[styles.halo, { opacity }]} />
      <View style={styles.fill} />
    </>
  );
};

export default SpeakerHighlight;

const styles = StyleSheet.create({
  halo: {
    position: "absolute",
    inset: -HALO_WIDTH,
    borderRadius: metrics.radius + HALO_WIDTH,
    backgroundColor: palette.accent,
  },
  fill: {
    position: "absolute",
    inset: 0,
    borderRadius: metrics.radius,
    borderWidth: 2,
    borderColor: palette.accent,
    backgroundColor: palette.accentSurface,
  },
});
