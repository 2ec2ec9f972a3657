import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import useScrollOverflow from "@hooks/useScrollOverflow";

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
  ...scrollComponentProps
}) => {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { isClippedAtTop, isClippedAtBottom, scrollProps } = useScrollOverflow();

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      {header && (
        <View
          style={[isScrollable && [styles.column, styles.header], isClippedAtTop && styles.divided]}
        >
          {header}
        </View>
      )}
      {isScrollable ? (
        <ScrollComponent
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.content, contentStyle]}
          {...scrollProps}
          {...scrollComponentProps}
        >
          {children}
        </ScrollComponent>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer && (
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          style={[styles.column, styles.footer, isClippedAtBottom && styles.divided]}
          contentContainerStyle={styles.footerContent}
        >
          {footer}
        </ScrollView>
      )}
    </View>
  );
};

export default ScreenLayout;

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.surface },
  column: { width: "100%", maxWidth: metrics.maxContentWidth, alignSelf: "center" },
  content: { flexGrow: 1, gap: metrics.gutter, padding: metrics.gutter, paddingTop: 8 },
  fill: { flex: 1 },
  header: { borderBottomWidth: 1, borderColor: palette.surface },
  // With large text, an error in the footer would otherwise leave no room for the content.
  footer: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: "50%",
    borderTopWidth: 1,
    borderColor: palette.surface,
  },
  divided: { borderColor: palette.border },
  footerContent: { gap: 10, padding: metrics.gutter, paddingTop: 10 },
});
