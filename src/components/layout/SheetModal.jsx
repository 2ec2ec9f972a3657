import { useEffect, useState } from "react";
import {
  Animated,
  Easing,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import useReducedMotion from "@hooks/useReducedMotion";

const TRANSITION_MS = 180;
const SLIDE_DISTANCE = 48;
const CENTERED_MIN_WINDOW_WIDTH = 600;

/**
 * A bottom sheet, centered in a wide window. With `isCompact` it is a centered card as large as its
 * content. Without `onClose` the user cannot dismiss it. The last visible `children` stay rendered
 * while it closes.
 */
const SheetModal = ({ isVisible, onClose, label, isCompact = false, children }) => {
  const insets = useSafeAreaInsets();
  const isReducedMotion = useReducedMotion();
  const isWideWindow = useWindowDimensions().width >= CENTERED_MIN_WINDOW_WIDTH;
  const [progress] = useState(() => new Animated.Value(0));
  const [presented, setPresented] = useState(null);
  if (isVisible && (!presented || presented.children !== children)) {
    setPresented({ children, label, isCompact });
  }

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: isVisible ? 1 : 0,
      // Closing always takes time, so that a dialog that follows can reuse the presented Modal.
      duration: isVisible && isReducedMotion ? 0 : TRANSITION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== "web",
    });
    animation.start(({ finished }) => {
      if (finished && !isVisible) setPresented(null);
    });
    return () => animation.stop();
  }, [isReducedMotion, isVisible, progress]);

  if (!presented) return null;
  const isCentered = isWideWindow || presented.isCompact;
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [isReducedMotion || isCentered ? 0 : SLIDE_DISTANCE, 0],
  });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={presented.label}
      onRequestClose={() => onClose?.()}
    >
      <Animated.View
        style={[
          styles.backdrop,
          isCentered && styles.centeredBackdrop,
          { opacity: progress, paddingTop: insets.top + metrics.minTargetSize },
        ]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isCentered ? styles.card : { paddingBottom: insets.bottom },
            presented.isCompact && styles.compactCard,
            !isVisible && styles.closing,
            { transform: [{ translateY }] },
          ]}
        >
          <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
            <View style={styles.content}>{presented.children}</View>
          </ScrollView>
        </Animated.View>
        {onClose && (
          <Pressable
            role="button"
            aria-label="Dismiss"
            onPress={() => onClose()}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Animated.View>
    </Modal>
  );
};

export default SheetModal;

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    backgroundColor: palette.backdrop,
  },
  centeredBackdrop: { justifyContent: "center", paddingBottom: metrics.minTargetSize },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: "100%",
    maxWidth: CENTERED_MIN_WINDOW_WIDTH,
    overflow: "hidden",
    borderTopLeftRadius: metrics.largeRadius,
    borderTopRightRadius: metrics.largeRadius,
    backgroundColor: palette.surface,
  },
  card: { maxWidth: 420, borderRadius: metrics.largeRadius },
  compactCard: { width: "auto" },
  closing: { pointerEvents: "none" },
  content: { padding: metrics.gutter, paddingTop: 20 },
});
