/** Every function rejects on a timeout, a network error, an unexpected status or a malformed body. */
import type { DayIndexEntry, Front, ReportedEvent } from '@/models/api';
import {
  type EventLookup,
  parseDayIndex,
  parseEventLookup,
  parseEvents,
  parseFeed,
} from '@/models/apiParsing';
import {
  buildDayFilePath,
  buildEventFilePath,
  DAY_INDEX_PATH,
  FEED_PATH,
  REQUEST_TIMEOUT_MS,
} from '@/models/apiRequests';
import { MINUTE_MS } from '@/models/calendar';

/** How often an open page asks for newly published events. */
export const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

async function fetchJson(
  path: string,
  expectedStatuses = [200],
): Promise<{ status: number; body: unknown }> {
  const response = await fetch(path, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  if (!expectedStatuses.includes(response.status)) {
    throw new Error(`GET ${path} returned status ${response.status}`);
  }
  return { status: response.status, body: await response.json() };
}

export async function fetchFronts(): Promise<Front[]> {
  const { body } = await fetchJson(FEED_PATH);
  return parseFeed(body, console.warn).fronts;
}

export async function fetchDayIndex(): Promise<DayIndexEntry[]> {
  const { body } = await fetchJson(DAY_INDEX_PATH);
  return parseDayIndex(body, console.warn);
}

export async function fetchDay(fileKey: string): Promise<ReportedEvent[]> {
  const { body } = await fetchJson(buildDayFilePath(fileKey));
  return parseEvents(body, console.warn);
}

export async function fetchEvent(eventId: string): Promise<EventLookup> {
  const { status, body } = await fetchJson(buildEventFilePath(eventId), [200, 404, 410]);
  return parseEventLookup(status, body);
}
