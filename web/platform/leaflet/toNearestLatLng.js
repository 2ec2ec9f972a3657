import { wrapLongitude } from "@common/mercator";

/** Leaflet repeats the world but not its overlays, so this picks the copy nearest `referenceLon`. */
const toNearestLatLng = ({ lat, lon }, referenceLon) => [lat, wrapLongitude(lon, referenceLon)];

export default toNearestLatLng;
