import { Circle, Ellipse, Path, Rect } from "react-native-svg";
import palette from "../palette";
import Canvas from "./parts/Canvas";
import Cloud from "./parts/Cloud";
import Pine from "./parts/Pine";
import Stroke from "./parts/Stroke";

/** A packed backpack beside a signpost. */
const NoTripsIllustration = ({ style }) => (
  <Canvas width={260} height={200} style={style}>
    <Path d="M22 178C-8 110 30 14 122 8s150 84 116 170z" fill={palette.secondarySurface} />
    <Circle cx={70} cy={58} r={17} fill={palette.accent} />
    <Cloud x={42} y={80} scale={0.8} />
    <Path d="M18 168l44-58 44 44 76-50 60 62-4 12H22z" fill={palette.secondary} />
    <Ellipse cx={130} cy={180} rx={122} ry={11} fill={palette.secondaryStrong} />
    <Pine x={218} y={180} scale={1.35} />
    <Pine x={34} y={180} scale={0.9} />
    <Stroke d="M162 180V36" width={7} />
    <Path d="M134 44h62l14 13-14 13h-62q-4 0-4-4V48q0-4 4-4z" fill={palette.accent} />
    <Stroke d="M143 57h44m-6-5l6 5-6 5" />
    <Path d="M188 78h-56l-14 12 14 12h56q4 0 4-4V82q0-4-4-4z" fill={palette.info} />
    <Stroke d="M179 90h-40m6-5l-6 5 6 5" color={palette.surface} />
    <Rect x={60} y={146} width={70} height={28} rx={7} fill={palette.accentStrong} />
    <Rect x={68} y={118} width={54} height={65} rx={13} fill={palette.accent} />
    <Path
      d="M68 131q0-13 13-13h28q13 0 13 13v3q0 11-11 11H79q-11 0-11-11z"
      fill={palette.accentStrong}
    />
    <Rect x={63} y={104} width={64} height={18} rx={9} fill={palette.info} />
    <Stroke d="M82 105v43M108 105v43" width={3.5} />
    <Rect x={79} y={157} width={32} height={18} rx={5} fill={palette.surface} />
    <Stroke d="M85 163h20v4" width={2} />
  </Canvas>
);

export default NoTripsIllustration;
