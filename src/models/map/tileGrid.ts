import type { Coordinates } from '../eventGeometry';
import { type Box, unprojectFromWorld } from './mercator';

export interface TileId {
  z: number;
  x: number;
  y: number;
}

const WORLD_BOX: Box = { minX: 0, minY: 0, maxX: 1, maxY: 1 };

export function getTileKey({ z, x, y }: TileId): string {
  return `${z}/${x}/${y}`;
}

export function getTileCenter({ z, x, y }: TileId): Coordinates {
  return unprojectFromWorld({ x: (x + 0.5) / 2 ** z, y: (y + 0.5) / 2 ** z });
}

/** Returns the part of the world square that a tile covers. */
export function getTileBox({ z, x, y }: TileId): Box {
  const side = 1 / 2 ** z;
  return { minX: x * side, minY: y * side, maxX: (x + 1) * side, maxY: (y + 1) * side };
}

export function getParentTile({ z, x, y }: TileId): TileId {
  return { z: z - 1, x: Math.floor(x / 2), y: Math.floor(y / 2) };
}

/** Returns the tiles of zoom z that overlap worldBox. */
export function listTiles(z: number, worldBox: Box = WORLD_BOX): TileId[] {
  const columns = listTileIndexes(z, worldBox.minX, worldBox.maxX);
  const rows = listTileIndexes(z, worldBox.minY, worldBox.maxY);
  return columns.flatMap((x) => rows.map((y) => ({ z, x, y })));
}

function listTileIndexes(z: number, min: number, max: number): number[] {
  const start = Math.floor(Math.max(0, min) * 2 ** z);
  const end = Math.ceil(Math.min(1, max) * 2 ** z);
  return Array.from({ length: end - start }, (_, index) => start + index);
}
