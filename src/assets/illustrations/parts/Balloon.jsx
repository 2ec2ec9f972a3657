import { G, Path } from "react-native-svg";
import palette from "../../palette";
import Stroke from "./Stroke";

/** `x` and `y` are the center of the envelope. */
const Balloon = ({ x, y, scale = 1, color }) => (
  <G transform={`translate(${x} ${y}) scale(${scale})`}>
    <Stroke d="M-9 46l3 13M9 46L6 59" width={1.5} />
    <Path d="M-10 45C-18 32-36 22-36 0a36 36 0 0 1 72 0C36 22 18 32 10 45z" fill={color} />
    <Path d="M-6 45C-30 8-28-36 0-36S30 8 6 45z" fill={palette.surface} />
    <Path d="M-2 45C-11 8-12-36 0-36S11 8 2 45z" fill={color} />
    <Path d="M-11 43h22l-1 5h-20zM-9 58H9l-1 10q0 3-3 3H-5q-3 0-3-3z" fill={palette.primary} />
  </G>
);

export default Balloon;
