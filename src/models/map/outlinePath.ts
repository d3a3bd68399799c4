import { bboxClip } from '@turf/bbox-clip';
import type { BBox, Position } from 'geojson';

import type { OutlineLayerName } from '@/constants/basemap';

import { readOutlines, selectTiles } from './bundledTiles';
import {
  type Box,
  containsBox,
  getWorldSize,
  intersectBoxes,
  overlapsBox,
  type Point,
} from './mercator';
import { getTileBox } from './tileGrid';
import { getWorldBox, type Viewport } from './viewport';

const POLYGON_LAYERS: OutlineLayerName[] = ['land', 'urban', 'lakes'];
/** Geometry is clipped this many points outside the view, so that no stroke ends inside it. */
const CLIP_MARGIN = 2;

/** Returns one basemap layer as SVG path data in screen points, with only absolute M, L and Z. */
export function buildOutlinePath(viewport: Viewport, layerName: OutlineLayerName): string {
  const isPolygon = POLYGON_LAYERS.includes(layerName);
  const worldBox = getWorldBox(viewport, CLIP_MARGIN);
  const subpaths: string[] = [];
  for (const tileId of selectTiles(worldBox, viewport.zoom)) {
    const clipBox = intersectBoxes(worldBox, getTileBox(tileId));
    for (const { points, box } of readOutlines(tileId, layerName)) {
      if (!overlapsBox(clipBox, box)) continue;
      const parts = containsBox(clipBox, box) ? [points] : clipOutline(points, clipBox, isPolygon);
      for (const part of parts) {
        subpaths.push(formatLinePath(part, viewport) + (isPolygon ? 'Z' : ''));
      }
    }
  }
  return subpaths.join('');
}

/** Returns a line on the world square as SVG path data, rounded to 0.1 screen points. */
export function formatLinePath(worldPoints: Point[], viewport: Viewport): string {
  const { minX, minY } = getWorldBox(viewport);
  const scale = getWorldSize(viewport.zoom) * 10;
  const coordinates = worldPoints.map(
    ({ x, y }) => `${Math.round((x - minX) * scale) / 10} ${Math.round((y - minY) * scale) / 10}`,
  );
  return `M${coordinates.join('L')}`;
}

function clipOutline(points: Point[], clipBox: Box, isPolygon: boolean): Point[][] {
  const bbox: BBox = [clipBox.minX, clipBox.minY, clipBox.maxX, clipBox.maxY];
  const coordinates = [points.map(({ x, y }) => [x, y])];
  const { geometry } = isPolygon
    ? bboxClip({ type: 'Polygon', coordinates }, bbox)
    : bboxClip({ type: 'MultiLineString', coordinates }, bbox);
  const parts = geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates;
  return (parts as Position[][]).map((part) => part.map(([x = 0, y = 0]) => ({ x, y })));
}
