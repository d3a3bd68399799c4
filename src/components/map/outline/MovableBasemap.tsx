import { memo, type ReactNode } from 'react';

import { listBasemapCells } from '@/models/map/basemapCells';
import { projectBounds } from '@/models/map/mercator';
import { coverWorldBox, getViewportKey, type Viewport } from '@/models/map/viewport';

import { Basemap } from './Basemap';
import { WorldLayer } from './WorldLayer';

/** A coarse map of all fronts, which shows wherever the camera passes before cells are drawn. */
const BACKDROP_VIEWPORT = coverWorldBox(projectBounds([-45, -40, 135, 72]), 0.9, 0);

interface MovableBasemapProps {
  viewport: Viewport;
  previousViewport: Viewport;
}

export const MovableBasemap = memo(function MovableBasemap({
  viewport,
  previousViewport,
}: MovableBasemapProps): ReactNode {
  const cells = [BACKDROP_VIEWPORT, ...[previousViewport, viewport].flatMap(listBasemapCells)];
  const uniqueCells = new Map(cells.map((cell) => [getViewportKey(cell), cell]));
  return [...uniqueCells].map(([key, cell]) => (
    <WorldLayer key={key} viewport={cell}>
      <Basemap {...cell} />
    </WorldLayer>
  ));
});
