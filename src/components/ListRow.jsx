import { StyleSheet, View } from "react-native";
import palette from "@assets/palette";
import AppText from "./AppText";
import IconCircle from "./IconCircle";
import Touchable from "./Touchable";

/** An icon, a label and a description, followed by `children`. With `onPress` it is a button. */
const ListRow = ({ icon, label, description, isDestructive = false, children, ...rowProps }) => {
  const Row = rowProps.onPress ? Touchable : View;
  const color = isDestructive ? palette.danger : palette.primary;
  const backgroundColor = isDestructive ? palette.dangerSurface : palette.surfaceMuted;

  return (
    <Row style={styles.row} {...rowProps}>
      {icon && <IconCircle icon={icon} color={color} backgroundColor={backgroundColor} />}
      <View style={styles.text}>
        <AppText variant="bodyMedium" color={color}>
          {label}
        </AppText>
        {Boolean(description) && (
          <AppText variant="caption" color={palette.textMuted}>
            {description}
          </AppText>
        )}
      </View>
      {children}
    </Row>
  );
};

export default ListRow;

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 6 },
  text: { flex: 1 },
});
