import { createContext } from "react";

/**
 * A MapView adapter provides `{Marker, Line}` to its children. A position is `{lat, lon}`.
 *
 * Marker draws `children` centered horizontally, with the position `anchorY` points below their top.
 * Its props are `initialPosition`, `anchorY`, `zIndex`, `label`, `onPress` and `isAnimated` (the
 * children change without a render). Without `label` it is hidden from screen readers. Its ref has
 * `setPosition(position)`.
 *
 * Line has the props `initialPositions`, `color` and `width`. Its ref has `setPositions(positions)`.
 */
const MapOverlayContext = createContext(null);

export default MapOverlayContext;
