import "leaflet/dist/leaflet.css";
import "./leaflet/leafletMap.css";
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import metrics from "@assets/metrics";
import MapOverlayContext from "@components/map/MapOverlayContext";
import useReducedMotion from "@hooks/useReducedMotion";
import Basemap from "./leaflet/Basemap";
import createLeafletMap from "./leaflet/createLeafletMap";
import LeafletLine from "./leaflet/LeafletLine";
import LeafletMapContext from "./leaflet/LeafletMapContext";
import LeafletMarker from "./leaflet/LeafletMarker";

const OVERLAYS = { Marker: LeafletMarker, Line: LeafletLine };

/** Each map has its own container, because its removal can wait for the end of an animation. */
const createContainer = () => {
  const container = document.createElement("div");
  container.setAttribute("role", "region");
  container.setAttribute("aria-label", "Map");
  container.style.setProperty("--pressed-opacity", metrics.pressedOpacity);
  return container;
};

/** The browser's MapView adapter. MapSurface documents its props. */
const LeafletMapView = ({
  ref,
  size,
  attributionInset,
  getInitialCamera,
  onCameraIdle,
  onGestureStart,
  onPress,
  onDetailZoomChange,
  children,
}) => {
  const parentRef = useRef(null);
  const [instance, setInstance] = useState(null);
  const isAnimated = !useReducedMotion();
  const getOptions = useEffectEvent(() => ({ initialCamera: getInitialCamera(), isAnimated }));
  const handleCameraIdle = useEffectEvent(onCameraIdle);
  const handleGestureStart = useEffectEvent(onGestureStart);
  const handlePress = useEffectEvent((position) => onPress?.(position));

  useEffect(() => {
    const container = parentRef.current.appendChild(createContainer());
    const createdInstance = createLeafletMap(container, {
      ...getOptions(),
      onCameraIdle: (camera) => handleCameraIdle(camera),
      onGestureStart: () => handleGestureStart(),
      onPress: (position) => handlePress(position),
    });
    setInstance(createdInstance);
    return () => {
      createdInstance.dispose();
      container.remove();
    };
  }, []);

  useImperativeHandle(ref, () => instance, [instance]);

  return (
    <>
      <View ref={parentRef} style={StyleSheet.absoluteFill} />
      {instance && (
        <LeafletMapContext value={instance.map}>
          <MapOverlayContext value={OVERLAYS}>
            <Basemap
              size={size}
              attributionInset={attributionInset}
              onDetailZoomChange={onDetailZoomChange}
            />
            {children}
          </MapOverlayContext>
        </LeafletMapContext>
      )}
    </>
  );
};

export default LeafletMapView;
