import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import metrics from "@assets/metrics";
import palette from "@assets/palette";

/**
 * A white screen inside the safe area, with a fixed `header` and `footer`. `children` scroll inside
 * the gutters; with `isScrollable` false they fill the remaining space, with no gutters. Other props
 * go to `ScrollComponent`.
 */
const ScreenLayout = ({
  header,
  footer,
  isScrollable = true,
  ScrollComponent = ScrollView,
  contentStyle,
  children,
  ...scrollProps
}) => {
  const { top, right, bottom, left } = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      {header && <View style={isScrollable && styles.column}>{header}</View>}
      {isScrollable ? (
        <ScrollComponent
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.content, contentStyle]}
          {...scrollProps}
        >
          {children}
        </ScrollComponent>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
    </View>
  );
};

export default ScreenLayout;

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.surface },
  column: { width: "100%", maxWidth: metrics.maxContentWidth, alignSelf: "center" },
  content: { flexGrow: 1, gap: metrics.gutter, padding: metrics.gutter, paddingTop: 8 },
  fill: { flex: 1 },
  footer: { gap: 10, padding: metrics.gutter, paddingTop: 10 },
});
