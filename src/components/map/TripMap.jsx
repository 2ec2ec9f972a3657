import LocateFixed from "lucide-react-native/icons/locate-fixed";
import MapPin from "lucide-react-native/icons/map-pin";
import Scan from "lucide-react-native/icons/scan";
import { memo, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector, useStore } from "react-redux";
import metrics from "@assets/metrics";
import { selectOwnFix, selectTripPositions } from "@redux/selectors/mapSelectors";
import { displayToast } from "@redux/slices/toastSlice";
import { fitCamera, STREET_ZOOM } from "@utils/map/camera";
import Chip from "../Chip";
import IconButton from "../IconButton";
import MapButtonColumn, { BUTTON_COLUMN_WIDTH } from "./MapButtonColumn";
import MapSurface from "./MapSurface";
import markerMetrics from "./markerMetrics";
import TripCamera from "./TripCamera";
import TripMarkers from "./TripMarkers";

const NO_FIX_TEXT = "Your location isn't on the map right now.";
const { maxLabelWidth, pinHeight, ringSize } = markerMetrics;

/** `followZoom` is set while the camera follows the user. A manual camera is null. */
const FIT_TRACKING = { followZoom: null };

/** The padding keeps a whole marker or pin, not only its position, clear of the controls. */
const createViewport = (size, topInset, bottomInset) => ({
  ...size,
  padding: {
    top: topInset + pinHeight,
    right: BUTTON_COLUMN_WIDTH + ringSize / 2,
    bottom: bottomInset + pinHeight,
    left: maxLabelWidth / 2,
  },
});

/**
 * The live map of a trip. `insets` are the heights that other controls cover: `top` and `bottom`
 * bound the camera, and `attribution` is the part of the bottom edge that is hidden entirely.
 */
const TripMap = ({ tripId, insets, onSelectMember }) => {
  const dispatch = useDispatch();
  const store = useStore();
  const mapRef = useRef(null);
  const [size, setSize] = useState(null);
  const [camera, setCamera] = useState(null);
  const [detailZoom, setDetailZoom] = useState(STREET_ZOOM);
  const [tracking, setTracking] = useState(FIT_TRACKING);
  const hasOwnFix = useSelector((state) => Boolean(selectOwnFix(state)));
  const isEmpty = useSelector((state) => selectTripPositions(state, tripId).length === 0);
  const { top, bottom } = insets;
  const viewport = useMemo(() => size && createViewport(size, top, bottom), [size, top, bottom]);
  const isFollowing = hasOwnFix && Boolean(tracking?.followZoom);

  const followUser = () => {
    if (hasOwnFix) setTracking({ followZoom: Math.max(camera?.zoom ?? 0, detailZoom) });
    else dispatch(displayToast({ text: NO_FIX_TEXT }));
  };

  return (
    <View style={styles.map}>
      <MapSurface
        ref={mapRef}
        size={size}
        attributionInset={insets.attribution}
        getInitialCamera={() =>
          fitCamera(selectTripPositions(store.getState(), tripId), viewport, detailZoom)
        }
        onSizeChange={setSize}
        onCameraIdle={setCamera}
        onGestureStart={() => setTracking(null)}
        onDetailZoomChange={setDetailZoom}
      >
        {camera && (
          <TripMarkers
            tripId={tripId}
            camera={camera}
            viewport={viewport}
            onSelectMember={onSelectMember}
          />
        )}
        {tracking && (
          <TripCamera
            tripId={tripId}
            mapRef={mapRef}
            viewport={viewport}
            maxFitZoom={detailZoom}
            tracking={tracking}
          />
        )}
      </MapSurface>
      {isEmpty && (
        <View style={[styles.emptyNotice, { top, bottom }]}>
          <Chip isFloating icon={MapPin} label="No one is on the map yet" />
        </View>
      )}
      <MapButtonColumn bottom={bottom + 8}>
        <IconButton
          icon={Scan}
          label="Show everyone"
          variant="floating"
          onPress={() => setTracking({ ...FIT_TRACKING })}
        />
        <IconButton
          icon={LocateFixed}
          label={isFollowing ? "Follow me, on" : "Follow me"}
          variant={isFollowing ? "primary" : "floating"}
          onPress={followUser}
        />
      </MapButtonColumn>
    </View>
  );
};

export default memo(TripMap);

const styles = StyleSheet.create({
  map: { flex: 1 },
  emptyNotice: {
    position: "absolute",
    left: metrics.gutter,
    right: metrics.gutter,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
});
