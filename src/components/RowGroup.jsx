import { Children } from "react";
import { StyleSheet, View } from "react-native";
import metrics from "@assets/metrics";
import palette from "@assets/palette";

/** A bordered card with a divider between its `children`, which are ListRows. */
const RowGroup = ({ children }) => (
  <View style={styles.card}>
    {Children.toArray(children).map((row, index) => (
      <View key={row.key} style={[styles.row, index > 0 && styles.divided]}>
        {row}
      </View>
    ))}
  </View>
);

export default RowGroup;

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: palette.border, borderRadius: metrics.radius },
  row: { paddingHorizontal: 14, paddingVertical: 5 },
  divided: { borderTopWidth: 1, borderColor: palette.border },
});
