import { MathUtils, type Vector3 } from 'three';

import type { EventKind } from '@/models/api';
import {
  EARTH_RADIUS_KM,
  type FlightPath,
  getDistanceKm,
  interpolateCoordinates,
  type StageType,
} from '@/models/eventGeometry';

import { convertToVector } from '../camera/sphere';
import { KIND_MOTIONS } from './kindMotions';

export interface PathPoint {
  position: Vector3;
  /** When the flight passes the point, from the launch. */
  timeMs: number;
}

/** A leg joins two stages, so stage N of a flight is at index N × SEGMENTS_PER_LEG. */
export const SEGMENTS_PER_LEG = 40;
/** How much of its altitude profile a flight has covered when an interception ends it. */
const INTERCEPTED_PROFILE_FRACTION = 0.72;
/** Below 1, a flight leaves its launch site slowly. */
const LAUNCH_TIME_EXPONENT = 0.72;

/** Returns the points of an illustrative flight, or none when all its stages coincide. */
export function buildTrajectory(
  { stages }: FlightPath,
  kind: EventKind,
  stageTimesMs: Record<StageType, number>,
): PathPoint[] {
  const legs = stages.flatMap((start, index) => {
    const end = stages[index + 1];
    return end ? [{ start, end, length: getDistanceKm(start, end) / EARTH_RADIUS_KM }] : [];
  });
  const totalLength = legs.reduce((sum, leg) => sum + leg.length, 0);
  if (totalLength === 0) return [];

  const { apexRatio, getProfile } = KIND_MOTIONS[kind];
  const profileEnd = stages.at(-1)?.type === 'impact' ? 1 : INTERCEPTED_PROFILE_FRACTION;
  const points: PathPoint[] = [];
  let legOffset = 0;
  for (const { start, end, length } of legs) {
    const isFirstLeg = start.type === 'launch';
    for (let index = isFirstLeg ? 0 : 1; index <= SEGMENTS_PER_LEG; index++) {
      const legFraction = index / SEGMENTS_PER_LEG;
      const flightFraction = (legOffset + length * legFraction) / totalLength;
      const altitude = totalLength * apexRatio * getProfile(flightFraction * profileEnd);
      const timeFraction = isFirstLeg ? legFraction ** LAUNCH_TIME_EXPONENT : legFraction;
      points.push({
        position: convertToVector(interpolateCoordinates(start, end, legFraction), altitude),
        timeMs: MathUtils.lerp(stageTimesMs[start.type], stageTimesMs[end.type], timeFraction),
      });
    }
    legOffset += length;
  }
  return points;
}

/** Returns the position and direction of the flight at timeMs, or null outside the flight. */
export function sampleTrajectory(
  path: PathPoint[],
  timeMs: number,
): { position: Vector3; direction: Vector3 } | null {
  const nextIndex = path.findIndex((point) => point.timeMs > timeMs);
  const [previous, next] = [path[nextIndex - 1], path[nextIndex]];
  if (!previous || !next) return null;
  const fraction = MathUtils.inverseLerp(previous.timeMs, next.timeMs, timeMs);
  return {
    position: previous.position.clone().lerp(next.position, fraction),
    direction: next.position.clone().sub(previous.position).normalize(),
  };
}
