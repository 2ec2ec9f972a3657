import { Circle, G, Path, Rect } from "react-native-svg";
import palette from "../palette";
import Canvas from "./parts/Canvas";
import Cloud from "./parts/Cloud";
import MemberPin from "./parts/MemberPin";
import Pine from "./parts/Pine";
import Stroke from "./parts/Stroke";
import Wheel from "./parts/Wheel";

/** A van calls a car on a mountain road. */
const SignInIllustration = ({ style }) => (
  <Canvas width={360} height={260} style={style}>
    <Rect width={360} height={260} fill={palette.secondarySurface} />
    <Circle cx={292} cy={56} r={40} fill={palette.accentSurface} />
    <Circle cx={292} cy={56} r={27} fill={palette.accent} />
    <Cloud x={296} y={86} />
    <Cloud x={146} y={46} scale={0.8} />
    <Cloud x={18} y={58} scale={0.6} />
    <Path d="M-10 150L84 46l62 70 48-44 106 108H-10z" fill={palette.secondary} />
    <Path
      d="M84 46l120 136H112l-18-52 10-22zM194 72l106 108h-74l-22-48 6-20z"
      fill={palette.secondaryStrong}
      opacity={0.45}
    />
    <Path
      d="M84 46l26 29-14-4-10 12-9-12-18 3zM194 72l19 19-12-2-7 8-6-8-14 1z"
      fill={palette.surface}
    />
    <Path d="M0 156c60-24 116-8 176 6s120 2 184-26v124H0z" fill={palette.secondaryStrong} />
    <Pine x={20} y={196} scale={1.15} />
    <Pine x={44} y={188} scale={0.8} />
    <Pine x={338} y={194} scale={1.2} />
    <Pine x={316} y={180} scale={0.7} />
    <Path d="M0 214Q180 184 360 208v52H0z" fill={palette.secondary} />
    <Path d="M0 218Q180 188 360 212v32Q180 220 0 250z" fill={palette.primary} />
    <Stroke d="M0 235Q180 205 360 229" color={palette.surface} width={2} strokeDasharray="12 13" />
    <G transform="translate(62 218) rotate(-4)">
      <Rect x={16} y={-66} width={30} height={11} rx={3} fill={palette.info} />
      <Rect x={48} y={-63} width={16} height={8} rx={3} fill={palette.surface} />
      <Path d="M0-46q0-10 10-10h60q9 0 13 8l9 19v15q0 6-6 6H5q-5 0-5-5z" fill={palette.accent} />
      <Path d="M0-26h92v4H0z" fill={palette.surface} />
      <Rect x={8} y={-48} width={20} height={16} rx={3} fill={palette.primary} />
      <Rect x={33} y={-48} width={20} height={16} rx={3} fill={palette.primary} />
      <Path d="M61-48h10q4 0 6 4l6 12H61q-3 0-3-3v-10q0-3 3-3z" fill={palette.primary} />
      <Wheel x={21} />
      <Wheel x={71} />
    </G>
    <G transform="translate(226 212) rotate(3)">
      <Path
        d="M0-21q0-6 7-7l9-12q3-4 8-4h20q5 0 8 4l10 12q14 1 14 11v4q0 5-5 5H5q-5 0-5-5z"
        fill={palette.info}
      />
      <Path d="M14-28l7-10h11v10zM36-28v-10h10l8 10z" fill={palette.surface} />
      <Rect x={69} y={-22} width={6} height={4} rx={2} fill={palette.accent} />
      <Wheel x={18} />
      <Wheel x={58} />
    </G>
    <Stroke d="M166 166q6 8 1 17M177 159q11 14 2 30M188 152q16 20 3 42" width={3.5} />
    <MemberPin x={98} y={143} color={palette.accent} figureColor={palette.primary} />
    <MemberPin x={262} y={163} color={palette.primary} />
  </Canvas>
);

export default SignInIllustration;
