import type { Feed } from '@/models/api';

import { type Archive, createArchive } from './archive';
import type { DeviceServices } from './deviceServices';
import { createFeedClient } from './feedClient';
import type { CachedResource } from './local/cachedResource';
import { createFeedCache } from './local/feedCache';

export interface Services extends DeviceServices {
  feed: CachedResource<Feed>;
  archive: Archive;
}

/** Builds the one set of stores and services that screens, background task and widgets share. */
export function createServices(device: DeviceServices): Services {
  const client = createFeedClient(device.config.apiBaseUrl, device.logWarning);
  const feed = createFeedCache(device, client);
  return { ...device, feed, archive: createArchive(device, client, feed) };
}
