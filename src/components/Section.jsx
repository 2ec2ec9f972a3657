import { StyleSheet, View } from "react-native";
import AppText from "./AppText";

const Section = ({ title, children }) => (
  <View style={styles.section}>
    <AppText role="heading" aria-level={2} variant="label">
      {title}
    </AppText>
    {children}
  </View>
);

export default Section;

const styles = StyleSheet.create({
  section: { gap: 8 },
});
