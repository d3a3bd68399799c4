import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';

import {
  BASEMAP_MAX_ZOOM,
  BUNDLED_TILE_ZOOMS,
  formatTilePath,
  hasBasemapTile,
  HILLSHADE_MAX_ZOOM,
  HILLSHADE_TILE_PATH,
  type TileId,
  VECTOR_TILE_PATH,
} from '@/constants/basemap';
import bundledTiles from '@/constants/basemapData/tiles.generated.json';
import type { BoundingBox } from '@/models/eventGeometry';
import { isInsideBounds, projectBounds } from '@/models/map/mercator';
import { getTileKey, listTiles } from '@/models/map/tileGrid';

import { type LineGeometry, listPositions } from './borders';

const PUBLIC_DIRECTORY = path.resolve(__dirname, '../../website/public');
const SERVED_ZOOMS = Array.from({ length: BASEMAP_MAX_ZOOM + 1 }, (_, zoom) => zoom);

function listServedFiles() {
  return readdirSync(path.join(PUBLIC_DIRECTORY, 'basemap'), { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.(mvt|webp)$/.test(file))
    .map((file) => `/basemap/${file.replaceAll(path.sep, '/')}`);
}

function readServedTile(tile: TileId) {
  return readFileSync(PUBLIC_DIRECTORY + formatTilePath(VECTOR_TILE_PATH, tile));
}

function readBundledTile(tile: TileId) {
  return Buffer.from(bundledTiles[getTileKey(tile) as keyof typeof bundledTiles], 'base64');
}

test('the served files are exactly the tiles that hasBasemapTile reports', () => {
  const tiles = SERVED_ZOOMS.flatMap((zoom) => listTiles(zoom)).filter(hasBasemapTile);
  const expected = [
    ...tiles.map((tile) => formatTilePath(VECTOR_TILE_PATH, tile)),
    ...tiles
      .filter((tile) => tile.z <= HILLSHADE_MAX_ZOOM)
      .map((tile) => formatTilePath(HILLSHADE_TILE_PATH, tile)),
  ];

  expect(listServedFiles().sort()).toEqual(expected.sort());
});

test('the served tiles total at most 8 MB', () => {
  const sizes = listServedFiles().map((file) => statSync(PUBLIC_DIRECTORY + file).size);

  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(8_000_000);
});

describe.each([
  { name: 'served', readTile: readServedTile, zooms: SERVED_ZOOMS },
  { name: 'bundled', readTile: readBundledTile, zooms: BUNDLED_TILE_ZOOMS },
])('44.95 N 34.10 E is inside Ukraine in the $name tiles', ({ readTile, zooms }) => {
  /** Returns the properties of each border feature that has a vertex inside bounds. */
  function findBorders(zoom: number, bounds: BoundingBox) {
    return listTiles(zoom, projectBounds(bounds))
      .flatMap((tile) => {
        const layer = new VectorTile(new PbfReader(readTile(tile))).layers.borders;
        return Array.from({ length: layer?.length ?? 0 }, (_, index) =>
          layer!.feature(index).toGeoJSON(tile.x, tile.y, tile.z),
        );
      })
      .filter(({ geometry }) =>
        listPositions(geometry as LineGeometry).some((position) =>
          isInsideBounds(position, bounds),
        ),
      )
      .map(({ properties }) => ({ ...properties }));
  }

  test.each(zooms)('zoom %i has no border between it and the mainland', (zoom) => {
    expect(findBorders(zoom, [32.4, 44.95, 35.4, 47])).toEqual([]);
  });

  // Below zoom 2 the strait is narrower than a pixel.
  test.each(zooms.filter((zoom) => zoom >= 2))(
    'zoom %i has a recognised border in the Kerch Strait',
    (zoom) => {
      expect(findBorders(zoom, [36.3, 44.8, 36.9, 45.7])).toContainEqual({ disputed: false });
    },
  );
});
