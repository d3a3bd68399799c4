import type { Feed } from '@/models/api';
import type { LogWarning } from '@/models/apiParsing';

import type { CachedResource } from './local/cachedResource';

/** Resolves to the current feed. Rejects when the request fails, leaving the cache as it was. */
export type SyncFeed = () => Promise<Feed>;

/**
 * Builds the one function through which screens, the background task and widgets refresh the feed.
 * Every consumer runs after every successful request, 304 included. Callers that overlap share one
 * run, so that none waits through a second timeout.
 */
export function createSyncFeed(
  feedCache: CachedResource<Feed>,
  consumers: ((feed: Feed) => Promise<void>)[],
  logWarning: LogWarning,
): SyncFeed {
  let pendingSync: Promise<Feed> | null = null;

  async function runSync(): Promise<Feed> {
    const { body: feed } = await feedCache.refreshCache();
    for (const consumeFeed of consumers) {
      await consumeFeed(feed).catch((error) =>
        logWarning(`Feed consumer failed: ${String(error)}`),
      );
    }
    return feed;
  }

  return () => {
    pendingSync ??= runSync().finally(() => {
      pendingSync = null;
    });
    return pendingSync;
  };
}
