import { StyleSheet } from "react-native";
import mapColors from "@assets/mapColors";
import palette from "@assets/palette";
import AppText from "../AppText";

/** The line of attribution or status in the bottom left corner of a map. */
const MapCaption = ({ bottomInset, children }) => (
  <AppText
    variant="caption"
    color={palette.primaryRaised}
    maxFontSizeMultiplier={1.3}
    style={[styles.caption, { bottom: bottomInset + 3 }]}
  >
    {children}
  </AppText>
);

export default MapCaption;

const styles = StyleSheet.create({
  caption: {
    position: "absolute",
    left: 4,
    maxWidth: "97%",
    paddingHorizontal: 6,
    borderRadius: 8,
    fontSize: 11,
    lineHeight: 16,
    backgroundColor: mapColors.attributionSurface,
  },
});
