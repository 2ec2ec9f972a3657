import { useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { useSelector } from "react-redux";
import metrics from "@assets/metrics";
import useReducedMotion from "@hooks/useReducedMotion";
import { selectLatestToast } from "@redux/slices/toastSlice";
import ToastCard from "./ToastCard";

const NO_ANIMATION = { type: "timing", duration: 0 };

const RENDERERS_BY_TYPE = {
  // The live region stays mounted, and a hidden toast leaves no text for screen readers to find.
  card: ({ isVisible, props }) => (
    <View role="status" style={styles.region}>
      {isVisible && <ToastCard {...props} />}
    </View>
  ),
};

/** Shows each toast dispatched with `displayToast`. */
const ToastHost = ({ showsEarlierToast = false }) => {
  const toast = useSelector(selectLatestToast);
  // On Android the store outlives the React tree, so a toast can be long past at mount.
  const [toastAtMount] = useState(showsEarlierToast ? null : toast);
  const insets = useSafeAreaInsets();
  const isReducedMotion = useReducedMotion();

  useEffect(() => {
    if (toast === toastAtMount) return;
    // `show` leaves the previous toast's timer running until the next render, and `hide` clears it.
    Toast.hide();
    Toast.show({ props: toast });
    AccessibilityInfo.announceForAccessibility(toast.text);
  }, [toast, toastAtMount]);

  return (
    <Toast
      type="card"
      config={RENDERERS_BY_TYPE}
      topOffset={insets.top + 8}
      swipeable={false}
      animationConfig={isReducedMotion ? NO_ANIMATION : undefined}
    />
  );
};

export default ToastHost;

const styles = StyleSheet.create({
  region: {
    width: "100%",
    maxWidth: metrics.maxContentWidth,
    alignItems: "center",
    paddingHorizontal: metrics.gutter,
    // The header's buttons underneath stay usable.
    pointerEvents: "none",
  },
});
