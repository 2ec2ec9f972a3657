import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import Button from "../Button";
import EmptyState from "../EmptyState";
import ScreenLayout from "./ScreenLayout";

/** Replaces the whole app after a failure that no screen can handle. */
const FailureScreen = ({ title, description, onRetry }) => (
  <ScreenLayout
    contentStyle={styles.content}
    footer={<Button title="Try again" onPress={() => onRetry()} />}
  >
    <View style={styles.icon}>
      <TriangleAlert size={44} color={palette.primary} />
    </View>
    <View role="alert">
      <EmptyState title={title} description={description} />
    </View>
  </ScreenLayout>
);

export default FailureScreen;

const styles = StyleSheet.create({
  content: { justifyContent: "center", gap: 4 },
  icon: {
    alignSelf: "center",
    padding: 28,
    borderRadius: metrics.pillRadius,
    backgroundColor: palette.accent,
  },
});
