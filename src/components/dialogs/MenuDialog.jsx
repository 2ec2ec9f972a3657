import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import palette from "@assets/palette";
import AppText from "../AppText";
import IconButton from "../IconButton";
import ListRow from "../ListRow";

/** An item with a boolean `isSelected` is a radio button. */
const MenuDialog = ({ title, items, onClose }) => (
  <View>
    <View style={styles.header}>
      <AppText role="heading" aria-level={2} variant="title" style={styles.title}>
        {title}
      </AppText>
      <IconButton icon={X} label="Close" onPress={() => onClose(false)} />
    </View>
    {items.map(({ isSelected, onPress, ...rowProps }) => (
      <ListRow
        key={rowProps.label}
        role={isSelected === undefined ? "button" : "radio"}
        aria-checked={isSelected}
        onPress={() => {
          onClose(true);
          onPress();
        }}
        {...rowProps}
      >
        {isSelected && <Check size={22} color={palette.primary} style={styles.check} />}
      </ListRow>
    ))}
  </View>
);

export default MenuDialog;

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: 12, marginBottom: 8 },
  title: { flex: 1 },
  check: { marginRight: 11 },
});
