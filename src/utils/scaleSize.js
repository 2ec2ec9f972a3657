import { Dimensions } from "react-native";

const DESIGN_WIDTH = 375;
const MIN_SCALE = 0.85;
const MAX_SCALE = 1.15;

/** Scales `size` from the 375-point design to the window's shorter side, within a clamped range. */
const scaleSize = (size) => {
  const { width, height } = Dimensions.get("window");
  const scale = Math.min(width, height) / DESIGN_WIDTH;
  return Math.round(size * Math.min(MAX_SCALE, Math.max(MIN_SCALE, scale)));
};

export default scaleSize;
