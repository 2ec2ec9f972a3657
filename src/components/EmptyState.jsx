import { StyleSheet, View } from "react-native";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import scaleSize from "@utils/scaleSize";
import AppText from "./AppText";

/** `illustration` is a component of `@assets/illustrations`. `children` follow the description. */
const EmptyState = ({ illustration: Illustration, title, description, children, style }) => (
  <View style={[styles.container, style]}>
    {Illustration && <Illustration style={[styles.illustration, { maxWidth: scaleSize(260) }]} />}
    <AppText role="heading" aria-level={2} variant="title" style={styles.text}>
      {title}
    </AppText>
    {Boolean(description) && (
      <AppText color={palette.textMuted} style={styles.text}>
        {description}
      </AppText>
    )}
    {children}
  </View>
);

export default EmptyState;

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    padding: metrics.gutter,
  },
  illustration: { marginBottom: 8 },
  text: { width: "100%", maxWidth: 320, textAlign: "center" },
});
