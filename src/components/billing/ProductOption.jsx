import { StyleSheet, View } from "react-native";
import palette from "@assets/palette";
import AppText from "../AppText";
import Chip from "../Chip";
import RadioCard from "../RadioCard";
import { PRODUCT_TEXTS } from "./productTexts";

const ProductOption = ({ product, isSelected, onPress }) => {
  const { title, description, period, badge } = PRODUCT_TEXTS[product.kind];

  return (
    <RadioCard isSelected={isSelected} onPress={onPress}>
      <View style={styles.row}>
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText variant="bodyMedium">{title}</AppText>
            {badge && <Chip size="small" label={badge} backgroundColor={palette.accent} />}
          </View>
          <AppText variant="caption" color={palette.textMuted}>
            {description}
          </AppText>
        </View>
        <View style={styles.price}>
          <AppText variant="heading">{product.displayPrice}</AppText>
          <AppText variant="caption" color={palette.textMuted}>
            {period}
          </AppText>
        </View>
      </View>
    </RadioCard>
  );
};

export default ProductOption;

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  text: { flex: 1, gap: 2 },
  titleRow: {
    minHeight: 24,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 8,
  },
  price: { alignItems: "flex-end", gap: 2 },
});
