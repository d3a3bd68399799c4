import type { Vector3Like } from 'three';

import { TILE_EXTENT, type TileId } from '@/constants/basemap';
import { type Point, unprojectFromWorld } from '@/models/map/mercator';

import { convertToCartesian } from '../camera/cartesian';

/** The number of edges around the equator at zoom 0. */
const EQUATOR_EDGE_COUNT = 40;

/** Converts tile coordinates to the unit sphere. */
export function projectTilePoint({ z, x, y }: TileId, point: Point): Vector3Like {
  const worldY = (y + point.y / TILE_EXTENT) / 2 ** z;
  // Web Mercator ends at 85° S. Its edge is moved to the pole, which closes Antarctica.
  if (worldY >= 1) return { x: 0, y: -1, z: 0 };
  return convertToCartesian(
    unprojectFromWorld({ x: (x + point.x / TILE_EXTENT) / 2 ** z, y: worldY }),
  );
}

/**
 * Returns the longest straight edge, in tile coordinates, that still appears to follow the sphere.
 * Its distance from the surface, in pixels, is the same at every zoom.
 */
export function getMaxEdgeLength({ z }: TileId): number {
  return (TILE_EXTENT / EQUATOR_EDGE_COUNT) * Math.SQRT2 ** z;
}
