import path from 'node:path';

import {
  BASEMAP_MAX_ZOOM,
  formatTilePath,
  hasBasemapTile,
  HILLSHADE_MAX_ZOOM,
  HILLSHADE_TILE_PATH,
  HILLSHADE_TILE_SIZE,
  type TileId,
  VECTOR_TILE_PATH,
} from '@/constants/basemap';
import { listTiles } from '@/models/map/tileGrid';

import type { LabelFeature } from './areaLabels';
import { createHillshadeRenderer, type Hillshade } from './hillshade';
import type { LayerSources } from './layers';
import type { OutputFiles } from './outputFiles';
import { createTileEncoder } from './vectorTiles';

const TOLERANCES = [4, 5, 4, 4, 4, 3, 1.5];
const HILLSHADE_QUALITY = 50;

/** Returns the vector and hillshade tiles that the server serves under /basemap. */
export async function buildServedTiles(
  layers: LayerSources,
  labels: LabelFeature[],
  hillshade: Hillshade,
): Promise<OutputFiles> {
  const files: OutputFiles = new Map();
  for (let zoom = 0; zoom <= BASEMAP_MAX_ZOOM; zoom++) {
    const encodeTile = createTileEncoder({ layers, labels, tolerances: TOLERANCES }, zoom);
    for (const tile of listTiles(zoom).filter(hasBasemapTile)) {
      files.set(getRelativePath(VECTOR_TILE_PATH, tile), encodeTile(tile));
    }
  }
  for (let zoom = 0; zoom <= HILLSHADE_MAX_ZOOM; zoom++) {
    const renderHillshade = await createHillshadeRenderer(hillshade, zoom, HILLSHADE_TILE_SIZE);
    for (const tile of listTiles(zoom).filter(hasBasemapTile)) {
      const image = renderHillshade(tile).webp({ quality: HILLSHADE_QUALITY });
      files.set(getRelativePath(HILLSHADE_TILE_PATH, tile), await image.toBuffer());
    }
  }
  return files;
}

function getRelativePath(pathTemplate: string, tile: TileId): string {
  return path.posix.relative('/basemap', formatTilePath(pathTemplate, tile));
}
