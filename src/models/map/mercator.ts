import type { Coordinates } from '../eventGeometry';

/** A position on the screen in points, or on the Web Mercator world square from 0 to 1. */
export interface Point {
  x: number;
  y: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;
const MAX_LATITUDE = 85.0511;

export function projectToWorld({ lat, lon }: Coordinates): Point {
  const latRadians = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS_PER_DEGREE;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI) };
}

export function unprojectFromWorld({ x, y }: Point): Coordinates {
  const latRadians = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  return { lat: latRadians / RADIANS_PER_DEGREE, lon: (x - 0.5) * 360 };
}
