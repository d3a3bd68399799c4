import { MathUtils, Vector3 } from 'three';

import type { Coordinates } from '@/models/eventGeometry';

import { convertToCartesian } from './cartesian';

/** Returns the point altitude Earth radii above the coordinates. */
export function convertToVector(coordinates: Coordinates, altitude = 0): Vector3 {
  return new Vector3().copy(convertToCartesian(coordinates)).multiplyScalar(1 + altitude);
}

export function convertToCoordinates({ x, y, z }: Vector3): Coordinates {
  return {
    lat: MathUtils.radToDeg(Math.atan2(y, Math.hypot(x, z))),
    lon: MathUtils.radToDeg(Math.atan2(x, z)),
  };
}

export function getLocalAxes(origin: Coordinates): Record<'east' | 'north' | 'up', Vector3> {
  const up = convertToVector(origin);
  const east = convertToVector({ lat: 0, lon: origin.lon + 90 });
  return { east, north: up.clone().cross(east), up };
}

/** Returns the equivalent angle in [-180, 180). */
export function wrapDegrees(degrees: number): number {
  return MathUtils.euclideanModulo(degrees + 180, 360) - 180;
}
