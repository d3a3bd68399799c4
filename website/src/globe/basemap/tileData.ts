/** The messages between the page and the tile worker. */
import type { TypedArray, Vector3Like } from 'three';

import type { LabelProperties, TileId } from '@/constants/basemap';

export interface GeometryData {
  attributes: Record<string, { array: TypedArray; itemSize: number }>;
  indices: Uint16Array | Uint32Array;
}

export interface MapLabel extends LabelProperties {
  position: Vector3Like;
}

export interface TileData {
  fills: GeometryData;
  lines: GeometryData;
  labels: MapLabel[];
  /** A square image with one byte per pixel. */
  hillshade: Uint8Array;
}

export type TileResponse = { tileId: TileId } & ({ data: TileData } | { error: string });

export function packIndices(indices: number[], vertexCount: number): GeometryData['indices'] {
  return vertexCount < 2 ** 16 ? new Uint16Array(indices) : new Uint32Array(indices);
}

export function listBuffers({ fills, lines, hillshade }: TileData): ArrayBufferLike[] {
  const geometryArrays = [fills, lines].flatMap(({ attributes, indices }) => [
    indices,
    ...Object.values(attributes).map(({ array }) => array),
  ]);
  return [...geometryArrays, hillshade].map((array) => array.buffer);
}
