import type { TileId } from '@/constants/basemap';

export const ROOT_TILE: TileId = { z: 0, x: 0, y: 0 };

/** ancestorZoom must not exceed z. */
export function getAncestorTile({ z, x, y }: TileId, ancestorZoom: number): TileId {
  return { z: ancestorZoom, x: x >> (z - ancestorZoom), y: y >> (z - ancestorZoom) };
}

export function getChildTiles({ z, x, y }: TileId): TileId[] {
  return [0, 1].flatMap((row) =>
    [0, 1].map((column) => ({ z: z + 1, x: 2 * x + column, y: 2 * y + row })),
  );
}

export function isDescendantTile(tileId: TileId, ancestorId: TileId): boolean {
  if (tileId.z <= ancestorId.z) return false;
  const { x, y } = getAncestorTile(tileId, ancestorId.z);
  return x === ancestorId.x && y === ancestorId.y;
}
