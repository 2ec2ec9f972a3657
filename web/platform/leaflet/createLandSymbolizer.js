/** The longest rounding of a corner, in pixels at zoom level 0. It is within a tile's buffer. */
const MAX_CORNER_LENGTH = 1.5 / 2 ** 8;

const getCornerFraction = (start, end, cornerLength) =>
  Math.min(cornerLength / Math.hypot(end.x - start.x, end.y - start.y), 0.5);

/** Adds the closed `ring` to the path, with a curve in place of each corner. */
const traceRoundedRing = (context, ring, cornerLength) => {
  for (let index = 1; index < ring.length; index += 1) {
    const [previous, corner, next] = [ring[index - 1], ring[index], ring[index + 1] ?? ring[1]];
    const { x, y } = corner;
    const entry = getCornerFraction(corner, previous, cornerLength);
    const exit = getCornerFraction(corner, next, cornerLength);
    context[index === 1 ? "moveTo" : "lineTo"](
      x + (previous.x - x) * entry,
      y + (previous.y - y) * entry,
    );
    context.quadraticCurveTo(x, y, x + (next.x - x) * exit, y + (next.y - y) * exit);
  }
};

/** A protomaps-leaflet paint symbolizer. Simplified coasts look jagged unless they are rounded. */
const createLandSymbolizer = (color) => ({
  before(context) {
    Object.assign(context, { fillStyle: color, strokeStyle: color, lineWidth: 1 });
  },
  draw(context, rings, zoom) {
    context.beginPath();
    for (const ring of rings) traceRoundedRing(context, ring, MAX_CORNER_LENGTH * 2 ** zoom);
    context.fill();
    // The stroke closes the gaps between countries, which are simplified separately.
    context.stroke();
  },
});

export default createLandSymbolizer;
