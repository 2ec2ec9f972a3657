import { Switch } from "react-native";
import palette from "@assets/palette";
import ListRow from "./ListRow";

const TRACK_COLORS = { false: palette.trackMuted, true: palette.info };

/** The whole row is the touch target, and the Switch is the accessible control. */
const SwitchRow = ({ icon, label, description, value, onValueChange }) => (
  <ListRow
    icon={icon}
    label={label}
    description={description}
    role="none"
    accessible={false}
    tabIndex={-1}
    onPress={() => onValueChange(!value)}
  >
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onValueChange}
      trackColor={TRACK_COLORS}
      ios_backgroundColor={TRACK_COLORS.false}
      thumbColor={palette.surface}
      // react-native-web applies `thumbColor` only while the switch is off.
      activeThumbColor={palette.surface}
    />
  </ListRow>
);

export default SwitchRow;
