import ArrowUp from "lucide-react-native/icons/arrow-up";
import { StyleSheet, View } from "react-native";
import mapColors from "@assets/mapColors";
import { formatDistance } from "@utils/formatMeasurement";
import AppText from "../AppText";
import MapMarker from "./MapMarker";
import markerMetrics from "./markerMetrics";

const ARROW_SIZE = 16;

/** Shows the direction and the distance of a town that is outside the view. */
const TownPointer = ({ town, position, zoom, bearingDeg, distanceM }) => (
  <MapMarker
    position={position}
    zoom={zoom}
    anchorY={ARROW_SIZE * 1.5}
    zIndex={markerMetrics.zIndexes.background}
    label={`${town.name}, ${formatDistance(distanceM)} away`}
  >
    <View aria-hidden style={styles.pointer}>
      <View style={{ transform: [{ rotate: `${bearingDeg}deg` }] }}>
        <ArrowUp size={ARROW_SIZE} color={mapColors.label} />
      </View>
      <AppText variant="caption" color={mapColors.label} numberOfLines={1} style={styles.name}>
        {town.name}
      </AppText>
      <AppText variant="caption" color={mapColors.label} numberOfLines={1} style={styles.distance}>
        {formatDistance(distanceM)}
      </AppText>
    </View>
  </MapMarker>
);

export default TownPointer;

const styles = StyleSheet.create({
  pointer: { alignItems: "center" },
  name: { maxWidth: 124 },
  distance: { fontSize: 11, lineHeight: 14 },
});
