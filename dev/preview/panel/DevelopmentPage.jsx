import { useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Provider } from "react-redux";
import palette from "@assets/palette";
import ControlPanel from "./ControlPanel";
import PanelHandle from "./PanelHandle";
import PhoneFrame from "./PhoneFrame";
import { PreviewContext } from "./usePreview";

const MIN_WIDE_WINDOW_WIDTH = 800;

/** The phone beside its panel. In a narrow window the phone is full-screen, and the panel covers it. */
const DevelopmentPage = () => {
  const isWideWindow = useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
  const [preview, setPreview] = useState(null);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const isPanelVisible = isWideWindow || isPanelOpen;
  const iframeRef = useRef(null);

  // Space is the phone's talk key, and only the focused frame receives key events.
  const focusPhone = () => iframeRef.current.contentWindow.focus();

  const handlePointerUp = ({ target }) => {
    if (target.closest("button, [role=radio]")) focusPhone();
  };

  const handlePreviewLoaded = (loadedPreview) => {
    setPreview(loadedPreview);
    focusPhone();
  };

  return (
    <View role="main" onPointerUp={handlePointerUp} style={styles.page}>
      <PhoneFrame
        iframeRef={iframeRef}
        isFullScreen={!isWideWindow}
        onPreviewLoaded={handlePreviewLoaded}
      />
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
        <PanelHandle onPress={() => setIsPanelOpen(true)} />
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
});
