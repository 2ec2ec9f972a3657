import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import ScreenLayout from "./ScreenLayout";

/** Room between the focused field and the keyboard, for its error or its first search results. */
const KEYBOARD_CLEARANCE = 140;

/** A ScreenLayout whose fields and `footer` scroll clear of the keyboard. The join page cannot load it. */
const FormScreenLayout = ({ footer, children, ...layoutProps }) => (
  <ScreenLayout
    ScrollComponent={KeyboardAwareScrollView}
    bottomOffset={KEYBOARD_CLEARANCE}
    {...layoutProps}
  >
    {children}
    {footer && <View style={styles.footer}>{footer}</View>}
  </ScreenLayout>
);

export default FormScreenLayout;

const styles = StyleSheet.create({
  footer: { marginTop: "auto", gap: 10 },
});
