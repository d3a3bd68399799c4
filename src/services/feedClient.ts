import { type AxiosResponse, create, HttpStatusCode, isAxiosError } from 'axios';

import type { DayIndexEntry, Feed, ReportedEvent, SearchEntry } from '@/models/api';
import {
  type EventLookup,
  type LogWarning,
  parseDayIndex,
  parseEventLookup,
  parseEvents,
  parseFeed,
  parseSearchEntries,
} from '@/models/apiParsing';
import {
  buildDayFilePath,
  buildEventFilePath,
  DAY_INDEX_PATH,
  FEED_PATH,
  REQUEST_TIMEOUT_MS,
} from '@/models/apiRequests';

export interface TaggedBody<Body> {
  body: Body;
  etag: string | null;
}

/** Resolves to null when etag is still current. */
export type ConditionalFetch<Body> = (etag: string | null) => Promise<TaggedBody<Body> | null>;

/** Every method rejects on a timeout, a network error, an unexpected status or a malformed body. */
export interface FeedClient {
  fetchFeed: ConditionalFetch<Feed>;
  fetchDayIndex: ConditionalFetch<DayIndexEntry[]>;
  fetchDay: (fileKey: string) => Promise<ReportedEvent[]>;
  fetchEvent: (eventId: string) => Promise<EventLookup>;
  fetchSearchYear: (year: number, etag: string | null) => Promise<TaggedBody<SearchEntry[]> | null>;
}

export function createFeedClient(baseUrl: string, logWarning: LogWarning): FeedClient {
  const httpClient = create({ baseURL: baseUrl, withCredentials: false });

  async function sendRequest(
    path: string,
    otherStatuses: number[] = [],
    etag: string | null = null,
  ): Promise<AxiosResponse<unknown>> {
    // On iOS the timeout option of axios limits only idle time, not the whole request.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      return await httpClient.get(path, {
        signal: controller.signal,
        headers: etag ? { 'If-None-Match': etag } : {},
        validateStatus: (status) => status === HttpStatusCode.Ok || otherStatuses.includes(status),
      });
    } catch (error) {
      if (!controller.signal.aborted) throw error;
      throw new Error(`GET ${path} timed out after ${REQUEST_TIMEOUT_MS} ms`);
    } finally {
      clearTimeout(timer);
    }
  }

  async function fetchIfChanged<Body>(
    path: string,
    etag: string | null,
    parseBody: (body: unknown, logWarning: LogWarning) => Body | Promise<Body>,
  ): Promise<TaggedBody<Body> | null> {
    const response = await sendRequest(path, etag ? [HttpStatusCode.NotModified] : [], etag);
    if (response.status === HttpStatusCode.NotModified) return null;
    return {
      body: await parseBody(response.data, logWarning),
      etag: response.headers.etag ?? null,
    };
  }

  return {
    fetchFeed: (etag) => fetchIfChanged(FEED_PATH, etag, parseFeed),
    fetchDayIndex: (etag) => fetchIfChanged(DAY_INDEX_PATH, etag, parseDayIndex),
    async fetchDay(fileKey) {
      const response = await sendRequest(buildDayFilePath(fileKey));
      return parseEvents(response.data, logWarning);
    },
    async fetchSearchYear(year, etag) {
      try {
        return await fetchIfChanged(`/search/${year}.json`, etag, parseSearchEntries);
      } catch (error) {
        const hasNoEvents = isAxiosError(error) && error.status === HttpStatusCode.NotFound;
        if (hasNoEvents) return { body: [], etag: null };
        throw error;
      }
    },
    async fetchEvent(eventId) {
      const { status, data } = await sendRequest(buildEventFilePath(eventId), [
        HttpStatusCode.NotFound,
        HttpStatusCode.Gone,
      ]);
      return parseEventLookup(status, data);
    },
  };
}
