import { classifyRings, VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';

import { LABEL_LAYER, type LabelProperties, TILE_EXTENT, type TileId } from '@/constants/basemap';

import { FillTessellator } from './FillTessellator';
import { FILL_STYLES, LINE_STYLES } from './layerStyles';
import { LineTessellator } from './LineTessellator';
import type { GeometryData, MapLabel, TileData } from './tileData';
import { projectTilePoint } from './tileProjection';

const TILE_SQUARE = [
  { x: 0, y: 0 },
  { x: TILE_EXTENT, y: 0 },
  { x: TILE_EXTENT, y: TILE_EXTENT },
  { x: 0, y: TILE_EXTENT },
];

export function decodeVectorTile(tileId: TileId, bytes: Uint8Array): Omit<TileData, 'hillshade'> {
  const tile = new VectorTile(new PbfReader(bytes));
  return {
    fills: buildFills(tileId, tile),
    lines: buildLines(tileId, tile),
    labels: readLabels(tileId, tile),
  };
}

function listFeatures(tile: VectorTile, layerName: string): VectorTileFeature[] {
  const layer = tile.layers[layerName];
  return layer ? Array.from({ length: layer.length }, (_, index) => layer.feature(index)) : [];
}

function buildFills(tileId: TileId, tile: VectorTile): GeometryData {
  const tessellator = new FillTessellator(tileId);
  FILL_STYLES.forEach(({ layer }, styleIndex) => {
    if (layer === 'ocean') {
      // An opaque tile hides the ancestor that is drawn in place of its missing siblings.
      if (tileId.z > 0) tessellator.addPolygon([TILE_SQUARE], styleIndex);
      return;
    }
    listFeatures(tile, layer)
      .flatMap((feature) => classifyRings(feature.loadGeometry()))
      .forEach((rings) => tessellator.addPolygon(rings, styleIndex));
  });
  return tessellator.buildGeometry();
}

function buildLines(tileId: TileId, tile: VectorTile): GeometryData {
  const tessellator = new LineTessellator(tileId);
  LINE_STYLES.forEach(({ layer, isDisputed = false }, styleIndex) => {
    listFeatures(tile, layer)
      .filter((feature) => Boolean(feature.properties.disputed) === isDisputed)
      .flatMap((feature) => feature.loadGeometry())
      .forEach((points) => tessellator.addLine(points, styleIndex, isDisputed));
  });
  return tessellator.buildGeometry();
}

function readLabels(tileId: TileId, tile: VectorTile): MapLabel[] {
  return listFeatures(tile, LABEL_LAYER).flatMap((feature) => {
    const properties = feature.properties as unknown as LabelProperties;
    const points = feature.loadGeometry().flat();
    return points.map((point) => ({ ...properties, position: projectTilePoint(tileId, point) }));
  });
}
