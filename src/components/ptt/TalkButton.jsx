import { StyleSheet } from "react-native";
import HoldArea from "./HoldArea";
import { ButtonState } from "./useTalkAppearance";
import useTalkHold from "./useTalkHold";

/** The behavior that every shape of the talk button shares. */
const TalkButton = ({ buttonState, label, style, children }) => {
  const { isPressed, holdProps } = useTalkHold(buttonState);
  const isDisabled = buttonState === ButtonState.OFFLINE;

  return (
    <HoldArea
      // A disabled HTML button receives no mouseup, so a remount has to end the hold.
      key={isDisabled}
      testID="talk-button"
      aria-label={label}
      aria-keyshortcuts="Space"
      accessibilityHint={
        buttonState === ButtonState.IDLE
          ? "Double tap to start talking, and again to finish"
          : undefined
      }
      disabled={isDisabled}
      style={[styles.button, style, isPressed && styles.pressed]}
      {...holdProps}
    >
      {children}
    </HoldArea>
  );
};

export default TalkButton;

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
  pressed: { transform: [{ scale: 0.98 }] },
});
