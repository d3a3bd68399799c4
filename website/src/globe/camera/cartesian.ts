/**
 * World space: the Earth is the unit sphere, +y is north and +z is 0° N 0° E. This module does not
 * load three.js, which keeps the tile worker small.
 */
import type { Vector3Like } from 'three';

import type { Coordinates } from '@/models/eventGeometry';

const RADIANS_PER_DEGREE = Math.PI / 180;

export function convertToCartesian({ lat, lon }: Coordinates): Vector3Like {
  const parallelRadius = Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: parallelRadius * Math.sin(lon * RADIANS_PER_DEGREE),
    y: Math.sin(lat * RADIANS_PER_DEGREE),
    z: parallelRadius * Math.cos(lon * RADIANS_PER_DEGREE),
  };
}
