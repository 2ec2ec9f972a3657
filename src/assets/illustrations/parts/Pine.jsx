import { G, Path } from "react-native-svg";
import palette from "../../palette";

/** `x` and `y` are the base of the trunk. */
const Pine = ({ x, y, scale = 1, color = palette.info }) => (
  <G transform={`translate(${x} ${y}) scale(${scale})`}>
    <Path d="M-1.5-8h3v8h-3z" fill={palette.primary} />
    <Path d="M0-42l8 14h-4l7 11h-5l8 11h-28l8-11h-5l7-11h-4z" fill={color} />
  </G>
);

export default Pine;
