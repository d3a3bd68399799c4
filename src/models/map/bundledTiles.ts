/** Reads the vector tiles that ship inside the app. Each layer is decoded when first requested. */
import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import { LRUCache } from 'lru-cache';
import { PbfReader } from 'pbf';

import {
  BUNDLED_TILE_ZOOMS,
  getSourceLayerName,
  LABEL_LAYER,
  type LabelProperties,
  type OutlineLayerName,
  TILE_EXTENT,
} from '@/constants/basemap';

import { type Box, getEnclosingBox, type Point } from './mercator';
import { getParentTile, getTileKey, listTiles, type TileId } from './tileGrid';

/** A line or a polygon ring on the world square. */
interface Outline {
  points: Point[];
  box: Box;
}

export interface BasemapLabel extends LabelProperties {
  worldPoint: Point;
}

interface DecodedTile {
  id: TileId;
  vectorTile: VectorTile;
  outlines: Partial<Record<OutlineLayerName, Outline[]>>;
  labels?: BasemapLabel[];
}

/** Tiles are drawn from this many zoom levels below their own. */
const TILE_ZOOM_BIAS = 1;

const decodedTiles = new LRUCache<string, DecodedTile>({ max: 32 });

/** Returns the tiles that cover worldBox in the detail that a view at zoom needs. */
export function selectTiles(worldBox: Box, zoom: number): TileId[] {
  const tileZoom = BUNDLED_TILE_ZOOMS.findLast((z) => z <= zoom + TILE_ZOOM_BIAS) ?? 0;
  return listTiles(tileZoom, worldBox);
}

/** The result extends past tileId when an ancestor stands in for that tile. */
export function readOutlines(tileId: TileId, layerName: OutlineLayerName): Outline[] {
  const tile = loadNearestTile(tileId);
  const isDisputed = layerName === 'disputedBorders';
  tile.outlines[layerName] ??= listFeatures(tile, getSourceLayerName(layerName))
    .filter((feature) => Boolean(feature.properties.disputed) === isDisputed)
    .flatMap((feature) => loadWorldGeometry(feature, tile.id))
    .map((points) => ({ points, box: getEnclosingBox(points) }));
  return tile.outlines[layerName];
}

/** The result extends past tileId when an ancestor stands in for that tile. */
export function readLabels(tileId: TileId): BasemapLabel[] {
  const tile = loadNearestTile(tileId);
  tile.labels ??= listFeatures(tile, LABEL_LAYER).flatMap((feature) => {
    const properties = feature.properties as unknown as LabelProperties;
    const points = loadWorldGeometry(feature, tile.id).flat();
    return points.map((worldPoint) => ({ ...properties, worldPoint }));
  });
  return tile.labels;
}

/** Returns the tile with id, or its nearest bundled ancestor. */
function loadNearestTile(id: TileId): DecodedTile {
  const key = getTileKey(id);
  const cachedTile = decodedTiles.get(key);
  if (cachedTile) return cachedTile;

  // A top-level import would evaluate this module at app launch.
  const base64Tiles: Record<
    string,
    string
  > = require('@/constants/basemapData/tiles.generated.json');
  const base64Tile = base64Tiles[key];
  if (base64Tile === undefined) return loadNearestTile(getParentTile(id));

  const bytes = decodeBase64(base64Tile);
  const tile = { id, vectorTile: new VectorTile(new PbfReader(bytes)), outlines: {} };
  decodedTiles.set(key, tile);
  return tile;
}

function decodeBase64(text: string): Uint8Array {
  const binaryText = atob(text);
  return new Uint8Array(binaryText.length).map((_, index) => binaryText.charCodeAt(index));
}

function listFeatures({ vectorTile }: DecodedTile, layerName: string): VectorTileFeature[] {
  const layer = vectorTile.layers[layerName];
  return layer ? Array.from({ length: layer.length }, (_, index) => layer.feature(index)) : [];
}

function loadWorldGeometry(feature: VectorTileFeature, tileId: TileId): Point[][] {
  const tileCount = 2 ** tileId.z;
  return feature.loadGeometry().map((points) =>
    points.map(({ x, y }) => ({
      x: (tileId.x + x / TILE_EXTENT) / tileCount,
      y: (tileId.y + y / TILE_EXTENT) / tileCount,
    })),
  );
}
