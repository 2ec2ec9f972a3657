import { StyleSheet, View } from "react-native";
import palette from "@assets/palette";

const SCREEN_WIDTH = 390;
const SCREEN_HEIGHT = 844;
const BEZEL_WIDTH = 10;

const IFRAME_STYLE = { flex: 1, minHeight: 0, border: 0 };

/** The app runs in an iframe, so that its dialogs and its window size are those of the phone. */
const PhoneFrame = ({ iframeRef, isFullScreen, onPreviewLoaded }) => (
  <View style={isFullScreen ? styles.fill : styles.column}>
    <View style={[styles.fill, styles.screen, !isFullScreen && styles.bezel]}>
      <iframe
        ref={iframeRef}
        title="Roamcall phone app"
        src="phone.html"
        onLoad={({ currentTarget }) => onPreviewLoaded(currentTarget.contentWindow.preview)}
        style={IFRAME_STYLE}
      />
    </View>
  </View>
);

export default PhoneFrame;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { justifyContent: "center", paddingHorizontal: 24, paddingVertical: 16 },
  screen: { backgroundColor: palette.surface },
  bezel: {
    width: SCREEN_WIDTH + 2 * BEZEL_WIDTH,
    maxHeight: SCREEN_HEIGHT + 2 * BEZEL_WIDTH,
    overflow: "hidden",
    borderWidth: BEZEL_WIDTH,
    borderColor: palette.primary,
    borderRadius: 44,
    boxShadow: "0px 16px 48px rgba(20, 24, 29, 0.22)",
  },
});
