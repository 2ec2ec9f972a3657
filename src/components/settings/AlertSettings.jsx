import BellRing from "lucide-react-native/icons/bell-ring";
import Vibrate from "lucide-react-native/icons/vibrate";
import { useDispatch, useSelector } from "react-redux";
import { selectSettings, settingsChanged } from "@redux/slices/settingsSlice";
import SwitchRow from "../SwitchRow";
import SettingsGroup from "./SettingsGroup";

const AlertSettings = () => {
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);

  return (
    <SettingsGroup title="Push-to-talk">
      <SwitchRow
        icon={BellRing}
        label="Incoming tone"
        description="A short tone before someone speaks"
        value={settings.incomingTone}
        onValueChange={(incomingTone) => dispatch(settingsChanged({ incomingTone }))}
      />
      <SwitchRow
        icon={Vibrate}
        label="Haptics"
        description="Feel when it's your turn to talk"
        value={settings.haptics}
        onValueChange={(haptics) => dispatch(settingsChanged({ haptics }))}
      />
    </SettingsGroup>
  );
};

export default AlertSettings;
