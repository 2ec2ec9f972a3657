import { computeDestinationPoint } from "geolib";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Flag from "lucide-react-native/icons/flag";
import MapPin from "lucide-react-native/icons/map-pin";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import Button from "@components/Button";
import IconButton from "@components/IconButton";
import { selectOwnFix } from "@redux/selectors/mapSelectors";
import { selectLiveTrip } from "@redux/selectors/tripSelectors";
import SegmentedControl from "../../../web/components/SegmentedControl";
import PanelCard from "./PanelCard";
import usePreview from "./usePreview";

const STEP_DISTANCE_M = 1000;

const SOURCE_OPTIONS = [
  { value: "browser", label: "Browser" },
  { value: "simulated", label: "Simulated" },
  { value: "denied", label: "Denied" },
];

const DIRECTIONS = [
  { name: "west", icon: ArrowLeft, bearingDeg: 270 },
  { name: "north", icon: ArrowUp, bearingDeg: 0 },
  { name: "south", icon: ArrowDown, bearingDeg: 180 },
  { name: "east", icon: ArrowRight, bearingDeg: 90 },
];

const LocationCard = () => {
  const { simulation, settings, store } = usePreview();
  const { locationSource, position } = settings;
  const destination = useSelector(selectLiveTrip)?.destination;

  const setPosition = (lat, lon) =>
    simulation.updateSettings({ locationSource: "simulated", position: { lat, lon } });

  const movePosition = (bearingDeg) => {
    const { lat, lon } =
      (locationSource === "browser" && selectOwnFix(store.getState())) || position;
    const { latitude, longitude } = computeDestinationPoint(
      { lat, lon },
      STEP_DISTANCE_M,
      bearingDeg,
    );
    setPosition(latitude, longitude);
  };

  const descriptions = {
    browser: "The position that this browser reports.",
    simulated: `Parked at ${position.lat.toFixed(4)}, ${position.lon.toFixed(4)}.`,
    denied: "The phone has refused the permission.",
  };

  return (
    <PanelCard icon={MapPin} title="My location" description={descriptions[locationSource]}>
      <SegmentedControl
        role="radiogroup"
        label="Location source"
        options={SOURCE_OPTIONS}
        value={locationSource}
        onChange={(value) => simulation.updateSettings({ locationSource: value })}
      />
      <View style={styles.row}>
        {DIRECTIONS.map(({ name, icon, bearingDeg }) => (
          <IconButton
            key={name}
            icon={icon}
            label={`Move 1 km ${name}`}
            onPress={() => movePosition(bearingDeg)}
          />
        ))}
        <Button
          title="Arrive"
          icon={Flag}
          variant="secondary"
          size="small"
          disabled={!destination}
          onPress={() => setPosition(destination.lat, destination.lon)}
          style={styles.arriveButton}
        />
      </View>
    </PanelCard>
  );
};

export default LocationCard;

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  arriveButton: { flexGrow: 1 },
});
