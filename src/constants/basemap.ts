/**
 * The contract between scripts/basemap, which writes the basemap, and the maps that draw it.
 * Tiles are Web Mercator with y pointing south. At zoom z the world is 512 × 2^z points wide.
 */
import type { BoundingBox } from '../models/eventGeometry';
import { isInsideBounds } from '../models/map/mercator';
import { getTileCenter, type TileId } from '../models/map/tileGrid';

export type { TileId };

export const BASEMAP_MAX_ZOOM = 6;

/** The side of a vector tile, in its own coordinates. */
export const TILE_EXTENT = 4096;
/** How far polygons and lines continue past a tile's edge. Labels have no buffer. */
export const TILE_BUFFER = 16;

export interface BasemapArea {
  id: string;
  minZoom: number;
  maxZoom: number;
  /** Lies just inside the edges of tiles at minZoom - 1, so a tile has four children or none. */
  bounds: BoundingBox;
}

export const BASEMAP_AREAS: BasemapArea[] = [
  { id: 'world', minZoom: 0, maxZoom: 3, bounds: [-180, -85, 180, 85] },
  { id: 'theaters', minZoom: 4, maxZoom: 4, bounds: [-44.9, -40.9, 134.9, 66.5] },
  { id: 'surroundings', minZoom: 5, maxZoom: 5, bounds: [-22.4, -21.9, 112.4, 66.5] },
  { id: 'ukraine-to-congo', minZoom: 6, maxZoom: 6, bounds: [22.6, -11.1, 56.2, 61.6] },
  { id: 'eastern-iran', minZoom: 6, maxZoom: 6, bounds: [56.3, 22, 67.4, 40.9] },
  { id: 'sahel', minZoom: 6, maxZoom: 6, bounds: [-22.4, 0.1, 22.4, 21.9] },
  { id: 'myanmar', minZoom: 6, maxZoom: 6, bounds: [90.1, 0.1, 101.2, 31.9] },
];

/** Every geometry layer in drawing order, with the lowest tile zoom that holds it. */
export const BASEMAP_LAYERS = {
  /** One square that fills the tile, for a renderer that draws it over its parent. */
  ocean: { geometry: 'polygon', minZoom: 4 },
  land: { geometry: 'polygon', minZoom: 0 },
  urban: { geometry: 'polygon', minZoom: 6 },
  rivers: { geometry: 'line', minZoom: 3 },
  lakes: { geometry: 'polygon', minZoom: 1 },
  roads: { geometry: 'line', minZoom: 6 },
  regions: { geometry: 'line', minZoom: 4 },
  coast: { geometry: 'line', minZoom: 0 },
  /** Features carry BorderProperties. No other geometry layer has properties. */
  borders: { geometry: 'line', minZoom: 0 },
} as const;

export type BasemapLayerName = keyof typeof BASEMAP_LAYERS;

/** The layers that the 2D maps draw. Two of them are derived from another layer's features. */
export type OutlineLayerName = BasemapLayerName | 'lakeShores' | 'disputedBorders';

export function getSourceLayerName(layerName: OutlineLayerName): BasemapLayerName {
  if (layerName === 'lakeShores') return 'lakes';
  return layerName === 'disputedBorders' ? 'borders' : layerName;
}

export interface BorderProperties {
  /** A disputed line is drawn dashed. */
  disputed: boolean;
}

/** The point layer. Its features carry LabelProperties and are sorted by rank. */
export const LABEL_LAYER = 'labels';

export interface LabelProperties {
  name: string;
  /** A city is a capital or has at least 250,000 people. */
  kind: 'country' | 'sea' | 'city' | 'town';
  /** The fractional view zoom from which to show the label. */
  minZoom: number;
  /** When two labels collide, the lower rank wins. From 0 to 100. */
  rank: number;
}

/** The server path of an uncompressed Mapbox Vector Tile. A tile omits its empty layers. */
export const VECTOR_TILE_PATH = '/basemap/{z}/{x}/{y}.mvt';

/**
 * The server path of an opaque greyscale image. HILLSHADE_FLAT_VALUE is level ground or water, a
 * lower value is a slope in shadow and a higher one is a lit slope.
 */
export const HILLSHADE_TILE_PATH = '/basemap/hillshade/{z}/{x}/{y}.webp';
export const HILLSHADE_FLAT_VALUE = 128;
export const HILLSHADE_TILE_SIZE = 512;
/** Every vector tile up to this zoom has a hillshade tile. */
export const HILLSHADE_MAX_ZOOM = 5;

/** The zooms of the tiles that ship inside the app, in basemapData/. */
export const BUNDLED_TILE_ZOOMS = [0, 2, 4, 6];
export const BUNDLED_RELIEF_ZOOM = 4;

/** Returns whether the server has tile. Where it has none, draw the nearest ancestor. */
export function hasBasemapTile(tile: TileId): boolean {
  const center = getTileCenter(tile);
  return BASEMAP_AREAS.some(
    ({ minZoom, maxZoom, bounds }) =>
      tile.z >= minZoom && tile.z <= maxZoom && isInsideBounds(center, bounds),
  );
}

/** Fills in pathTemplate, which is VECTOR_TILE_PATH or HILLSHADE_TILE_PATH. */
export function formatTilePath(pathTemplate: string, { z, x, y }: TileId): string {
  return pathTemplate.replace('{z}/{x}/{y}', `${z}/${x}/${y}`);
}
