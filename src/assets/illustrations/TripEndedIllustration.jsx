import { Ellipse, Path } from "react-native-svg";
import palette from "../palette";
import Canvas from "./parts/Canvas";
import Pine from "./parts/Pine";
import Sparkle from "./parts/Sparkle";
import Stroke from "./parts/Stroke";

/** A tent and a campfire under the moon. */
const TripEndedIllustration = ({ style }) => (
  <Canvas width={260} height={200} style={style}>
    <Path d="M28 178a116 116 0 1 1 204 0z" fill={palette.info} />
    <Path d="M178 36a21 21 0 1 0 22 29a17 17 0 0 1-22-29z" fill={palette.accent} />
    <Sparkle x={70} y={56} color={palette.surface} />
    <Sparkle x={118} y={32} scale={0.6} color={palette.surface} />
    <Sparkle x={136} y={68} scale={0.7} />
    <Sparkle x={40} y={96} scale={0.55} />
    <Sparkle x={218} y={94} scale={0.65} color={palette.surface} />
    <Path
      d="M18 152l44-46 52 48 58-52 70 50q-3 14-10 26H28q-7-12-10-26z"
      fill={palette.secondaryStrong}
    />
    <Path d="M172 102l20 14-13 1-7 7-6-8-10 1z" fill={palette.surface} />
    <Ellipse cx={130} cy={180} rx={124} ry={13} fill={palette.secondary} />
    <Pine x={32} y={178} scale={1.3} color={palette.primary} />
    <Pine x={230} y={178} scale={1.1} color={palette.primary} />
    <Path d="M92 108h42l40 72h-46z" fill={palette.accentStrong} />
    <Path d="M92 108l42 74H50z" fill={palette.accent} />
    <Path d="M92 132q4 30 18 50H74q14-20 18-50z" fill={palette.primary} />
    <Stroke d="M92 108V88" width={2} color={palette.surface} />
    <Path d="M93 87l16 6-16 6z" fill={palette.surface} />
    <Path
      d="M196 146c4 10 13 14 13 23a13 12 0 0 1-26 0q0-6 5-11l3 5q5-7 5-17z"
      fill={palette.accent}
    />
    <Path d="M196 165c8 8 6 15 0 15s-8-7 0-15z" fill={palette.surface} />
    <Stroke d="M183 180l26 7M209 180l-26 7" width={4} />
  </Canvas>
);

export default TripEndedIllustration;
