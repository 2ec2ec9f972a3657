import { StyleSheet, View } from "react-native";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import AppText from "@components/AppText";
import IconCircle from "@components/IconCircle";

/** `outcome`, from `usePanelAction`, replaces the description. */
const PanelCard = ({ icon, title, description, outcome, children }) => {
  const outcomeColor = outcome?.isError ? palette.danger : palette.success;

  return (
    <View role="region" aria-label={title} style={styles.card}>
      <View style={styles.header}>
        <IconCircle icon={icon} backgroundColor={palette.accentSurface} />
        <View style={styles.text}>
          <AppText role="heading" aria-level={2} variant="button">
            {title}
          </AppText>
          <AppText
            role="status"
            variant="caption"
            color={outcome ? outcomeColor : palette.textMuted}
          >
            {outcome?.text ?? description}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
};

export default PanelCard;

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 330,
    justifyContent: "space-between",
    gap: 10,
    padding: 14,
    borderRadius: metrics.largeRadius,
    backgroundColor: palette.surface,
  },
  header: { flexDirection: "row", alignItems: "center", gap: 12 },
  text: { flex: 1 },
});
