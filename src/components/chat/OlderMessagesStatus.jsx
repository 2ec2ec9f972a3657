import RotateCw from "lucide-react-native/icons/rotate-cw";
import palette from "@assets/palette";
import Chip from "@components/Chip";

const OlderMessagesStatus = ({ hasError, onRetry }) =>
  hasError ? (
    <Chip label="Couldn't load more · Try again" icon={RotateCw} isFloating onPress={onRetry} />
  ) : (
    <Chip label="Loading earlier messages…" color={palette.textMuted} isFloating />
  );

export default OlderMessagesStatus;
