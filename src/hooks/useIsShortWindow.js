import { useWindowDimensions } from "react-native";

const DEFAULT_MIN_HEIGHT = 700;

/** Returns whether the window is too short, at the user's text size, for a screen's decoration. */
const useIsShortWindow = (minHeight = DEFAULT_MIN_HEIGHT) => {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < minHeight;
};

export default useIsShortWindow;
