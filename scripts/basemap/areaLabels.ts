import type { Feature, MultiPolygon, Point, Polygon, Position } from 'geojson';
import polylabel from 'polylabel';

import type { LabelProperties } from '@/constants/basemap';

import { readNaturalEarth } from './naturalEarth';

export type LabelFeature = Feature<Point, LabelProperties>;

interface CountryProperties {
  NAME: string;
  /** "-99" for a territory without an ISO 3166 code. */
  ISO_A2_EH: string;
  LABEL_X: number;
  LABEL_Y: number;
  LABELRANK: number;
  MIN_LABEL: number;
}

interface SeaProperties {
  name_en: string | null;
  featurecla: string;
  scalerank: number;
  min_label: number;
}

const COUNTRY_NAMES: Record<string, string> = {
  'Dem. Rep. Congo': 'DR Congo',
  'S. Sudan': 'South Sudan',
  'United Arab Emirates': 'UAE',
  'United States of America': 'United States',
  'W. Sahara': 'Western Sahara',
  Turkey: 'Türkiye',
};

/** These countries are labelled from orbit and win every collision. */
const FRONT_COUNTRY_CODES = ['CD', 'IR', 'ML', 'MM', 'NE', 'SD', 'UA', 'YE'];
const SEA_CLASSES = ['ocean', 'sea', 'gulf', 'bay', 'strait', 'channel'];
const MIN_SEA_ZOOM = 2.5;
const FIRST_SEA_RANK = 10;
const SEA_LABEL_PRECISION_DEGREES = 0.05;

export function createLabel(coordinates: Position, properties: LabelProperties): LabelFeature {
  return { type: 'Feature', geometry: { type: 'Point', coordinates }, properties };
}

export async function readCountryLabels(inputDirectory: string): Promise<LabelFeature[]> {
  const countries = await readNaturalEarth<MultiPolygon, CountryProperties>(
    inputDirectory,
    'cultural/ne_50m_admin_0_countries',
  );
  return countries
    .map((country) => country.properties)
    .filter((country) => country.ISO_A2_EH !== '-99')
    .map((country) => {
      const isOnFront = FRONT_COUNTRY_CODES.includes(country.ISO_A2_EH);
      return createLabel([country.LABEL_X, country.LABEL_Y], {
        name: COUNTRY_NAMES[country.NAME] ?? country.NAME,
        kind: 'country',
        minZoom: isOnFront ? 0 : convertZoom(country.MIN_LABEL),
        rank: isOnFront ? 0 : country.LABELRANK,
      });
    });
}

export async function readSeaLabels(inputDirectory: string): Promise<LabelFeature[]> {
  const seas = await readNaturalEarth<Polygon | MultiPolygon, SeaProperties>(
    inputDirectory,
    'physical/ne_10m_geography_marine_polys',
  );
  return seas.flatMap(({ geometry, properties: sea }) => {
    if (!sea.name_en || !SEA_CLASSES.includes(sea.featurecla)) return [];
    return createLabel(findLabelPosition(geometry), {
      name: sea.name_en,
      kind: 'sea',
      minZoom: sea.featurecla === 'ocean' ? 0 : Math.max(MIN_SEA_ZOOM, convertZoom(sea.min_label)),
      rank: FIRST_SEA_RANK + sea.scalerank,
    });
  });
}

/** Converts a Natural Earth zoom, which assumes 256-point tiles, and rounds it to a half step. */
function convertZoom(naturalEarthZoom: number): number {
  return Math.round((naturalEarthZoom - 1) * 2) / 2;
}

/** Returns the point inside geometry that is farthest from its outline. */
function findLabelPosition(geometry: Polygon | MultiPolygon): Position {
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return polygons
    .map((rings) => polylabel(rings as [number, number][][], SEA_LABEL_PRECISION_DEGREES))
    .reduce((best, pole) => (pole.distance > best.distance ? pole : best));
}
