import { Circle } from "react-native-svg";
import palette from "../../palette";

/** Rests on the line y = 0. */
const Wheel = ({ x }) => (
  <>
    <Circle
      cx={x}
      cy={-8}
      r={9}
      fill={palette.primary}
      stroke={palette.surface}
      strokeWidth={1.5}
    />
    <Circle cx={x} cy={-8} r={3.5} fill={palette.surface} />
  </>
);

export default Wheel;
