import { Platform, StyleSheet, View } from "react-native";

const ACCESSIBILITY_ACTIONS = [{ name: "activate" }];

/** A click from Enter or a screen reader has no click count, or (TalkBack) a pressed button. */
const isVirtualClick = ({ detail, buttons }) => detail === 0 || buttons === 1;

/**
 * A button that reports the start and the end of a hold, however far the pointer moves. `onActivate`
 * is its action for screen readers and the Enter key, which cannot hold.
 */
const HoldArea = ({
  disabled = false,
  onHoldStart,
  onHoldEnd,
  onActivate,
  style,
  ...viewProps
}) => {
  const handleActivation = () => {
    if (!disabled) onActivate();
  };

  const platformProps = Platform.select({
    ios: { onAccessibilityTap: handleActivation },
    android: {
      accessibilityActions: ACCESSIBILITY_ACTIONS,
      onAccessibilityAction: handleActivation,
    },
    web: {
      onClick: (event) => isVirtualClick(event) && handleActivation(),
      onContextMenu: (event) => event.preventDefault(),
      // A held Enter key would otherwise click repeatedly.
      onKeyDown: (event) => event.repeat && event.key === "Enter" && event.preventDefault(),
    },
  });

  return (
    <View
      accessible
      role="button"
      aria-disabled={disabled}
      onStartShouldSetResponder={() => !disabled}
      onResponderGrant={() => {
        onHoldStart();
        // Keeps native views on Android, such as the map, from taking over the touch.
        return true;
      }}
      onResponderTerminationRequest={() => false}
      onResponderRelease={() => onHoldEnd()}
      onResponderTerminate={() => onHoldEnd()}
      style={[styles.area, style]}
      {...platformProps}
      {...viewProps}
    />
  );
};

export default HoldArea;

const styles = StyleSheet.create({
  area: {
    // A touch whose target unmounts never reports its end, and the children change during a hold.
    pointerEvents: "box-only",
    ...Platform.select({
      web: {
        cursor: "pointer",
        touchAction: "none",
        userSelect: "none",
        WebkitTouchCallout: "none",
      },
    }),
  },
});
