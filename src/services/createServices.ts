import type { Feed } from '@/models/api';

import { type AlertService, createAlertService } from './alerts/alertService';
import { type Archive, createArchive } from './archive';
import { type ArchiveSearch, createArchiveSearch } from './archiveSearch';
import type { DeviceServices } from './deviceServices';
import { createFeedClient, type FeedClient } from './feedClient';
import type { CachedResource } from './local/cachedResource';
import { createFeedCache } from './local/feedCache';
import { createSyncFeed, type SyncFeed } from './syncFeed';
import { createWidgetService, type WidgetService } from './widgets/widgetService';

export interface Services extends DeviceServices {
  feed: CachedResource<Feed>;
  syncFeed: SyncFeed;
  archive: Archive;
  search: ArchiveSearch;
  alerts: AlertService;
  widgets: WidgetService;
}

/** Builds the one set of stores and services that screens, background task and widgets share. */
export function createServices(
  device: DeviceServices,
  client: FeedClient = createFeedClient(device.config.apiBaseUrl, device.logWarning),
): Services {
  const feed = createFeedCache(device, client);
  const alerts = createAlertService(device, feed);
  const widgets = createWidgetService(device, feed);
  return {
    ...device,
    feed,
    alerts,
    widgets,
    syncFeed: createSyncFeed(feed, [alerts.checkFeed, widgets.publishSnapshot], device.logWarning),
    archive: createArchive(device, client, feed),
    search: createArchiveSearch(device, client),
  };
}
