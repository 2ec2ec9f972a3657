import { Path } from "react-native-svg";
import palette from "../../palette";

const Sparkle = ({ x, y, scale = 1, color = palette.accent }) => (
  <Path
    transform={`translate(${x} ${y}) scale(${scale})`}
    d="M0-7Q1-1 7 0Q1 1 0 7Q-1 1-7 0Q-1-1 0-7z"
    fill={color}
  />
);

export default Sparkle;
