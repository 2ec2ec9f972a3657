import { Circle, G, Path, Rect } from "react-native-svg";
import palette from "../palette";
import Canvas from "./parts/Canvas";
import Sparkle from "./parts/Sparkle";
import Stroke from "./parts/Stroke";

/** Speech bubbles and a paper airplane. */
const EmptyChatIllustration = ({ style }) => (
  <Canvas width={260} height={180} style={style}>
    <Path
      d="M20 104C12 44 70 6 134 10s114 44 106 100-66 66-118 64S26 150 20 104z"
      fill={palette.secondarySurface}
    />
    <G transform="rotate(-5 96 70)">
      <Rect x={38} y={40} width={116} height={58} rx={20} fill={palette.info} />
      <Path d="M58 94l-6 20 28-18z" fill={palette.info} />
      <Stroke d="M60 61h72M60 77h46" color={palette.surface} width={6} />
    </G>
    <G transform="rotate(4 168 120)">
      <Rect
        x={118}
        y={88}
        width={102}
        height={56}
        rx={22}
        fill={palette.accent}
        stroke={palette.secondarySurface}
        strokeWidth={4}
      />
      <Path d="M200 138l6 20-28-18z" fill={palette.accent} />
      <Circle cx={149} cy={116} r={5.5} fill={palette.primary} />
      <Circle cx={169} cy={116} r={5.5} fill={palette.primary} />
      <Circle cx={189} cy={116} r={5.5} fill={palette.primary} />
    </G>
    <Stroke d="M164 72q16 2 26-12" width={2} strokeDasharray="1 6" />
    <Path d="M180 36l54-20-18 44-14-10-8 8-2-15z" fill={palette.primary} />
    <Stroke d="M200 46l22-20" color={palette.surface} width={1.5} />
    <Sparkle x={84} y={142} scale={1.3} color={palette.secondaryStrong} />
    <Sparkle x={32} y={30} />
    <Sparkle x={238} y={78} scale={0.8} />
  </Canvas>
);

export default EmptyChatIllustration;
