import { StyleSheet, View } from "react-native";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import Section from "../Section";

const SettingsGroup = ({ title, children }) => (
  <Section title={title}>
    <View style={styles.card}>{children}</View>
  </Section>
);

export default SettingsGroup;

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: metrics.radius,
  },
});
