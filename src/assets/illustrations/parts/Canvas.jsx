import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import metrics from "../../metrics";

/** A decorative SVG that fills the available width and keeps the aspect ratio of `width` to `height`. */
const Canvas = ({ width, height, style, children }) => (
  <View aria-hidden style={[styles.canvas, style]}>
    <View style={{ aspectRatio: width / height }}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${width} ${height}`}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Svg>
    </View>
  </View>
);

export default Canvas;

const styles = StyleSheet.create({
  canvas: { width: "100%", overflow: "hidden", borderRadius: metrics.largeRadius },
});
