import { Frustum, Sphere, Vector3 } from 'three';

import { hasBasemapTile, TILE_EXTENT, type TileId } from '@/constants/basemap';

import type { GlobeView } from '../camera/GlobeView';
import { getChildTiles, ROOT_TILE } from './tileHierarchy';
import { projectTilePoint } from './tileProjection';

/** A tile that would be enlarged by more zoom levels than this is replaced by its children. */
const MAX_OVERZOOM = 0.65;
const CELLS_PER_SIDE = 3;

interface TileNode {
  id: TileId;
  /** Spheres on a grid that together cover the tile, far more tightly than one sphere would. */
  cells: Sphere[];
  children?: TileNode[];
}

const rootNode = createNode(ROOT_TILE);

/** Returns the tiles that cover view, each at the zoom that suits its distance. */
export function selectTiles(view: GlobeView): TileId[] {
  const frustum = new Frustum().setFromProjectionMatrix(view.viewProjection);
  const horizonDistance = Math.sqrt(view.position.lengthSq() - 1);

  function isCellVisible(cell: Sphere): boolean {
    return cell.distanceToPoint(view.position) < horizonDistance && frustum.intersectsSphere(cell);
  }

  function selectFromNode(node: TileNode): TileId[] {
    if (!node.cells.some(isCellVisible)) return [];
    const isTooCoarse = node.cells.some(
      (cell) => view.getZoomAt(cell.center) > node.id.z + MAX_OVERZOOM && isCellVisible(cell),
    );
    const children = isTooCoarse ? getChildNodes(node) : [];
    return children.length > 0 ? children.flatMap(selectFromNode) : [node.id];
  }

  return getChildNodes(rootNode).flatMap(selectFromNode);
}

function getChildNodes(node: TileNode): TileNode[] {
  node.children ??= getChildTiles(node.id).filter(hasBasemapTile).map(createNode);
  return node.children;
}

function createNode(id: TileId): TileNode {
  const halfCellSize = TILE_EXTENT / CELLS_PER_SIDE / 2;
  const centers = Array.from(
    { length: CELLS_PER_SIDE },
    (_, index) => (2 * index + 1) * halfCellSize,
  );
  const cells = centers.flatMap((x) =>
    centers.map((y) => {
      const center = new Vector3().copy(projectTilePoint(id, { x, y }));
      const cornerDistances = [y - halfCellSize, y + halfCellSize].map((cornerY) =>
        center.distanceTo(projectTilePoint(id, { x: x + halfCellSize, y: cornerY })),
      );
      return new Sphere(center, Math.max(...cornerDistances));
    }),
  );
  return { id, cells };
}
