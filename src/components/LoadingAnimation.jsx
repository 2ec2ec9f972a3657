import LottieView from "lottie-react-native";
import { loadingAnimation } from "@assets/animations";
import useReducedMotion from "@hooks/useReducedMotion";

// A plain object, because `webStyle` goes to a DOM element.
const SIZE_STYLE = { width: 104, height: 104 };

/** The join page cannot load it. */
const LoadingAnimation = () => (
  <LottieView
    source={loadingAnimation}
    autoPlay={!useReducedMotion()}
    loop
    style={SIZE_STYLE}
    webStyle={SIZE_STYLE}
  />
);

export default LoadingAnimation;
