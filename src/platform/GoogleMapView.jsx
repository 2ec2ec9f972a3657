import Config from "react-native-config";
import NativeMapView from "./map/NativeMapView";
import SchematicMapView from "./map/SchematicMapView";

/** The phone's MapView adapter. Without an API key, mounting Google's map crashes the app. */
const GoogleMapView = (props) =>
  Config.GOOGLE_MAPS_API_KEY ? <NativeMapView {...props} /> : <SchematicMapView {...props} />;

export default GoogleMapView;
