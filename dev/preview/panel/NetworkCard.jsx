import Bell from "lucide-react-native/icons/bell";
import Wifi from "lucide-react-native/icons/wifi";
import WifiOff from "lucide-react-native/icons/wifi-off";
import Button from "@components/Button";
import { formatClockTime } from "@utils/formatDate";
import SegmentedControl from "../../../web/components/SegmentedControl";
import PanelCard from "./PanelCard";
import usePanelAction from "./usePanelAction";
import usePreview from "./usePreview";

const OFFLINE_OPTIONS = [
  { value: false, label: "Online" },
  { value: true, label: "Offline" },
];

const NetworkCard = () => {
  const { services, simulation, settings } = usePreview();
  const { isOffline } = settings;
  const { outcome, runAction } = usePanelAction();

  const deliverPushMessage = () => {
    services.push.deliverMessage();
    return `Delivered at ${formatClockTime(Date.now())}. The app resyncs.`;
  };

  return (
    <PanelCard
      icon={isOffline ? WifiOff : Wifi}
      title="Network"
      description={isOffline ? "Messages queue until you go online." : "Affects only this phone."}
      outcome={isOffline ? null : outcome}
    >
      <SegmentedControl
        role="radiogroup"
        label="Connection"
        options={OFFLINE_OPTIONS}
        value={isOffline}
        onChange={(value) => simulation.updateSettings({ isOffline: value })}
      />
      <Button
        title="Send a push message"
        icon={Bell}
        variant="secondary"
        size="small"
        disabled={isOffline}
        onPress={() => runAction("push", deliverPushMessage)}
      />
    </PanelCard>
  );
};

export default NetworkCard;
