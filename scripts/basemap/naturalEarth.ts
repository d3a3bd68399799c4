import path from 'node:path';

import type { Feature, Geometry } from 'geojson';
import { read } from 'shapefile';

const SHAPEFILE_DIRECTORY = 'share/cartopy/shapefiles/natural_earth';

/** Reads the features that have a geometry. datasetName is such as "physical/ne_10m_land". */
export async function readNaturalEarth<G extends Geometry, P>(
  inputDirectory: string,
  datasetName: string,
): Promise<Feature<G, P>[]> {
  const shapefilePath = path.join(inputDirectory, SHAPEFILE_DIRECTORY, `${datasetName}.shp`);
  const { features } = await read(shapefilePath, undefined, { encoding: 'utf-8' });
  return features
    .filter((feature) => feature.geometry)
    .map((feature) => ({
      type: 'Feature',
      geometry: feature.geometry as G,
      properties: removeNulPadding(feature.properties ?? {}) as P,
    }));
}

function removeNulPadding(properties: Record<string, unknown>): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(properties).map(([key, value]) => [
      key,
      typeof value === 'string' ? value.replaceAll('\0', '') : value,
    ]),
  );
}
