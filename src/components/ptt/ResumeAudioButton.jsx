import Volume2 from "lucide-react-native/icons/volume-2";
import { useSelector } from "react-redux";
import palette from "@assets/palette";
import Chip from "@components/Chip";
import useServices from "@hooks/useServices";
import { selectIsAudioSuspended } from "@redux/slices/voiceSlice";

/** Renders nothing unless the browser or a call has suspended audio. */
const ResumeAudioButton = (chipProps) => {
  const { audio } = useServices();
  const isAudioSuspended = useSelector(selectIsAudioSuspended);
  if (!isAudioSuspended) return null;

  return (
    <Chip
      icon={Volume2}
      label="Tap to hear your crew"
      color={palette.surface}
      backgroundColor={palette.info}
      onPress={() => audio.resume()}
      {...chipProps}
    />
  );
};

export default ResumeAudioButton;
