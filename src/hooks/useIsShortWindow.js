import { useWindowDimensions } from "react-native";

const SHORT_WINDOW_HEIGHT = 700;

/** Returns whether the window is too short, at the user's text size, for a screen's decoration. */
const useIsShortWindow = () => {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT_WINDOW_HEIGHT;
};

export default useIsShortWindow;
