import { useState } from "react";
import { StyleSheet, View } from "react-native";

/** Mounts `children` when it is first active. While inactive they keep their size and scroll offset. */
const TabPanel = ({ label, isActive, children }) => {
  const [isMounted, setIsMounted] = useState(isActive);
  if (isActive && !isMounted) setIsMounted(true);
  if (!isMounted) return null;

  return (
    <View
      role="tabpanel"
      aria-label={label}
      style={[StyleSheet.absoluteFill, !isActive && styles.hidden]}
    >
      {children}
    </View>
  );
};

export default TabPanel;

const styles = StyleSheet.create({
  hidden: { visibility: "hidden" },
});
