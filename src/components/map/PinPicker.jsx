import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useRef, useState } from "react";
import { Keyboard, Modal, StyleSheet, View } from "react-native";
import { useStore } from "react-redux";
import metrics from "@assets/metrics";
import palette from "@assets/palette";
import { MAX_DESTINATION_NAME_LENGTH } from "@common/limits";
import useOwnPosition from "@hooks/useOwnPosition";
import useReducedMotion from "@hooks/useReducedMotion";
import { selectOwnFix } from "@redux/selectors/mapSelectors";
import { clampZoom, STREET_ZOOM, WORLD_CAMERA } from "@utils/map/camera";
import {
  createDestination,
  DEFAULT_DESTINATION_NAME,
  formatCoordinates,
} from "@utils/map/destinationInput";
import AppText from "../AppText";
import Button from "../Button";
import Chip from "../Chip";
import FieldError from "../FieldError";
import IconButton from "../IconButton";
import ScreenHeader from "../layout/ScreenHeader";
import ScreenLayout from "../layout/ScreenLayout";
import TextField from "../TextField";
import DestinationPin from "./DestinationPin";
import MapButtonColumn from "./MapButtonColumn";
import MapSurface from "./MapSurface";

const TITLE = "Set the pin";
const LOCATION_ERROR_TEXTS = {
  denied: "Location is off for Roamcall. Move the map instead.",
  unavailable: "We couldn't find your location. Move the map instead.",
};

/** A full-screen map under a fixed pin. It starts at `destination`, which may be null. */
const PinPicker = ({ destination, onConfirm, onClose }) => {
  const store = useStore();
  const isReducedMotion = useReducedMotion();
  const mapRef = useRef(null);
  const [size, setSize] = useState(null);
  const [camera, setCamera] = useState(null);
  const [detailZoom, setDetailZoom] = useState(STREET_ZOOM);
  const [name, setName] = useState(destination?.name ?? "");
  // A map rounds its center to a pixel, so this exact position applies until the user pans.
  const [exactPosition, setExactPosition] = useState(
    () => destination ?? selectOwnFix(store.getState()),
  );
  const position = exactPosition ?? camera;

  const movePin = ({ lat, lon }, zoom = camera.zoom) => {
    Keyboard.dismiss();
    setExactPosition({ lat, lon });
    mapRef.current.moveCamera({ lat, lon, zoom: clampZoom(zoom) }, 0);
  };
  const { status, locateUser } = useOwnPosition((ownPosition) =>
    movePin(ownPosition, Math.max(camera.zoom, detailZoom)),
  );

  const handleDetailZoomChange = (zoom) => {
    setDetailZoom(zoom);
    if (exactPosition && camera.zoom === STREET_ZOOM) movePin(exactPosition, zoom);
  };
  const confirmPosition = async () => {
    const { lat, lon } = exactPosition ?? (await mapRef.current.getCamera());
    onConfirm(createDestination({ name, lat, lon }));
  };

  const footer = (
    <>
      <FieldError text={LOCATION_ERROR_TEXTS[status]} />
      <AppText variant="caption" color={palette.textMuted} style={styles.coordinates}>
        {position ? formatCoordinates(position) : "Loading the map…"}
      </AppText>
      <Button title="Use this spot" disabled={!position} onPress={confirmPosition} />
    </>
  );

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      animationType={isReducedMotion ? "none" : "slide"}
      aria-label={TITLE}
      onRequestClose={onClose}
    >
      <ScreenLayout
        isScrollable={false}
        header={<ScreenHeader title={TITLE} onClose={onClose} />}
        footer={footer}
      >
        <TextField
          label="Name of the spot"
          value={name}
          placeholder={DEFAULT_DESTINATION_NAME}
          maxLength={MAX_DESTINATION_NAME_LENGTH}
          enterKeyHint="done"
          onChangeText={setName}
          style={styles.nameField}
        />
        <View style={styles.map}>
          <MapSurface
            ref={mapRef}
            size={size}
            getInitialCamera={() =>
              exactPosition ? { ...exactPosition, zoom: detailZoom } : WORLD_CAMERA
            }
            onSizeChange={setSize}
            onCameraIdle={setCamera}
            onGestureStart={() => setExactPosition(null)}
            onPress={(pressedPosition) => movePin(pressedPosition)}
            onDetailZoomChange={handleDetailZoomChange}
          />
          <View style={styles.upperHalf}>
            <Chip isFloating label="Drag or tap the map to move the pin" style={styles.hint} />
            <DestinationPin />
          </View>
          {camera && (
            <MapButtonColumn bottom={32}>
              <IconButton
                icon={Plus}
                label="Zoom in"
                variant="floating"
                onPress={() => movePin(position, camera.zoom + 1)}
              />
              <IconButton
                icon={Minus}
                label="Zoom out"
                variant="floating"
                onPress={() => movePin(position, camera.zoom - 1)}
              />
              <IconButton
                icon={LocateFixed}
                label="Use my location"
                variant="floating"
                disabled={status === "locating"}
                onPress={locateUser}
              />
            </MapButtonColumn>
          )}
        </View>
      </ScreenLayout>
    </Modal>
  );
};

export default PinPicker;

const styles = StyleSheet.create({
  nameField: { paddingHorizontal: metrics.gutter, paddingBottom: 12 },
  map: { flex: 1 },
  upperHalf: {
    position: "absolute",
    top: 12,
    bottom: "50%",
    left: 8,
    right: 8,
    alignItems: "center",
    justifyContent: "flex-end",
    pointerEvents: "none",
  },
  hint: { position: "absolute", top: 0 },
  coordinates: { textAlign: "center" },
});
