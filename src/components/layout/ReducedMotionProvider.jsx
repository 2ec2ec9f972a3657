import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { ReducedMotionContext } from "@hooks/useReducedMotion";

const ReducedMotionProvider = ({ children }) => {
  const [isReducedMotion, setIsReducedMotion] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReducedMotion);
    const subscription = AccessibilityInfo.addEventListener(
      "reduceMotionChanged",
      setIsReducedMotion,
    );
    return () => subscription.remove();
  }, []);

  return <ReducedMotionContext value={isReducedMotion}>{children}</ReducedMotionContext>;
};

export default ReducedMotionProvider;
