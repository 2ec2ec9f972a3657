import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Square from "lucide-react-native/icons/square";
import { useDispatch, useSelector } from "react-redux";
import IconButton from "@components/IconButton";
import { selectMemberName } from "@redux/selectors/memberSelectors";
import { selectCanReplay } from "@redux/selectors/voiceSelectors";
import { replayToggled, selectIsReplaying, selectReplaySpeakerId } from "@redux/slices/voiceSlice";

const StopIcon = ({ size, color }) => <Square size={size - 4} color={color} fill={color} />;

const ReplayButton = ({ tripId, ...buttonProps }) => {
  const dispatch = useDispatch();
  const canReplay = useSelector(selectCanReplay);
  const isReplaying = useSelector(selectIsReplaying);
  const name = useSelector((state) =>
    selectMemberName(state, tripId, selectReplaySpeakerId(state)),
  );
  const replayLabel = name ? `Replay what ${name} said` : "Replay";

  return (
    <IconButton
      icon={isReplaying ? StopIcon : RotateCcw}
      label={isReplaying ? "Stop replay" : replayLabel}
      disabled={!canReplay}
      onPress={() => dispatch(replayToggled())}
      {...buttonProps}
    />
  );
};

export default ReplayButton;
