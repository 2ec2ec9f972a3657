import Eye from "lucide-react-native/icons/eye";
import metrics from "@assets/metrics";
import Chip from "@components/Chip";
import InsecureOriginNotice from "../components/InsecureOriginNotice";

/** Says what the crew's view of a browser member depends on. */
const VisibilityBanner = ({ isCentered = false }) =>
  window.isSecureContext ? (
    <Chip
      isFloating
      role="note"
      icon={Eye}
      label="Keep this tab open to stay visible."
      style={{ alignSelf: isCentered ? "center" : "flex-start" }}
    />
  ) : (
    <InsecureOriginNotice style={metrics.shadow} />
  );

export default VisibilityBanner;
