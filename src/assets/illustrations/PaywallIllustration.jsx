import { Circle, Path, Rect } from "react-native-svg";
import palette from "../palette";
import Balloon from "./parts/Balloon";
import Canvas from "./parts/Canvas";
import Cloud from "./parts/Cloud";
import Pine from "./parts/Pine";
import Stroke from "./parts/Stroke";

/** Hot-air balloons above a bay. */
const PaywallIllustration = ({ style }) => (
  <Canvas width={360} height={170} style={style}>
    <Rect width={360} height={170} fill={palette.secondarySurface} />
    <Circle cx={268} cy={128} r={42} fill={palette.accentSurface} />
    <Circle cx={268} cy={128} r={28} fill={palette.accent} />
    <Cloud x={20} y={40} scale={0.7} />
    <Cloud x={186} y={88} scale={0.9} />
    <Cloud x={306} y={66} scale={0.75} />
    <Path d="M0 104q34-26 76 4t90 28H0zM274 136q46-44 86-36v36z" fill={palette.secondary} />
    <Rect y={134} width={360} height={36} fill={palette.secondaryStrong} />
    <Stroke d="M246 142h40M256 150h22M150 156h20M312 158h24" color={palette.surface} width={2} />
    <Path d="M0 138q70-4 122 32H0z" fill={palette.info} />
    <Pine x={22} y={141} scale={0.9} color={palette.primary} />
    <Pine x={45} y={144} scale={0.62} color={palette.primary} />
    <Path d="M211 116v28h-17zM214 124l11 20h-11z" fill={palette.surface} />
    <Path d="M192 147h36l-6 8h-24z" fill={palette.primary} />
    <Balloon x={88} y={52} scale={0.5} color={palette.info} />
    <Balloon x={160} y={50} color={palette.accent} />
    <Balloon x={246} y={32} scale={0.4} color={palette.primary} />
    <Stroke d="M292 28q5-5 9 1q4-6 9-2M316 20q4-4 7 1q3-5 7-2" width={1.5} />
  </Canvas>
);

export default PaywallIllustration;
