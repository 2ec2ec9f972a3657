import Flag from "lucide-react-native/icons/flag";
import MapIcon from "lucide-react-native/icons/map";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import { formatCoordinates } from "@utils/map/destinationInput";
import AppText from "../AppText";
import Button from "../Button";
import IconButton from "../IconButton";
import ListRow from "../ListRow";
import DestinationSearch from "./DestinationSearch";
import PinPicker from "./PinPicker";

/** `field` is the result of `useDestinationField`. */
const DestinationField = ({ field, label = "Destination (optional)" }) => {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { value, selection, selectDestination } = field;

  const confirmPin = (destination) => {
    setIsPickerOpen(false);
    selectDestination(destination);
  };
  const openPicker = () => {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  };

  return (
    <View style={styles.field}>
      {selection.destination ? (
        <View style={styles.selection}>
          <AppText variant="label">{label}</AppText>
          <View style={styles.card}>
            <ListRow
              icon={Flag}
              label={value.name}
              description={selection.region ?? formatCoordinates(value)}
            >
              <IconButton
                icon={X}
                label="Clear destination"
                variant="plain"
                onPress={() => selectDestination(null)}
              />
            </ListRow>
          </View>
        </View>
      ) : (
        <DestinationSearch label={label} field={field} />
      )}
      <Button
        title={value ? "Move the pin" : "Set the pin on the map"}
        icon={MapIcon}
        variant="secondary"
        size="small"
        onPress={openPicker}
        style={styles.pickerButton}
      />
      {isPickerOpen && (
        <PinPicker
          destination={value}
          onConfirm={confirmPin}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
};

export default DestinationField;

const styles = StyleSheet.create({
  field: { gap: 10 },
  selection: { gap: 6 },
  card: {
    paddingLeft: 12,
    paddingRight: 4,
    paddingVertical: 4,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: metrics.radius,
  },
  pickerButton: { alignSelf: "flex-start", maxWidth: "100%" },
});
