import type { ReportedEvent } from './api';
import { HOUR_MS } from './calendar';

const FEED_WINDOW_MS = 72 * HOUR_MS;

/** Orders events by occurredAt, then reportedAt, oldest first. */
export function compareEventTimes(a: ReportedEvent, b: ReportedEvent): number {
  return (
    Date.parse(a.occurredAt) - Date.parse(b.occurredAt) ||
    Date.parse(a.reportedAt) - Date.parse(b.reportedAt)
  );
}

/** Returns the events of the 72 hours before nowMs, newest first. */
export function selectRecentEvents(events: ReportedEvent[], nowMs: number): ReportedEvent[] {
  return events
    .filter((event) => Date.parse(event.occurredAt) >= nowMs - FEED_WINDOW_MS)
    .sort((a, b) => compareEventTimes(b, a));
}
