import { Path } from "react-native-svg";
import palette from "../../palette";

/** An unfilled path with round ends. */
const Stroke = ({ color = palette.primary, width = 3, ...pathProps }) => (
  <Path
    fill="none"
    stroke={color}
    strokeWidth={width}
    strokeLinecap="round"
    strokeLinejoin="round"
    {...pathProps}
  />
);

export default Stroke;
