import Eye from "lucide-react-native/icons/eye";
import LockOpen from "lucide-react-native/icons/lock-open";
import palette from "@assets/palette";
import Chip from "@components/Chip";
import { INSECURE_ORIGIN_TEXT } from "../components/InsecureOriginNotice";

const CHIP_PROPS = window.isSecureContext
  ? { icon: Eye, label: "Keep this tab open to stay visible." }
  : { icon: LockOpen, label: INSECURE_ORIGIN_TEXT, backgroundColor: palette.accentSurface };

/** Says what the crew's view of a browser member depends on. */
const VisibilityBanner = ({ isCentered = false }) => (
  <Chip
    isFloating
    role="note"
    {...CHIP_PROPS}
    style={{ alignSelf: isCentered ? "center" : "flex-start" }}
  />
);

export default VisibilityBanner;
