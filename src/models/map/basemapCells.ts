import { getWorldSize } from './mercator';
import { coverWorldBox, getWorldBox, type Viewport } from './viewport';

const CELL_SIZE = 256;
/** Cells overlap by this many points, so that no seam opens between them when they are scaled. */
const CELL_OVERLAP = 1;

/** How far past the edge of the screen the interactive map is drawn, in points. */
export const OVERSCAN = 64;

/**
 * Returns square viewports that cover viewport. They lie on a grid that depends only on the zoom,
 * so a pan draws just the cells that come into view.
 */
export function listBasemapCells(viewport: Viewport): Viewport[] {
  const side = CELL_SIZE / getWorldSize(viewport.zoom);
  const { minX, minY, maxX, maxY } = getWorldBox(viewport, OVERSCAN);
  const cells: Viewport[] = [];
  for (let column = Math.floor(minX / side); column < maxX / side; column++) {
    for (let row = Math.floor(minY / side); row < maxY / side; row++) {
      const [x, y] = [column * side, row * side];
      const cellBox = { minX: x, minY: y, maxX: x + side, maxY: y + side };
      cells.push(coverWorldBox(cellBox, viewport.zoom, CELL_OVERLAP));
    }
  }
  return cells;
}
