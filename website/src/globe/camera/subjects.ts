/** What the camera frames for an event, a cluster, a front and a day. */
import type { FrontId } from '@/models/api';

import type { EventModel } from '../events/eventModel';
import { FRONT_CENTERS } from '../events/fronts';
import { type FrameSubject, getCrossingBearing } from './framing';
import { convertToCoordinates, convertToVector } from './sphere';

const CLOSE_SPAN_KM = 150;
/** A position without a flight needs its surroundings to be recognised. */
const LOCAL_SPAN_KM = 360;
const REGIONAL_SPAN_KM = 900;
const FRONT_SPAN_KM = 1800;

export function getEventSubject(model: EventModel): FrameSubject {
  const points = getModelPoints([model]);
  const [start, end] = [model.path[0], model.path.at(-1)];
  if (!start || !end) return { points, minSpanKm: LOCAL_SPAN_KM, bearing: 0 };
  const bearing = getCrossingBearing(
    convertToCoordinates(start.position),
    convertToCoordinates(end.position),
  );
  return { points, minSpanKm: CLOSE_SPAN_KM, bearing };
}

export function getClusterSubject(models: EventModel[]): FrameSubject {
  const points = models.map((model) => model.mainMarker.position);
  return { points, minSpanKm: CLOSE_SPAN_KM, bearing: 0 };
}

export function getFrontSubject(frontId: FrontId, models: EventModel[]): FrameSubject {
  const frontModels = models.filter((model) => model.event.theater === frontId);
  if (frontModels.length > 0) return getDaySubject(frontModels);
  const points = [convertToVector(FRONT_CENTERS[frontId])];
  return { points, minSpanKm: FRONT_SPAN_KM, bearing: 0 };
}

/** Without models, the subject is all seven fronts. */
export function getDaySubject(models: EventModel[]): FrameSubject {
  const points =
    models.length > 0
      ? getModelPoints(models)
      : Object.values(FRONT_CENTERS).map((center) => convertToVector(center));
  return { points, minSpanKm: REGIONAL_SPAN_KM, bearing: 0 };
}

function getModelPoints(models: EventModel[]): FrameSubject['points'] {
  return models
    .flatMap(({ markers, path }) => [...markers, ...path.filter((_, index) => index % 8 === 4)])
    .map(({ position }) => position);
}
