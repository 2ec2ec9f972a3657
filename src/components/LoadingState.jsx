import { StyleSheet, View } from "react-native";
import palette from "@assets/palette";
import AppText from "./AppText";
import LoadingAnimation from "./LoadingAnimation";

const LoadingState = ({ label }) => (
  <View accessible role="progressbar" aria-label={label} style={styles.container}>
    <LoadingAnimation />
    <AppText variant="label" color={palette.textMuted}>
      {label}
    </AppText>
  </View>
);

export default LoadingState;

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 8 },
});
