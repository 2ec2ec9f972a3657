import { memo } from "react";
import DestinationPin from "./DestinationPin";
import MapMarker from "./MapMarker";
import markerMetrics from "./markerMetrics";

const DestinationMarker = ({ destination, zoom }) => (
  <MapMarker
    position={destination}
    zoom={zoom}
    anchorY={markerMetrics.pinHeight}
    zIndex={markerMetrics.zIndexes.destination}
    label={`Destination: ${destination.name}`}
  >
    <DestinationPin />
  </MapMarker>
);

export default memo(DestinationMarker);
