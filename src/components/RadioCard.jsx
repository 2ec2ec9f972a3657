import { StyleSheet } from "react-native";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import Touchable from "./Touchable";

const RadioCard = ({ isSelected, style, ...pressableProps }) => (
  <Touchable
    role="radio"
    aria-checked={isSelected}
    style={[styles.card, isSelected && styles.selected, style]}
    {...pressableProps}
  />
);

export default RadioCard;

const styles = StyleSheet.create({
  card: { padding: 1, borderWidth: 1, borderColor: palette.border, borderRadius: metrics.radius },
  selected: {
    padding: 0,
    borderWidth: 2,
    borderColor: palette.primary,
    backgroundColor: palette.secondarySurface,
  },
});
