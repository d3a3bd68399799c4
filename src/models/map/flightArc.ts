import type { ReportedEvent } from '../api';
import { getFlightPath, type StageType } from '../eventGeometry';
import type { ReplayEntry } from '../replayTimeline';
import { type Point, projectToWorld } from './mercator';

/** The illustrative flight of one event on a 2D map. */
export interface FlightArc {
  eventId: string;
  /** On the world square. Stage N of the flight is at index N × SEGMENTS_PER_LEG. */
  points: Point[];
  stageTypes: StageType[];
  isDashed: boolean;
}

export const SEGMENTS_PER_LEG = 32;
/** How far the middle of a leg lies north of its chord, as a fraction of the chord. */
const CURVATURE = 0.1;

export function buildFlightArc(event: ReportedEvent): FlightArc | null {
  const path = getFlightPath(event);
  if (!path) return null;
  const points = path.stages.map(projectToWorld).flatMap((end, index, stagePoints) => {
    const start = stagePoints[index - 1];
    return start ? sampleLeg(start, end) : [end];
  });
  const stageTypes = path.stages.map((stage) => stage.type);
  return { eventId: event.id, points, stageTypes, isDashed: path.isDashed };
}

/** Returns the points of a parabola from start (excluded) to end. */
function sampleLeg(start: Point, end: Point): Point[] {
  const direction = end.x >= start.x ? 1 : -1;
  return Array.from({ length: SEGMENTS_PER_LEG }, (_, index) => {
    const fraction = (index + 1) / SEGMENTS_PER_LEG;
    const offset = direction * CURVATURE * 4 * fraction * (1 - fraction);
    const { x, y } = interpolatePoint(start, end, fraction);
    return { x: x + (end.y - start.y) * offset, y: y - (end.x - start.x) * offset };
  });
}

/** Returns the part of arc that the replay has flown at positionMs, which is empty before launch. */
export function getFlownPoints(arc: FlightArc, entry: ReplayEntry, positionMs: number): Point[] {
  const timesMs = arc.stageTypes.map((type) => entry.stageTimesMs[type]);
  const legIndex = timesMs.findLastIndex((timeMs) => timeMs <= positionMs);
  const [legStartMs, legEndMs] = [timesMs[legIndex], timesMs[legIndex + 1]];
  if (legStartMs === undefined) return [];
  if (legEndMs === undefined) return arc.points;

  const legFraction = (positionMs - legStartMs) / (legEndMs - legStartMs);
  const segmentCount = (legIndex + legFraction) * SEGMENTS_PER_LEG;
  const passedPoints = arc.points.slice(0, Math.floor(segmentCount) + 1);
  const [start, end] = arc.points.slice(passedPoints.length - 1);
  if (!start || !end) return arc.points;
  return [...passedPoints, interpolatePoint(start, end, segmentCount % 1)];
}

function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return {
    x: start.x * (1 - fraction) + end.x * fraction,
    y: start.y * (1 - fraction) + end.y * fraction,
  };
}
