import type { Coordinates } from '../eventGeometry';
import { unprojectFromWorld } from './mercator';

export interface TileId {
  z: number;
  x: number;
  y: number;
}

export function getTileKey({ z, x, y }: TileId): string {
  return `${z}/${x}/${y}`;
}

export function getTileCenter({ z, x, y }: TileId): Coordinates {
  return unprojectFromWorld({ x: (x + 0.5) / 2 ** z, y: (y + 0.5) / 2 ** z });
}
