import { StyleSheet, View } from "react-native";
import ScreenLayout from "@components/layout/ScreenLayout";

/** Replaces SheetModal if its download fails, so that the user can still confirm Leave. */
const StaticSheet = ({ isVisible, label, children }) =>
  isVisible && (
    <View role="dialog" aria-label={label} style={StyleSheet.absoluteFill}>
      <ScreenLayout contentStyle={styles.content}>{children}</ScreenLayout>
    </View>
  );

export default StaticSheet;

const styles = StyleSheet.create({
  content: { justifyContent: "center" },
});
