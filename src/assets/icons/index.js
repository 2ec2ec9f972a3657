import Car from "lucide-react-native/icons/car";
import Compass from "lucide-react-native/icons/compass";
import Footprints from "lucide-react-native/icons/footprints";

/** The icon component for each key of `TRIP_MODES`. */
export const modeIcons = Object.freeze({ drive: Car, hike: Footprints, free: Compass });
