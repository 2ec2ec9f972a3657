import { projectPosition } from "../../common/mercator.js";

const MIN_LABEL_ZOOM = 2;
const MAX_LABEL_ZOOM = 14;
const MIN_DISTRICT_ZOOM = 11;
/** The least distance between two labels on the screen, in points. */
const LABEL_SPACING = { x: 88, y: 46 };

/** Keeps villages off a map of a continent, even where there is room for them. */
const getMinScore = (zoom) => 7.5 - 0.75 * zoom;

/** A spatial hash of points measured in units of LABEL_SPACING. A cell holds at most one point. */
class LabelGrid {
  #pointsByCell = new Map();

  static #getCellKey = (x, y) => Math.floor(x) * 2 ** 17 + Math.floor(y);

  add(point) {
    this.#pointsByCell.set(LabelGrid.#getCellKey(point.x, point.y), point);
  }

  hasCollision({ x, y }) {
    for (let column = -1; column <= 1; column += 1) {
      for (let row = -1; row <= 1; row += 1) {
        const other = this.#pointsByCell.get(LabelGrid.#getCellKey(x + column, y + row));
        if (other && Math.abs(other.x - x) < 1 && Math.abs(other.y - y) < 1) return true;
      }
    }
    return false;
  }
}

const projectToGrid = (town, zoom) => {
  const { x, y } = projectPosition(town, zoom);
  return { x: x / LABEL_SPACING.x, y: y / LABEL_SPACING.y };
};

/**
 * Returns `[{lat, lon, properties: {name, minZoom, magnitude}}]`, where `minZoom` is the first zoom
 * level with room for the label.
 */
export const selectTownLabels = (towns) => {
  const labels = [];
  let remainingTowns = [...towns].sort((first, second) => second.score - first.score);

  for (let zoom = MIN_LABEL_ZOOM; zoom <= MAX_LABEL_ZOOM; zoom += 1) {
    const grid = new LabelGrid();
    for (const label of labels) grid.add(projectToGrid(label, zoom));
    remainingTowns = remainingTowns.filter((town) => {
      if (town.score < getMinScore(zoom) || (town.isDistrict && zoom < MIN_DISTRICT_ZOOM)) {
        return true;
      }
      const point = projectToGrid(town, zoom);
      if (grid.hasCollision(point)) return true;
      grid.add(point);
      const { name, lat, lon, score } = town;
      labels.push({ lat, lon, properties: { name, minZoom: zoom, magnitude: Math.round(score) } });
      return false;
    });
  }
  return labels;
};
