import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Provider } from "react-redux";
import palette from "@assets/palette";
import IconButton from "@components/IconButton";
import ControlPanel from "./ControlPanel";
import PhoneFrame from "./PhoneFrame";
import { PreviewContext } from "./usePreview";

const MIN_WIDE_WINDOW_WIDTH = 800;

/** The phone beside its panel. In a narrow window the phone is full-screen, and the panel covers it. */
const DevelopmentPage = () => {
  const isWideWindow = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
  const [preview, setPreview] = useState(null);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const isPanelVisible = isWideWindow || isPanelOpen;

  return (
    <View role="main" style={styles.page}>
      <PhoneFrame isFullScreen={!isWideWindow} onPreviewLoaded={setPreview} />
      {isPanelVisible ? (
        <View style={isWideWindow ? styles.sidePanel : [StyleSheet.absoluteFill, styles.overlay]}>
          {preview && (
            <PreviewContext value={preview}>
              <Provider store={preview.store}>
                <ControlPanel onClose={isWideWindow ? undefined : () => setIsPanelOpen(false)} />
              </Provider>
            </PreviewContext>
          )}
        </View>
      ) : (
        <IconButton
          icon={SlidersHorizontal}
          label="Development panel"
          variant="primary"
          onPress={() => setIsPanelOpen(true)}
          style={styles.panelButton}
        />
      )}
    </View>
  );
};

export default DevelopmentPage;

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: "row",
    justifyContent: "center",
    backgroundColor: palette.secondarySurface,
  },
  sidePanel: { flex: 1, maxWidth: 740 },
  overlay: { backgroundColor: palette.secondarySurface },
  panelButton: {
    position: "absolute",
    top: "46%",
    left: 0,
    borderTopLeftRadius: 0,
    borderBottomLeftRadius: 0,
    backgroundColor: palette.backdrop,
  },
});
