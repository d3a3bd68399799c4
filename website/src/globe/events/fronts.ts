import type { Vector3 } from 'three';

import { FRONT_IDS, type FrontId, type ReportedEvent } from '@/models/api';
import { type Coordinates, getEventStages } from '@/models/eventGeometry';

import { convertToVector } from '../camera/sphere';

export const FRONT_CENTERS: Record<FrontId, Coordinates> = {
  ukraine: { lat: 48.8, lon: 34 },
  israel_iran: { lat: 32.5, lon: 40 },
  red_sea: { lat: 15, lon: 43.5 },
  sudan: { lat: 15, lon: 29.5 },
  myanmar: { lat: 21.5, lon: 96 },
  sahel: { lat: 15, lon: 0 },
  east_congo: { lat: -1.5, lon: 29 },
};

export interface FrontSummary {
  id: FrontId;
  /**
   * Includes the events without coordinates. It is null when no front has an event, because a host
   * also sends an empty list for a day that has not loaded.
   */
  eventCount: number | null;
  /** The event position closest to the front's centre, or the centre without one. */
  position: Vector3;
}

/** Returns all seven fronts, the one with the most events first. */
export function summarizeFronts(events: ReportedEvent[]): FrontSummary[] {
  return FRONT_IDS.map((id) => {
    const center = convertToVector(FRONT_CENTERS[id]);
    const frontEvents = events.filter((event) => event.theater === id);
    const [position = center] = frontEvents
      .flatMap(getEventStages)
      .map((coordinates) => convertToVector(coordinates))
      .sort((a, b) => a.distanceTo(center) - b.distanceTo(center));
    return { id, eventCount: events.length > 0 ? frontEvents.length : null, position };
  }).sort((a, b) => (b.eventCount ?? 0) - (a.eventCount ?? 0));
}
