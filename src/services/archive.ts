import * as z from 'zod';

import type { DayIndexEntry, Feed, ReportedEvent } from '@/models/api';
import { type EventLookup, eventSchema, parseDayIndex } from '@/models/apiParsing';
import { getUtcDate } from '@/models/calendar';
import { compareEventTimes } from '@/models/feedWindow';

import type { DeviceServices } from './deviceServices';
import type { FeedClient } from './feedClient';
import { type BoundedCache, createBoundedCache } from './local/boundedCache';
import { type CachedResource, createCachedResource } from './local/cachedResource';
import { STORAGE_BUDGET_BYTES } from './local/storageBudget';

const cachedDaySchema = z.object({ fileKey: z.string(), events: z.array(eventSchema) });

export interface Archive {
  dayIndex: CachedResource<DayIndexEntry[]>;
  dayCache: BoundedCache<z.infer<typeof cachedDaySchema>>;
  /** Rejects when the server cannot be reached and the device holds no copy of the day. */
  loadDay(entry: DayIndexEntry): Promise<ReportedEvent[]>;
  /** Asks the server first, since only it knows of retractions. Rejects like loadDay. */
  findEvent(eventId: string): Promise<EventLookup>;
}

export function createArchive(
  device: DeviceServices,
  client: FeedClient,
  feed: CachedResource<Feed>,
): Archive {
  const dayIndex = createCachedResource(device, {
    storageKey: 'dayIndex',
    fetchBody: client.fetchDayIndex,
    parseBody: parseDayIndex,
  });
  const dayCache = createBoundedCache(device, {
    namespace: 'days',
    maxBytes: STORAGE_BUDGET_BYTES.days,
    schema: cachedDaySchema,
  });

  /** Returns the day from the cached feed, or null unless the feed holds all of it. */
  function getDayFromFeed({ date, count }: DayIndexEntry): ReportedEvent[] | null {
    const feedEvents = feed.store.getState().response?.body.events ?? [];
    const events = feedEvents.filter((event) => getUtcDate(event.occurredAt) === date);
    return events.length >= count ? events.sort(compareEventTimes) : null;
  }

  async function loadDay(entry: DayIndexEntry): Promise<ReportedEvent[]> {
    const cachedDay = await dayCache.readEntry(entry.date);
    if (cachedDay?.fileKey === entry.fileKey) return cachedDay.events;
    try {
      const events = await client.fetchDay(entry.fileKey);
      await dayCache.writeEntry(entry.date, { fileKey: entry.fileKey, events });
      return events;
    } catch (error) {
      const offlineEvents = getDayFromFeed(entry) ?? cachedDay?.events;
      if (offlineEvents) return offlineEvents;
      throw error;
    }
  }

  async function findCachedEvent(eventId: string): Promise<ReportedEvent | undefined> {
    for (const { key } of await dayCache.listEntries()) {
      const day = await dayCache.readEntry(key);
      const event = day?.events.find(({ id }) => id === eventId);
      if (event) return event;
    }
    return undefined;
  }

  async function findEvent(eventId: string): Promise<EventLookup> {
    try {
      return await client.fetchEvent(eventId);
    } catch (error) {
      const event = await findCachedEvent(eventId);
      if (event) return { status: 'found', event };
      throw error;
    }
  }

  return { dayIndex, dayCache, loadDay, findEvent };
}
