import type { Feature, Geometry, MultiPolygon, Polygon } from 'geojson';

import type { BasemapLayerName } from '@/constants/basemap';

import {
  type BoundaryProperties,
  buildBorders,
  buildRegionLines,
  joinLines,
  type LineGeometry,
  type RegionProperties,
} from './borders';
import { readNaturalEarth } from './naturalEarth';

/** For each layer, a function that returns its features at a tile zoom. */
export type LayerSources = Record<BasemapLayerName, (zoom: number) => Feature[]>;

interface RankedProperties {
  name: string | null;
  featurecla: string;
  /** Natural Earth's importance, from 0 (highest) to 10. */
  scalerank: number;
}

/** The highest scalerank that is kept, by tile zoom. */
const MAX_SCALE_RANKS = [0, 0, 1, 3, 6, 10, 10];
/** The Natural Earth scale of land and coasts, by tile zoom. */
const COAST_SCALES = ['110m', '50m', '50m', '50m', '10m', '10m', '10m'];
/** This reservoir drained in June 2023. The river's centre line remains. */
const DRAINED_LAKE_NAME = 'Kakhovka Reservoir';

const WORLD_SQUARE: Polygon = {
  type: 'Polygon',
  coordinates: [
    [
      [-180, -85],
      [180, -85],
      [180, 85],
      [-180, 85],
      [-180, -85],
    ],
  ],
};

export async function readLayerSources(inputDirectory: string): Promise<LayerSources> {
  const readDataset = <G extends Geometry, P = RankedProperties>(
    datasetName: string,
  ): Promise<Feature<G, P>[]> => readNaturalEarth<G, P>(inputDirectory, datasetName);

  const readCoastScales = (theme: string): Promise<Feature[][]> =>
    Promise.all(COAST_SCALES.map((scale) => readDataset(`physical/ne_${scale}_${theme}`)));

  const landByZoom = await readCoastScales('land');
  const coastByZoom = await readCoastScales('coastline');
  const allLakes = await readDataset('physical/ne_10m_lakes');
  const lakes = allLakes.filter((lake) => lake.properties.name !== DRAINED_LAKE_NAME);
  const rivers = await readDataset('physical/ne_10m_rivers_lake_centerlines');
  const urbanAreas = await readDataset('cultural/ne_10m_urban_areas');
  const routes = await readDataset('cultural/ne_10m_roads');
  const roads = joinLines(routes.filter((route) => route.properties.featurecla === 'Road'));
  const borders = buildBorders(
    await readDataset<LineGeometry, BoundaryProperties>(
      'cultural/ne_10m_admin_0_boundary_lines_land',
    ),
  );
  const regionLines = buildRegionLines(
    await readDataset<Polygon | MultiPolygon, RegionProperties>(
      'cultural/ne_10m_admin_1_states_provinces_lakes',
    ),
  );

  return {
    ocean: () => [createFeature(WORLD_SQUARE)],
    land: (zoom) => removeProperties(landByZoom[zoom] ?? []),
    urban: () => removeProperties(urbanAreas),
    rivers: (zoom) => selectByRank(rivers, zoom),
    lakes: (zoom) => selectByRank(lakes, zoom),
    roads: () => [createFeature(roads)],
    regions: () => [createFeature(regionLines)],
    coast: (zoom) => removeProperties(coastByZoom[zoom] ?? []),
    borders: () => borders,
  };
}

function selectByRank(features: Feature<Geometry, RankedProperties>[], zoom: number): Feature[] {
  const maxScaleRank = MAX_SCALE_RANKS[zoom] ?? Infinity;
  return removeProperties(
    features.filter(({ properties }) => properties.scalerank <= maxScaleRank),
  );
}

function removeProperties(features: Feature[]): Feature[] {
  return features.map(({ geometry }) => createFeature(geometry));
}

function createFeature(geometry: Geometry): Feature {
  return { type: 'Feature', geometry, properties: {} };
}
