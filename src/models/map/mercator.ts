import type { BoundingBox, Coordinates } from '../eventGeometry';

/** A position on the screen in points, or on the Web Mercator world square from 0 to 1. */
export interface Point {
  x: number;
  y: number;
}

/** An axis-aligned rectangle, in the same units as a Point. */
export interface Box {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;
const MAX_LATITUDE = 85.0511;

/** Returns the side of the world square at zoom, in points. */
export function getWorldSize(zoom: number): number {
  'worklet';
  return 512 * 2 ** zoom;
}

export function createBox({ x, y }: Point, halfWidth: number, halfHeight = halfWidth): Box {
  return { minX: x - halfWidth, minY: y - halfHeight, maxX: x + halfWidth, maxY: y + halfHeight };
}

export function projectToWorld({ lat, lon }: Coordinates): Point {
  const latRadians = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS_PER_DEGREE;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI) };
}

export function unprojectFromWorld({ x, y }: Point): Coordinates {
  const latRadians = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  return { lat: latRadians / RADIANS_PER_DEGREE, lon: (x - 0.5) * 360 };
}

export function isInsideBounds({ lat, lon }: Coordinates, bounds: BoundingBox): boolean {
  const [west, south, east, north] = bounds;
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

/** Returns the smallest box around points. */
export function getEnclosingBox(points: Point[]): Box {
  const box = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    if (x < box.minX) box.minX = x;
    if (x > box.maxX) box.maxX = x;
    if (y < box.minY) box.minY = y;
    if (y > box.maxY) box.maxY = y;
  }
  return box;
}

export function containsBox(outer: Box, inner: Box): boolean {
  return (
    inner.minX >= outer.minX &&
    inner.maxX <= outer.maxX &&
    inner.minY >= outer.minY &&
    inner.maxY <= outer.maxY
  );
}

export function overlapsBox(first: Box, second: Box): boolean {
  return (
    first.minX <= second.maxX &&
    first.maxX >= second.minX &&
    first.minY <= second.maxY &&
    first.maxY >= second.minY
  );
}

/** Returns the area that two overlapping boxes share. */
export function intersectBoxes(first: Box, second: Box): Box {
  return {
    minX: Math.max(first.minX, second.minX),
    minY: Math.max(first.minY, second.minY),
    maxX: Math.min(first.maxX, second.maxX),
    maxY: Math.min(first.maxY, second.maxY),
  };
}

export function projectBounds([west, south, east, north]: BoundingBox): Box {
  return getEnclosingBox([
    projectToWorld({ lat: north, lon: west }),
    projectToWorld({ lat: south, lon: east }),
  ]);
}
