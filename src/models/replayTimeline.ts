import type { EventKind, ReportedEvent } from './api';
import {
  getDistanceKm,
  getEventCoordinates,
  getFlightPath,
  hasCoordinates,
  type StageType,
} from './eventGeometry';
import { compareEventTimes } from './feedWindow';
import { hasReportedTime } from './timeFormat';

export const REPLAY_SPEED = 60;

const MAX_IDLE_MS = 2000;
const MIN_APPROACH_MS = 1400;
const MAX_APPROACH_MS = 2400;
const APPROACH_MS_PER_KM = 0.3;
const FINAL_HOLD_MS = 2000;
const FLIGHT_DURATIONS_MS: Record<EventKind, number> = {
  missile: 2600,
  drone: 3600,
  artillery: 1600,
  airstrike: 2400,
  naval: 3400,
  ground: 0,
  other: 2600,
};

/** One event's animation. All times are positions on the timeline. */
export interface ReplayEntry {
  event: ReportedEvent;
  /** The camera starts to move. */
  startMs: number;
  /** When each stage appears, if the event has it. */
  stageTimesMs: Record<StageType, number>;
  endMs: number;
}

export interface ReplayTimeline {
  entries: ReplayEntry[];
  durationMs: number;
}

/**
 * Schedules the events that have coordinates, in time order. They never overlap, because the
 * camera visits each one. With eventId, the timeline holds only that event.
 */
export function buildReplayTimeline(
  events: ReportedEvent[],
  eventId: string | null = null,
): ReplayTimeline {
  const orderedEvents = events
    .filter((event) => hasCoordinates(event) && (eventId === null || event.id === eventId))
    .sort(compareEventTimes);
  const entries: ReplayEntry[] = [];
  for (const event of orderedEvents) entries.push(buildEntry(event, entries.at(-1)));
  return { entries, durationMs: entries.at(-1)?.endMs ?? 0 };
}

function getNextStartMs(previous: ReplayEntry, event: ReportedEvent): number {
  const intervalMs = Date.parse(event.occurredAt) - Date.parse(previous.event.occurredAt);
  const idleMs = previous.startMs + intervalMs / REPLAY_SPEED - previous.endMs;
  return idleMs > 0 && idleMs <= MAX_IDLE_MS ? previous.endMs + idleMs : previous.endMs;
}

/** The camera takes longer to reach an event that is far from the previous one. */
function getApproachMs(event: ReportedEvent, previousEvent = event): number {
  const [start] = getEventCoordinates(previousEvent);
  const [end] = getEventCoordinates(event);
  const distanceKm = start && end ? getDistanceKm(start, end) : 0;
  return Math.min(MAX_APPROACH_MS, MIN_APPROACH_MS + Math.round(distanceKm * APPROACH_MS_PER_KM));
}

function buildEntry(event: ReportedEvent, previous: ReplayEntry | undefined): ReplayEntry {
  const startMs = previous ? getNextStartMs(previous, event) : 0;
  const launch = startMs + getApproachMs(event, previous?.event);
  const flightMs = getFlightPath(event) ? FLIGHT_DURATIONS_MS[event.kind] : 0;
  const interception = launch + flightMs * getInterceptionFraction(event);
  const impact = launch + flightMs;
  return {
    event,
    startMs,
    stageTimesMs: { launch, interception, impact },
    endMs: impact + FINAL_HOLD_MS,
  };
}

function getInterceptionFraction({ launch, interception, impact }: ReportedEvent): number {
  if (!launch || !interception || !impact) return 1;
  const firstLegKm = getDistanceKm(launch, interception);
  const totalKm = firstLegKm + getDistanceKm(interception, impact);
  return totalKm === 0 ? 1 : firstLegKm / totalKm;
}

/** Returns the index of the last entry that has started at positionMs, or -1 without entries. */
export function findEntryIndex(timeline: ReplayTimeline, positionMs: number): number {
  return timeline.entries.findLastIndex((entry) => entry.startMs <= positionMs);
}

/** Returns the time of day being replayed, or null when the current event has no reported time. */
export function getReplayClockMs(timeline: ReplayTimeline, positionMs: number): number | null {
  const index = findEntryIndex(timeline, positionMs);
  const entry = timeline.entries[index];
  if (!entry || !hasReportedTime(entry.event)) return null;
  const clockMs = Date.parse(entry.event.occurredAt) + (positionMs - entry.startMs) * REPLAY_SPEED;
  const limitEntry = timeline.entries[index + 1] ?? entry;
  return Math.min(clockMs, Date.parse(limitEntry.event.occurredAt));
}
