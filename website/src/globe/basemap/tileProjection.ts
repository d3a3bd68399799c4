import { Vector3 } from 'three';

import { TILE_EXTENT, type TileId } from '@/constants/basemap';
import { type Point, unprojectFromWorld } from '@/models/map/mercator';

import { convertToVector } from '../camera/sphere';

/** Converts tile coordinates to the unit sphere. */
export function projectTilePoint({ z, x, y }: TileId, point: Point): Vector3 {
  const worldY = (y + point.y / TILE_EXTENT) / 2 ** z;
  // Web Mercator ends at 85° S. Its edge is moved to the pole, which closes Antarctica.
  if (worldY >= 1) return new Vector3(0, -1, 0);
  return convertToVector(
    unprojectFromWorld({ x: (x + point.x / TILE_EXTENT) / 2 ** z, y: worldY }),
  );
}
