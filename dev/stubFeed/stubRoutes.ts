import { createHash } from 'node:crypto';

import type { Feed, ReportedEvent, SearchEntry } from '@/models/api';
import { getUtcDate } from '@/models/calendar';
import { compareEventTimes, selectRecentEvents } from '@/models/feedWindow';

export interface StubData extends Feed {
  /** Retraction notes by event id. */
  retractions: Record<string, string>;
}

export function hashJson(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 16);
}

function buildSearchEntry(event: ReportedEvent): SearchEntry {
  const { id, theater, kind, severity, title, locationName } = event;
  const hardwareLabels = event.hardware.map(({ label }) => label);
  return {
    id,
    date: getUtcDate(event.occurredAt),
    theater,
    kind,
    severity,
    title,
    locationName,
    hardwareLabels,
  };
}

/** Returns what the API would answer for path. data.events is the whole archive. */
export function resolveRoute(
  path: string,
  data: StubData,
  nowMs: number,
): [status: number, body: unknown] {
  const events = [...data.events].sort(compareEventTimes);
  const selectPeriod = (prefix: string): ReportedEvent[] =>
    events.filter((event) => event.occurredAt.startsWith(prefix));
  const [, collection, name = ''] = path.replace(/\.json$/, '').split('/');

  if (collection === 'feed') {
    return [
      200,
      { events: selectRecentEvents(events, nowMs), fronts: data.fronts, straits: data.straits },
    ];
  }
  if (collection === 'days' && name === 'index') {
    const dates = new Set(events.map((event) => getUtcDate(event.occurredAt)));
    const entries = [...dates].map((date) => {
      const day = selectPeriod(date);
      return { date, count: day.length, fileKey: `${date}-${hashJson(day)}` };
    });
    return [200, entries];
  }
  if (collection === 'days') return [200, selectPeriod(name.slice(0, 'YYYY-MM-DD'.length))];
  if (collection === 'search') return [200, selectPeriod(name).map(buildSearchEntry)];
  if (collection === 'events') {
    const note = data.retractions[name];
    if (note) return [410, { id: name, note }];
    const event = events.find(({ id }) => id === name);
    if (event) return [200, event];
  }
  return [404, { error: `no resource at path ${path}` }];
}
