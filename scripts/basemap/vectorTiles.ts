import type { Feature } from 'geojson';
import GeoJSONVT, { type LegacyFeature, type LegacyTile, type Options } from 'geojson-vt';
import { fromGeojsonVt } from 'vt-pbf';

import {
  BASEMAP_LAYERS,
  BASEMAP_MAX_ZOOM,
  type BasemapLayerName,
  LABEL_LAYER,
  TILE_BUFFER,
  TILE_EXTENT,
  type TileId,
} from '@/constants/basemap';

import type { LabelFeature } from './areaLabels';
import type { LayerSources } from './layers';

interface TileContent {
  layers: Partial<LayerSources>;
  /** Sorted by rank. */
  labels: LabelFeature[];
  /** The simplification tolerance in tile coordinates, by tile zoom. 8 is one point on screen. */
  tolerances: Record<number, number>;
}

/** A tile holds the labels that appear up to this many zoom levels past its own. */
const LABEL_ZOOM_RANGE = 2;

/** Returns a function that encodes any tile of zoom as a Mapbox Vector Tile. */
export function createTileEncoder(
  { layers, labels, tolerances }: TileContent,
  zoom: number,
): (tile: TileId) => Uint8Array {
  const indexes = new Map<string, GeoJSONVT>();
  for (const [name, getFeatures] of Object.entries(layers)) {
    if (zoom < BASEMAP_LAYERS[name as BasemapLayerName].minZoom) continue;
    const options = { tolerance: tolerances[zoom], buffer: TILE_BUFFER };
    indexes.set(name, createIndex(getFeatures(zoom), options));
  }
  const zoomLabels = labels.filter(
    ({ properties }) => zoom === BASEMAP_MAX_ZOOM || properties.minZoom < zoom + LABEL_ZOOM_RANGE,
  );
  indexes.set(LABEL_LAYER, createIndex(zoomLabels, { buffer: 0 }));

  return ({ x, y }) => {
    const tileLayers: Record<string, LegacyTile> = {};
    for (const [name, index] of indexes) {
      const features = index.getTile(zoom, x, y)?.features ?? [];
      if (features.length > 0) tileLayers[name] = { features: mergeFeatures(features) };
    }
    return fromGeojsonVt(tileLayers, { version: 2, extent: TILE_EXTENT });
  };
}

function createIndex(features: Feature[], options: Options): GeoJSONVT {
  return new GeoJSONVT(
    { type: 'FeatureCollection', features },
    { ...options, extent: TILE_EXTENT, indexMaxZoom: 0 },
  );
}

/** Merges the features of a layer without properties into one, which is smaller to encode. */
function mergeFeatures(features: LegacyFeature[]): LegacyFeature[] {
  const [first] = features;
  if (!first || first.type === 1 || Object.keys(first.tags ?? {}).length > 0) return features;
  const geometry = features.flatMap((feature) => (feature.type === 1 ? [] : feature.geometry));
  return [{ ...first, geometry }];
}
