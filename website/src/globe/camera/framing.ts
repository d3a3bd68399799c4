import { Box2, MathUtils, Vector2, Vector3 } from 'three';

import { type Coordinates, EARTH_RADIUS_KM, interpolateCoordinates } from '@/models/eventGeometry';

import { type CameraPose, GlobeView } from './GlobeView';
import { clampDistance, panPose } from './poseChanges';
import { convertToCoordinates, convertToVector, getLocalAxes } from './sphere';
import { getFocalLength, getUncoveredArea, type Viewport } from './viewport';

export interface FrameSubject {
  points: Vector3[];
  /** The least ground distance across the longer side of the frame. */
  minSpanKm: number;
  pitch: number;
  bearing?: number;
  /** The least camera distance, in Earth radii. */
  minDistance?: number;
}

const FRAME_PADDING_RATIO = 0.15;
const MIN_FRAME_PADDING_PX = 44;
const FIT_ITERATION_COUNT = 14;
const MIN_FACING = 0.3;
/** The least angle between a flight and the line of sight. Seen end on, an arc is a line. */
const MIN_CROSSING_ANGLE = 55;

/** Returns the closest pose that shows subject inside the uncovered area of viewport. */
export function frameSubject(subject: FrameSubject, viewport: Viewport): CameraPose {
  const { points, minSpanKm, pitch, bearing = 0 } = subject;
  const area = getUncoveredArea(viewport);
  const frameSize = new Vector2(subtractPadding(area.width), subtractPadding(area.height));
  const maxScale = Math.max(frameSize.x, frameSize.y) / (minSpanKm / EARTH_RADIUS_KM);
  const minDistance = Math.max(subject.minDistance ?? 0, getFocalLength(viewport) / maxScale);
  let pose: CameraPose = {
    ...convertToCoordinates(points.reduce((sum, point) => sum.add(point), new Vector3())),
    distance: clampDistance(Infinity, viewport),
    pitch,
    bearing,
    anchor: { x: area.x, y: area.y },
  };

  // Perspective and the fading pitch leave no closed form, so each pass corrects the previous one.
  for (let iteration = 0; iteration < FIT_ITERATION_COUNT; iteration++) {
    const view = new GlobeView(pose, viewport);
    const bounds = new Box2().setFromPoints(
      points.map((point) => new Vector2().copy(view.projectPoint(point))),
    );
    const fill = bounds.getSize(new Vector2()).divide(frameSize);
    const isNearHorizon = points.some((point) => view.getFacing(point) < MIN_FACING);
    const distanceRatio = Math.max(fill.x, fill.y, isNearHorizon ? 1.2 : 0.3);
    pose = {
      ...panPose(view, bounds.getCenter(new Vector2()).negate().add(pose.anchor)),
      distance: clampDistance(Math.max(minDistance, pose.distance * distanceRatio), viewport),
    };
  }
  return pose;
}

function subtractPadding(length: number): number {
  return length - 2 * Math.max(MIN_FRAME_PADDING_PX, length * FRAME_PADDING_RATIO);
}

/** Returns the bearing closest to north that looks across the flight from start to end. */
export function getCrossingBearing(start: Coordinates, end: Coordinates): number {
  const direction = convertToVector(end).sub(convertToVector(start));
  if (direction.lengthSq() === 0) return 0;
  const { east, north } = getLocalAxes(interpolateCoordinates(start, end, 0.5));
  const axisBearing = MathUtils.radToDeg(Math.atan(direction.dot(east) / direction.dot(north)));
  const missingAngle = Math.max(0, MIN_CROSSING_ANGLE - Math.abs(axisBearing));
  return axisBearing > 0 ? -missingAngle : missingAngle;
}
