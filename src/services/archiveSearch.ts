import * as z from 'zod';

import type { SearchEntry } from '@/models/api';
import { listArchiveYears } from '@/models/calendar';
import { zSearchEntry } from '@/models/generated/zod.gen';
import { buildSearchIndex, type SearchIndex } from '@/models/searchIndex';

import type { DeviceServices } from './deviceServices';
import type { FeedClient, TaggedBody } from './feedClient';
import { type BoundedCache, createBoundedCache } from './local/boundedCache';
import { STORAGE_BUDGET_BYTES } from './local/storageBudget';

type SearchYear = TaggedBody<SearchEntry[]>;

interface LoadedSearch {
  index: SearchIndex;
  /** The years that could neither be fetched nor read from the device. */
  missingYears: number[];
}

export interface ArchiveSearch {
  yearCache: BoundedCache<SearchYear>;
  /** Revalidates every year and indexes it. Rejects when no year is available. */
  loadSearch(): Promise<LoadedSearch>;
}

export function createArchiveSearch(device: DeviceServices, client: FeedClient): ArchiveSearch {
  const yearCache = createBoundedCache<SearchYear>(device, {
    namespace: 'search',
    maxBytes: STORAGE_BUDGET_BYTES.search,
    schema: z.object({ body: z.array(zSearchEntry), etag: z.string().nullable() }),
  });

  async function loadYear(year: number): Promise<SearchYear | null> {
    const cached = await yearCache.readEntry(String(year));
    try {
      const fetched = await client.fetchSearchYear(year, cached?.etag ?? null);
      if (fetched) await yearCache.writeEntry(String(year), fetched);
      return fetched ?? cached;
    } catch (error) {
      device.logWarning(`Cannot fetch search entries of year ${year}: ${String(error)}`);
      return cached;
    }
  }

  async function loadSearch(): Promise<LoadedSearch> {
    const years = listArchiveYears(device.clock.getNowMs());
    const responses = await Promise.all(years.map(loadYear));
    const missingYears = years.filter((_, index) => responses[index] === null);
    if (missingYears.length === years.length) throw new Error('No search entries are available');
    const entries = responses.flatMap((response) => response?.body ?? []);
    return { index: await buildSearchIndex(entries), missingYears };
  }

  return { yearCache, loadSearch };
}
