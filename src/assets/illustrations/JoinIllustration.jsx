import { Circle, Ellipse, Path, Rect } from "react-native-svg";
import palette from "../palette";
import Canvas from "./parts/Canvas";
import Cloud from "./parts/Cloud";
import MemberPin from "./parts/MemberPin";
import Pine from "./parts/Pine";
import Sparkle from "./parts/Sparkle";
import Stroke from "./parts/Stroke";

/** Three routes meet at a flag on a folded map. */
const JoinIllustration = ({ style }) => (
  <Canvas width={360} height={180} style={style}>
    <Rect width={360} height={180} fill={palette.secondarySurface} />
    <Circle cx={188} cy={62} r={46} fill={palette.accentSurface} />
    <Cloud x={20} y={42} scale={0.75} />
    <Cloud x={300} y={36} scale={0.7} />
    <Path d="M24 164l78-12 78 16 78-16 78 12-34-88H58z" fill={palette.secondaryStrong} />
    <Path
      d="M58 68l62-12 60 12 60-12 62 12 30 88-75-12-77 16-77-16-75 12z"
      fill={palette.surface}
    />
    <Path
      d="M120 56l60 12v92l-77-16zM240 56l62 12 30 88-75-12z"
      fill={palette.secondary}
      opacity={0.5}
    />
    <Path d="M38 126q26-8 40 6t42 4t38 19l-55-11-75 12z" fill={palette.secondary} />
    <Pine x={140} y={86} scale={0.55} />
    <Pine x={154} y={91} scale={0.4} />
    <Pine x={216} y={142} scale={0.5} />
    <Stroke
      d="M84 106c30 22 56-6 86 2M256 82c-14 18-40 6-62 22M286 130c-30 6-50-18-90-19"
      width={2.5}
      strokeDasharray="1 7"
    />
    <Ellipse cx={182} cy={109} rx={11} ry={4.5} fill={palette.accent} />
    <Path d="M182 36c14-8 24 8 42 0l-7 14 7 14c-18 8-28-8-42 0z" fill={palette.accent} />
    <Stroke d="M182 108V32" width={4} />
    <MemberPin x={82} y={104} scale={1.25} color={palette.info} />
    <MemberPin x={258} y={80} scale={0.95} color={palette.primary} />
    <MemberPin x={291} y={130} scale={1.2} color={palette.accent} figureColor={palette.primary} />
    <Sparkle x={124} y={30} />
    <Sparkle x={30} y={90} scale={0.7} color={palette.secondaryStrong} />
    <Sparkle x={334} y={74} scale={0.8} color={palette.secondaryStrong} />
  </Canvas>
);

export default JoinIllustration;
