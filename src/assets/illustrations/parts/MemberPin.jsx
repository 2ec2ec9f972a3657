import { Circle, G, Path } from "react-native-svg";
import palette from "../../palette";

/** `x` and `y` are the tip. */
const MemberPin = ({ x, y, scale = 1, color, figureColor = palette.surface }) => (
  <G transform={`translate(${x} ${y}) scale(${scale})`}>
    <Path
      d="M0 0C-5-7-16-13-16-25a16 16 0 0 1 32 0C16-13 5-7 0 0z"
      fill={color}
      stroke={palette.surface}
      strokeWidth={2.5}
      strokeLinejoin="round"
    />
    <Circle cy={-30} r={4.2} fill={figureColor} />
    <Path d="M-7.5-18.5a8 7 0 0 1 15 0a10 10 0 0 1-15 0z" fill={figureColor} />
  </G>
);

export default MemberPin;
