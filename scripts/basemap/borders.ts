import type { Feature, LineString, MultiLineString, MultiPolygon, Polygon } from 'geojson';
import { mesh } from 'topojson-client';
import { topology } from 'topojson-server';
import type { GeometryObject, Objects, Topology } from 'topojson-specification';

import type { BorderProperties } from '@/constants/basemap';
import type { BoundingBox, Coordinates } from '@/models/eventGeometry';
import { isInsideBounds } from '@/models/map/mercator';

export type LineGeometry = LineString | MultiLineString;

export interface BoundaryProperties {
  FEATURECLA: string;
  FCLASS_ISO: string | null;
  FCLASS_UA: string | null;
}

export interface RegionProperties {
  name: string;
  adm0_a3: string;
}

type BoundaryLine = Feature<LineGeometry, BoundaryProperties>;

/** Ukraine's lines are found by position, because the Kerch Strait line names no country. */
const UKRAINE_BOUNDS: BoundingBox = [22, 44, 41, 53];
const CRIMEAN_REGION_NAMES = ['Crimea', 'Sevastopol'];

const RECOGNISED_CLASS = /^International boundary/;
const DISPUTED_CLASS = /^(Disputed|Indefinite|Indeterminant|Line of control)/;

/** Natural Earth lacks Western Sahara's northern boundary, the parallel 27°40′ N. */
const WESTERN_SAHARA_LINE: BoundaryLine = {
  type: 'Feature',
  geometry: {
    type: 'LineString',
    coordinates: [
      [-13.17, 27.667],
      [-8.67, 27.667],
    ],
  },
  properties: { FEATURECLA: 'Disputed', FCLASS_ISO: null, FCLASS_UA: null },
};

/** Returns one feature with the recognised borders and one with the disputed lines. */
export function buildBorders(lines: BoundaryLine[]): Feature<MultiLineString, BorderProperties>[] {
  const allLines = [...lines, WESTERN_SAHARA_LINE];
  return [RECOGNISED_CLASS, DISPUTED_CLASS].map((pattern) => ({
    type: 'Feature',
    geometry: joinLines(allLines.filter((line) => pattern.test(getBoundaryClass(line)))),
    properties: { disputed: pattern === DISPUTED_CLASS },
  }));
}

export function listPositions(geometry: LineGeometry): Coordinates[] {
  const positions =
    geometry.type === 'LineString' ? geometry.coordinates : geometry.coordinates.flat();
  return positions.map(([lon = 0, lat = 0]) => ({ lat, lon }));
}

function getBoundaryClass({ geometry, properties }: BoundaryLine): string {
  const isUkrainian = listPositions(geometry).every((position) =>
    isInsideBounds(position, UKRAINE_BOUNDS),
  );
  if (isUkrainian && properties.FCLASS_UA) return properties.FCLASS_UA;
  // An international boundary that ISO does not recognise, such as Kosovo's, is in dispute.
  if (properties.FCLASS_ISO === 'Unrecognized' && RECOGNISED_CLASS.test(properties.FEATURECLA)) {
    return 'Disputed';
  }
  return properties.FCLASS_ISO || properties.FEATURECLA;
}

/** Returns the lines between first-level regions of the same country. */
export function buildRegionLines(
  regions: Feature<Polygon | MultiPolygon, RegionProperties>[],
): MultiLineString {
  return joinLines(
    regions,
    (left, right) => left !== right && getCountryCode(left) === getCountryCode(right),
  );
}

function getCountryCode(region: GeometryObject): string {
  const { name, adm0_a3 } = region.properties as RegionProperties;
  return CRIMEAN_REGION_NAMES.includes(name) ? 'UKR' : adm0_a3;
}

/** Joins lines that meet end to end, which saves bytes and keeps dash patterns even. */
export function joinLines(
  features: Feature[],
  isEdgeKept?: (left: GeometryObject, right: GeometryObject) => boolean,
): MultiLineString {
  const collection = { type: 'FeatureCollection' as const, features };
  const sharedEdges = topology({ collection }) as Topology<Objects<object>>;
  return mesh(sharedEdges, sharedEdges.objects.collection, isEdgeKept);
}
