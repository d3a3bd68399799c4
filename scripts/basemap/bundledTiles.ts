import sharp, { type Sharp } from 'sharp';

import {
  BASEMAP_MAX_ZOOM,
  BUNDLED_RELIEF_ZOOM,
  BUNDLED_TILE_ZOOMS,
  hasBasemapTile,
  HILLSHADE_FLAT_VALUE,
  type TileId,
} from '@/constants/basemap';
import { mapColors } from '@/constants/theme';
import { getTileKey, listTiles } from '@/models/map/tileGrid';

import type { LabelFeature } from './areaLabels';
import { createHillshadeRenderer, type Hillshade } from './hillshade';
import type { LayerSources } from './layers';
import type { OutputFiles } from './outputFiles';
import { createTileEncoder } from './vectorTiles';

const TOLERANCES = { 0: 3, 2: 4, 4: 4, 6: 2.5 };
/** At BUNDLED_RELIEF_ZOOM, this is close to the resolution of the source image. */
const RELIEF_TILE_SIZE = 640;
/** Dark images have few distinct values, so a lower quality leaves visible blocks. */
const RELIEF_QUALITY = 88;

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
  const files = await buildReliefFiles(hillshade);
  return files.set('tiles.generated.json', JSON.stringify(base64Tiles, null, 1));
}

async function buildReliefFiles(hillshade: Hillshade): Promise<OutputFiles> {
  const zoom = BUNDLED_RELIEF_ZOOM;
  const renderHillshade = await createHillshadeRenderer(hillshade, zoom, RELIEF_TILE_SIZE);
  const files: OutputFiles = new Map();
  let moduleSource = 'export const RELIEF_ASSETS: Record<string, number> = {\n';
  for (const tile of listTiles(zoom).filter(isBundled)) {
    const imagePath = `relief/${tile.x}_${tile.y}.webp`;
    files.set(imagePath, await encodeRelief(renderHillshade(tile)));
    moduleSource += `  '${getTileKey(tile)}': require('./${imagePath}'),\n`;
  }
  return files.set('relief.generated.ts', `${moduleSource}};\n`);
}

/** Multiplies the land colour by hillshadeImage, because react-native-svg has no blend modes. */
async function encodeRelief(hillshadeImage: Sharp): Promise<Buffer> {
  const landChannels = [...Buffer.from(mapColors.land.slice(1), 'hex')];
  const rgbImage = sharp(await hillshadeImage.toColourspace('srgb').png().toBuffer());
  return rgbImage
    .linear(
      landChannels.map((value) => value / HILLSHADE_FLAT_VALUE),
      [0, 0, 0],
    )
    .webp({ quality: RELIEF_QUALITY })
    .toBuffer();
}

/** Excludes the outer ring of served tiles, which have no children. */
function isBundled(tile: TileId): boolean {
  const firstChild = { z: tile.z + 1, x: tile.x * 2, y: tile.y * 2 };
  return hasBasemapTile(tile.z === BASEMAP_MAX_ZOOM ? tile : firstChild);
}
