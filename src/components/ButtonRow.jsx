import { StyleSheet, View } from "react-native";
import Button from "./Button";

/** `buttons` holds the props of two Buttons, which wrap if their titles do not fit side by side. */
const ButtonRow = ({ buttons }) => (
  <View style={styles.row}>
    {buttons.map((buttonProps) => (
      <Button key={buttonProps.title} style={styles.button} {...buttonProps} />
    ))}
  </View>
);

export default ButtonRow;

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  button: { flexGrow: 1, minWidth: "45%" },
});
