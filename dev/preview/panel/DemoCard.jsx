import Play from "lucide-react-native/icons/play";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import { useSelector } from "react-redux";
import Button from "@components/Button";
import { selectLiveTrip } from "@redux/selectors/tripSelectors";
import { addDemoCrew } from "../../demo/demoActions";
import PanelCard from "./PanelCard";
import usePanelAction from "./usePanelAction";
import usePreview from "./usePreview";

const STARTED_TEXT = "On their way. Write or talk, and they answer.";

const DemoCard = ({ onStarted }) => {
  const { openDemoTrip, services } = usePreview();
  const liveTrip = useSelector(selectLiveTrip);
  const { pendingName, outcome, runAction } = usePanelAction();

  const startCrew = (name, sendRequest) =>
    runAction(name, async () => {
      await sendRequest();
      onStarted?.();
      return STARTED_TEXT;
    });
  const addCrew = () => addDemoCrew({ serverUrl: services.serverUrl, code: liveTrip.code });

  return (
    <PanelCard
      icon={Users}
      title="Demo crew"
      description="Five members who drive, chat and talk."
      outcome={outcome}
    >
      <Button
        title="Open the demo trip"
        icon={Play}
        isLoading={pendingName === "open"}
        onPress={() => startCrew("open", openDemoTrip)}
      />
      <Button
        title="Add the demo crew"
        icon={UserPlus}
        variant="secondary"
        size="small"
        disabled={!liveTrip}
        isLoading={pendingName === "add"}
        onPress={() => startCrew("add", addCrew)}
      />
    </PanelCard>
  );
};

export default DemoCard;
