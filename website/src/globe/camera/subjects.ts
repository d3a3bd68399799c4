/** What the camera frames for an event, a cluster, a front and a day. */
import { Sphere, type Vector3 } from 'three';

import type { FrontId } from '@/models/api';
import { EARTH_RADIUS_KM } from '@/models/eventGeometry';

import type { EventModel } from '../events/eventModel';
import { FRONT_CENTERS } from '../events/fronts';
import { type FrameSubject, getCrossingBearing } from './framing';
import { ORBIT_DISTANCE } from './GlobeView';
import { convertToCoordinates, convertToVector } from './sphere';

const EVENT_PITCH = 46;
const FRONT_PITCH = 38;
/** Steep enough that the farthest of several fronts is not flattened against the horizon. */
const ORBIT_PITCH = 26;

const CLOSE_SPAN_KM = 150;
/** A position without a flight needs its surroundings to be recognised. */
const LOCAL_SPAN_KM = 280;
const ESTIMATED_SPAN_KM = 520;
const REGIONAL_SPAN_KM = 900;
const FRONT_SPAN_KM = 1800;
const MAX_REGIONAL_DIAMETER_KM = 6000;
/** Framing needs only a few points of each flight path. */
const PATH_SAMPLE_INTERVAL = 5;

export function getEventSubject(model: EventModel): FrameSubject {
  const points = getModelPoints([model]);
  const [start, end] = [model.path[0], model.path.at(-1)];
  if (!start || !end) {
    const minSpanKm = model.mainMarker.isEstimated ? ESTIMATED_SPAN_KM : LOCAL_SPAN_KM;
    return { points, minSpanKm, pitch: EVENT_PITCH };
  }
  const bearing = getCrossingBearing(
    convertToCoordinates(start.position),
    convertToCoordinates(end.position),
  );
  return { points, minSpanKm: CLOSE_SPAN_KM, pitch: EVENT_PITCH, bearing };
}

export function getClusterSubject(models: EventModel[]): FrameSubject {
  const points = models.map((model) => model.mainMarker.position);
  return { points, minSpanKm: CLOSE_SPAN_KM, pitch: FRONT_PITCH };
}

export function getFrontSubject(frontId: FrontId, models: EventModel[]): FrameSubject {
  const frontModels = models.filter((model) => model.event.theater === frontId);
  if (frontModels.length > 0) return getDaySubject(frontModels);
  const points = [convertToVector(FRONT_CENTERS[frontId])];
  return { points, minSpanKm: FRONT_SPAN_KM, pitch: FRONT_PITCH };
}

/** A day on several fronts is seen from orbit. An empty or very wide one shows all seven. */
export function getDaySubject(models: EventModel[]): FrameSubject {
  const points = getModelPoints(models);
  const diameterKm = 2 * new Sphere().setFromPoints(points).radius * EARTH_RADIUS_KM;
  if (points.length === 0 || diameterKm > MAX_REGIONAL_DIAMETER_KM) {
    points.push(...Object.values(FRONT_CENTERS).map((center) => convertToVector(center)));
  }
  const frontCount = new Set(models.map(({ event }) => event.theater)).size;
  return frontCount === 1
    ? { points, minSpanKm: REGIONAL_SPAN_KM, pitch: FRONT_PITCH }
    : { points, minSpanKm: REGIONAL_SPAN_KM, pitch: ORBIT_PITCH, minDistance: ORBIT_DISTANCE };
}

function getModelPoints(models: EventModel[]): Vector3[] {
  return models
    .flatMap(({ markers, path }) => [
      ...markers,
      ...path.filter((_, index) => index % PATH_SAMPLE_INTERVAL === 0),
    ])
    .map(({ position }) => position);
}
