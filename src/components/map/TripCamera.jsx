import { useEffect, useRef } from "react";
import { useSelector } from "react-redux";
import useReducedMotion from "@hooks/useReducedMotion";
import { selectOwnFix, selectTripPositions } from "@redux/selectors/mapSelectors";
import { centerCamera, fitCamera, refitCamera } from "@utils/map/camera";
import { GLIDE_DURATION_MS } from "./MapMarker";

/**
 * Moves the camera while it is mounted. It follows the user at `tracking.followZoom` if that is set
 * and the user has a fix, and otherwise fits the crew and the destination. A new `tracking` object
 * recenters the camera. It is a component, not a hook, so that a fix does not render the map.
 */
const TripCamera = ({ tripId, mapRef, viewport, maxFitZoom, tracking }) => {
  const { followZoom } = tracking;
  const positions = useSelector((state) => selectTripPositions(state, tripId));
  const followedFix = useSelector((state) => (followZoom ? selectOwnFix(state) : undefined));
  const durationMs = useReducedMotion() ? 0 : GLIDE_DURATION_MS;
  const fittedCameraRef = useRef(null);

  useEffect(() => {
    fittedCameraRef.current = null;
  }, [followedFix, maxFitZoom, positions.length, tracking, viewport]);

  useEffect(() => {
    if (!followedFix) return;
    mapRef.current.moveCamera(centerCamera(followedFix, followZoom, viewport), durationMs);
  }, [durationMs, followedFix, followZoom, mapRef, viewport]);

  useEffect(() => {
    if (followedFix || positions.length === 0) return;
    const previousCamera = fittedCameraRef.current;
    const camera = previousCamera
      ? refitCamera(previousCamera, positions, viewport, maxFitZoom)
      : fitCamera(positions, viewport, maxFitZoom);
    fittedCameraRef.current = camera;
    if (camera !== previousCamera) mapRef.current.moveCamera(camera, durationMs);
  }, [durationMs, followedFix, mapRef, maxFitZoom, positions, tracking, viewport]);

  return null;
};

export default TripCamera;
