import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import ScreenLayout from "./ScreenLayout";

/** Room between the focused field and the keyboard, for its error or its first search results. */
const KEYBOARD_CLEARANCE = 140;

/** A ScreenLayout whose fields scroll clear of the keyboard. The join page cannot load it. */
const FormScreenLayout = (layoutProps) => (
  <ScreenLayout
    ScrollComponent={KeyboardAwareScrollView}
    bottomOffset={KEYBOARD_CLEARANCE}
    {...layoutProps}
  />
);

export default FormScreenLayout;
