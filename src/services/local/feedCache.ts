import type { Feed } from '@/models/api';
import { parseFeed } from '@/models/apiParsing';

import type { DeviceServices } from '../deviceServices';
import type { FeedClient } from '../feedClient';
import { type CachedResource, type CachedResponse, createCachedResource } from './cachedResource';
import { STORAGE_BUDGET_BYTES } from './storageBudget';
import { countBytes } from './versionedRecord';

export function createFeedCache(device: DeviceServices, client: FeedClient): CachedResource<Feed> {
  return createCachedResource(device, {
    storageKey: 'feed',
    fetchBody: client.fetchFeed,
    parseBody: parseFeed,
    fitToStorage: keepNewestEvents,
  });
}

/** A truncated copy loses its ETag, so that the next launch fetches the whole feed again. */
function keepNewestEvents(response: CachedResponse<Feed>): CachedResponse<Feed> {
  const { events } = response.body;
  let byteCount = 0;
  for (const [index, event] of events.entries()) {
    byteCount += countBytes(JSON.stringify(event));
    if (byteCount > STORAGE_BUDGET_BYTES.feed) {
      const body = { ...response.body, events: events.slice(0, index) };
      return { ...response, body, etag: null };
    }
  }
  return response;
}
