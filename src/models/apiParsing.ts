import * as z from 'zod';

import type { DayIndexEntry, Feed, ReportedEvent, SearchEntry } from './api';
import { visitInBatches } from './batches';
import {
  zApiError,
  zDayIndexEntry,
  zEventKind,
  zFront,
  zReportedEvent,
  zRetraction,
  zSearchEntry,
  zStrait,
} from './generated/zod.gen';

/** Receives the reason why a record was skipped. */
export type LogWarning = (message: string) => void;

export type EventLookup =
  | { status: 'found'; event: ReportedEvent }
  | { status: 'retracted'; note: string }
  | { status: 'unknown' };

export const eventSchema = zReportedEvent.extend({ kind: zEventKind.catch('other') });

const listSchema = z.array(z.unknown());
const feedSchema = z.object({ events: listSchema, fronts: listSchema, straits: listSchema });

function formatSkipReason(index: number, error: z.ZodError): string {
  return `Skipped record at index ${index}: ${z.prettifyError(error)}`;
}

/** Returns the valid records of a list and logs each other one. Throws when body is not a list. */
export function parseRecords<Parsed>(
  schema: z.ZodType<Parsed>,
  body: unknown,
  logWarning: LogWarning,
): Parsed[] {
  return listSchema.parse(body).flatMap((record, index) => {
    const result = schema.safeParse(record);
    if (result.success) return [result.data];
    logWarning(formatSkipReason(index, result.error));
    return [];
  });
}

/** Throws when every event is malformed, so that a broken response never reads as a quiet day. */
export function parseEvents(body: unknown, logWarning: LogWarning): ReportedEvent[] {
  const records = listSchema.parse(body);
  const events = parseRecords(eventSchema, records, logWarning);
  if (records.length > 0 && events.length === 0) {
    throw new Error(`All ${records.length} events in the response are malformed`);
  }
  return events;
}

export function parseFeed(body: unknown, logWarning: LogWarning): Feed {
  const { events, fronts, straits } = feedSchema.parse(body);
  return {
    events: parseEvents(events, logWarning),
    fronts: parseRecords(zFront, fronts, logWarning),
    straits: parseRecords(zStrait, straits, logWarning),
  };
}

export function parseDayIndex(body: unknown, logWarning: LogWarning): DayIndexEntry[] {
  return parseRecords(zDayIndexEntry, body, logWarning);
}

/** Works in batches, because validating a whole year at once would delay keystrokes. */
export async function parseSearchEntries(
  body: unknown,
  logWarning: LogWarning,
): Promise<SearchEntry[]> {
  const entries: SearchEntry[] = [];
  await visitInBatches(listSchema.parse(body), (record, index) => {
    const result = zSearchEntry.safeParse(record);
    if (result.success) entries.push(result.data);
    else logWarning(formatSkipReason(index, result.error));
  });
  return entries;
}

/** Throws when body is not the API's own, such as a proxy's error page. */
export function parseEventLookup(httpStatus: number, body: unknown): EventLookup {
  if (httpStatus === 410) return { status: 'retracted', note: zRetraction.parse(body).note };
  if (httpStatus === 404 && zApiError.safeParse(body).success) return { status: 'unknown' };
  return { status: 'found', event: eventSchema.parse(body) };
}
