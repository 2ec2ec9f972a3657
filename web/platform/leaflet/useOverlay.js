import { useCallback, useContext, useLayoutEffect, useRef } from "react";
import LeafletMapContext from "./LeafletMapContext";
import toNearestLatLng from "./toNearestLatLng";

/**
 * Keeps `layer` on the map, in the visible copy of the world, and returns `setPositions(positions)`.
 * `applyLatLngs(layer, latLngs)` moves the layer.
 */
const useOverlay = (layer, initialPositions, applyLatLngs) => {
  const map = useContext(LeafletMapContext);
  const positionsRef = useRef(initialPositions);

  const setPositions = useCallback(
    (positions) => {
      positionsRef.current = positions;
      const [, referenceLon] = toNearestLatLng(positions.at(-1), map.getCenter().lng);
      applyLatLngs(
        layer,
        positions.map((position) => toNearestLatLng(position, referenceLon)),
      );
    },
    [applyLatLngs, layer, map],
  );

  useLayoutEffect(() => {
    const reapplyPositions = () => setPositions(positionsRef.current);
    reapplyPositions();
    map.addLayer(layer).on("moveend", reapplyPositions);
    return () => {
      map.removeLayer(layer).off("moveend", reapplyPositions);
    };
  }, [layer, map, setPositions]);

  return setPositions;
};

export default useOverlay;
