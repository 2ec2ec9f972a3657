import { StyleSheet, View } from "react-native";
import metrics from "@assets/metrics";

const EDGE_MARGIN = 12;
export const BUTTON_COLUMN_WIDTH = metrics.minTargetSize + EDGE_MARGIN;

/** Stacks round buttons along the right edge of a map. */
const MapButtonColumn = ({ bottom, children }) => (
  <View style={[styles.column, { bottom }]}>{children}</View>
);

export default MapButtonColumn;

const styles = StyleSheet.create({
  column: { position: "absolute", right: EDGE_MARGIN, gap: 10, pointerEvents: "box-none" },
});
