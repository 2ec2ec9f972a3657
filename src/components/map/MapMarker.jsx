import { useContext, useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import palette from "@assets/palette";
import { wrapLongitude } from "@common/mercator";
import useReducedMotion from "@hooks/useReducedMotion";
import { offsetPosition, projectNearCamera } from "@utils/map/camera";
import MapOverlayContext from "./MapOverlayContext";
import markerMetrics from "./markerMetrics";

/** Shorter than the least interval between two fixes of a member. */
export const GLIDE_DURATION_MS = 800;
/** In points. A shorter move is drawn in one step. */
const MIN_GLIDE_DISTANCE = 1.5;
const LINE_WIDTH = 2;
const DOT_SIZE = 10;

const easeOut = (progress) => 1 - (1 - progress) ** 2;

const interpolatePosition = (from, to, fraction) => ({
  lat: from.lat + (to.lat - from.lat) * fraction,
  lon: wrapLongitude(from.lon + (wrapLongitude(to.lon, from.lon) - from.lon) * fraction),
});

const getScreenDistance = (from, to, zoom) => {
  const [start, end] = [from, to].map((position) => projectNearCamera(position, { ...from, zoom }));
  return Math.hypot(end.x - start.x, end.y - start.y);
};

/**
 * A marker that glides to `position` without rendering. With an offset, in points at `zoom`, it
 * is drawn beside `position`, and a line of `lineColor` leads to a dot there. Other props go to the
 * adapter's Marker.
 */
const MapMarker = ({ position, offsetX = 0, offsetY = 0, zoom, lineColor, ...markerProps }) => {
  const { Marker, Line } = useContext(MapOverlayContext);
  const isReducedMotion = useReducedMotion();
  const markerRef = useRef(null);
  const lineRef = useRef(null);
  const dotRef = useRef(null);
  const { lat, lon } = position;
  const isDisplaced = offsetX !== 0 || offsetY !== 0;
  const { lat: markerLat, lon: markerLon } = isDisplaced
    ? offsetPosition(position, { x: offsetX, y: offsetY }, zoom)
    : position;
  const [initialPosition] = useState({ lat: markerLat, lon: markerLon });
  const drawnPositionsRef = useRef([{ lat, lon }, initialPosition]);

  useEffect(() => {
    const origins = drawnPositionsRef.current;
    const targets = [
      { lat, lon },
      { lat: markerLat, lon: markerLon },
    ];
    const distance = Math.max(
      ...origins.map((origin, index) => getScreenDistance(origin, targets[index], zoom)),
    );
    if (distance === 0) return undefined;

    const isImmediate = isReducedMotion || distance < MIN_GLIDE_DISTANCE;
    const startTime = performance.now();
    let frameId;
    const drawFrame = () => {
      const progress = isImmediate ? 1 : (performance.now() - startTime) / GLIDE_DURATION_MS;
      const positions = targets.map((target, index) =>
        progress < 1 ? interpolatePosition(origins[index], target, easeOut(progress)) : target,
      );
      drawnPositionsRef.current = positions;
      markerRef.current?.setPosition(positions[1]);
      lineRef.current?.setPositions(positions);
      dotRef.current?.setPosition(positions[0]);
      if (progress < 1) frameId = requestAnimationFrame(drawFrame);
    };
    drawFrame();
    return () => cancelAnimationFrame(frameId);
  }, [isReducedMotion, lat, lon, markerLat, markerLon, zoom]);

  const dot = useMemo(
    () => <View style={[styles.dot, { backgroundColor: lineColor }]} />,
    [lineColor],
  );

  return (
    <>
      <Marker ref={markerRef} initialPosition={initialPosition} {...markerProps} />
      {isDisplaced && (
        <>
          <Line
            ref={lineRef}
            initialPositions={drawnPositionsRef.current}
            color={lineColor}
            width={LINE_WIDTH}
          />
          <Marker
            ref={dotRef}
            initialPosition={drawnPositionsRef.current[0]}
            anchorY={DOT_SIZE / 2}
            zIndex={markerMetrics.zIndexes.background}
          >
            {dot}
          </Marker>
        </>
      )}
    </>
  );
};

export default MapMarker;

const styles = StyleSheet.create({
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 1.5,
    borderColor: palette.surface,
    borderRadius: DOT_SIZE / 2,
  },
});
