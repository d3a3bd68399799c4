/** Downloads and tessellates tiles off the main thread. It answers each TileId with a TileResponse. */
import {
  formatTilePath,
  HILLSHADE_FLAT_VALUE,
  HILLSHADE_MAX_ZOOM,
  HILLSHADE_TILE_PATH,
  HILLSHADE_TILE_SIZE,
  type TileId,
  VECTOR_TILE_PATH,
} from '@/constants/basemap';

import { decodeVectorTile } from './decodeVectorTile';
import { listBuffers, type TileData, type TileResponse } from './tileData';
import { getAncestorTile } from './tileHierarchy';

const REQUEST_TIMEOUT_MS = 15_000;

async function fetchFile(path: string): Promise<Response> {
  const response = await fetch(path, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`GET ${path} returned status ${response.status}`);
  return response;
}

async function loadVectorTile(tileId: TileId): Promise<Omit<TileData, 'hillshade'>> {
  const response = await fetchFile(formatTilePath(VECTOR_TILE_PATH, tileId));
  return decodeVectorTile(tileId, new Uint8Array(await response.arrayBuffer()));
}

/** Past HILLSHADE_MAX_ZOOM, returns the enlarged part of an ancestor's image. */
async function loadHillshade(tileId: TileId): Promise<Uint8Array> {
  const sourceId = getAncestorTile(tileId, Math.min(tileId.z, HILLSHADE_MAX_ZOOM));
  const response = await fetchFile(formatTilePath(HILLSHADE_TILE_PATH, sourceId));
  const image = await createImageBitmap(await response.blob());

  const size = HILLSHADE_TILE_SIZE;
  const context = new OffscreenCanvas(size, size).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('OffscreenCanvas has no 2D context');
  const scale = 2 ** (tileId.z - sourceId.z);
  context.imageSmoothingQuality = 'high';
  context.translate(-(tileId.x % scale) * size, -(tileId.y % scale) * size);
  context.drawImage(image, 0, 0, size * scale, size * scale);
  image.close();

  const { data } = context.getImageData(0, 0, size, size);
  // Narrowing each 32-bit pixel to 8 bits keeps its red channel.
  return new Uint8Array(new Uint32Array(data.buffer));
}

async function loadTile(tileId: TileId): Promise<TileData> {
  const flatHillshade = Uint8Array.of(HILLSHADE_FLAT_VALUE);
  const [vectorData, hillshade] = await Promise.all([
    loadVectorTile(tileId),
    // The root tile is the first frame, and its children replace it at once.
    tileId.z === 0 ? flatHillshade : loadHillshade(tileId).catch(() => flatHillshade),
  ]);
  return { ...vectorData, hillshade };
}

self.addEventListener('message', async ({ data: tileId }: MessageEvent<TileId>) => {
  try {
    const data = await loadTile(tileId);
    self.postMessage({ tileId, data } satisfies TileResponse, { transfer: listBuffers(data) });
  } catch (error) {
    self.postMessage({ tileId, error: String(error) } satisfies TileResponse);
  }
});
