import {
  BASEMAP_MAX_ZOOM,
  BUNDLED_HILLSHADE_ZOOM,
  BUNDLED_TILE_ZOOMS,
  hasBasemapTile,
  type TileId,
} from '@/constants/basemap';
import { getTileKey, listTiles } from '@/models/map/tileGrid';

import type { LabelFeature } from './areaLabels';
import { createHillshadeEncoder, type Hillshade } from './hillshade';
import type { LayerSources } from './layers';
import type { OutputFiles } from './outputFiles';
import { createTileEncoder } from './vectorTiles';

const TOLERANCES = { 0: 3, 2: 4, 4: 4, 6: 2.5 };
/** At BUNDLED_HILLSHADE_ZOOM, this is close to the resolution of the source image. */
const HILLSHADE_TILE_SIZE = 640;

/** Returns the tiles that ship inside the app, so that its SVG maps need no connection. */
export async function buildBundledTiles(
  { land, urban, rivers, lakes, regions, coast, borders }: LayerSources,
  labels: LabelFeature[],
  hillshade: Hillshade,
): Promise<OutputFiles> {
  const layers = { land, urban, rivers, lakes, regions, coast, borders };
  const base64Tiles: Record<string, string> = {};
  for (const zoom of BUNDLED_TILE_ZOOMS) {
    const encodeTile = createTileEncoder({ layers, labels, tolerances: TOLERANCES }, zoom);
    for (const tile of listTiles(zoom).filter(isBundled)) {
      base64Tiles[getTileKey(tile)] = Buffer.from(encodeTile(tile)).toString('base64');
    }
  }
  const files = await buildHillshadeFiles(hillshade);
  return files.set('tiles.generated.json', JSON.stringify(base64Tiles, null, 1));
}

async function buildHillshadeFiles(hillshade: Hillshade): Promise<OutputFiles> {
  const zoom = BUNDLED_HILLSHADE_ZOOM;
  const encodeHillshade = await createHillshadeEncoder(hillshade, zoom, HILLSHADE_TILE_SIZE);
  const files: OutputFiles = new Map();
  let moduleSource = 'export const HILLSHADE_ASSETS: Record<string, number> = {\n';
  for (const tile of listTiles(zoom).filter(isBundled)) {
    const imagePath = `hillshade/${tile.x}_${tile.y}.webp`;
    files.set(imagePath, await encodeHillshade(tile));
    moduleSource += `  '${getTileKey(tile)}': require('./${imagePath}'),\n`;
  }
  return files.set('hillshade.generated.ts', `${moduleSource}};\n`);
}

/** Excludes the outer ring of served tiles, which have no children. */
function isBundled(tile: TileId): boolean {
  const firstChild = { z: tile.z + 1, x: tile.x * 2, y: tile.y * 2 };
  return hasBasemapTile(tile.z === BASEMAP_MAX_ZOOM ? tile : firstChild);
}
