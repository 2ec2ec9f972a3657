import { Path } from "react-native-svg";
import palette from "../../palette";

/** `x` and `y` are the left end of the base. */
const Cloud = ({ x, y, scale = 1 }) => (
  <Path
    transform={`translate(${x} ${y}) scale(${scale})`}
    d="M0 0a7 7 0 0 1 1-14a13 13 0 0 1 25-3a9 9 0 0 1 13 5a6 6 0 0 1 1 12z"
    fill={palette.surface}
  />
);

export default Cloud;
