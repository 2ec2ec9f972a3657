import { StyleSheet, View } from "react-native";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import AppText from "../AppText";
import PulseRing from "../ptt/PulseRing";
import markerMetrics from "./markerMetrics";

const { haloSize, ringSize } = markerMetrics;

/**
 * A ring of `ringColor` around `children`, with `title` and `subtitle` below it. `decorations` are
 * positioned in the square around the ring.
 */
const MarkerFrame = ({ ringColor, title, subtitle, isSpeaking, decorations, children }) => (
  <View aria-hidden style={styles.marker}>
    <View style={styles.halo}>
      {isSpeaking && (
        <>
          <View style={styles.highlight} />
          <View testID="speaker-pulse" style={styles.pulse}>
            <PulseRing color={palette.accentStrong} />
          </View>
        </>
      )}
      <View style={[styles.ring, { borderColor: ringColor }]}>{children}</View>
      {decorations}
    </View>
    <View style={[styles.label, isSpeaking && styles.speakerLabel]}>
      <AppText variant="captionMedium" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {title}
      </AppText>
      {Boolean(subtitle) && (
        <AppText
          variant="caption"
          color={isSpeaking ? palette.primary : palette.textMuted}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.subtitle}
        >
          {subtitle}
        </AppText>
      )}
    </View>
  </View>
);

export default MarkerFrame;

const styles = StyleSheet.create({
  marker: { alignItems: "center" },
  halo: { width: haloSize, height: haloSize, alignItems: "center", justifyContent: "center" },
  highlight: {
    position: "absolute",
    inset: 0,
    borderRadius: metrics.pillRadius,
    backgroundColor: palette.accent,
    opacity: 0.6,
  },
  // The pulse expands from this size to `haloSize`. A phone clips anything beyond that.
  pulse: { position: "absolute", inset: 12 },
  ring: {
    width: ringSize,
    height: ringSize,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 3,
    borderRadius: ringSize / 2,
    backgroundColor: palette.surface,
  },
  label: {
    maxWidth: markerMetrics.maxLabelWidth,
    alignItems: "center",
    marginTop: -3,
    paddingHorizontal: markerMetrics.labelPadding - 1,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: 10,
    backgroundColor: palette.surface,
  },
  speakerLabel: { borderColor: palette.accent, backgroundColor: palette.accent },
  subtitle: { marginTop: -3, fontSize: 11, lineHeight: 15 },
});
