import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LogWarning } from '@/models/apiParsing';

import type { DeviceServices } from '../deviceServices';
import type { ConditionalFetch, TaggedBody } from '../feedClient';
import { decodeRecord, encodeRecord } from './versionedRecord';

export interface CachedResponse<Body> extends TaggedBody<Body> {
  /** When the server last confirmed the body. */
  fetchedAtMs: number;
}

/** The last good response of one route, in memory and on the device. */
export interface CachedResource<Body> {
  store: StoreApi<{ response: CachedResponse<Body> | null }>;
  /** Reads the stored response once. Never rejects: an unreadable cache can be fetched again. */
  loadCache(): Promise<void>;
  /** Revalidates with the server. A failure rejects and leaves the cache as it was. */
  refreshCache(): Promise<CachedResponse<Body>>;
}

interface CachedResourceOptions<Body> {
  storageKey: string;
  fetchBody: ConditionalFetch<Body>;
  parseBody: (body: unknown, logWarning: LogWarning) => Body;
  /** Reduces a response to what may be stored. */
  fitToStorage?: (response: CachedResponse<Body>) => CachedResponse<Body>;
}

const storedResponseSchema = z.object({
  body: z.unknown(),
  etag: z.string().nullable(),
  fetchedAtMs: z.number(),
});

export function createCachedResource<Body>(
  { storage, clock, logWarning }: DeviceServices,
  { storageKey, fetchBody, parseBody, fitToStorage }: CachedResourceOptions<Body>,
): CachedResource<Body> {
  const store = createStore<{ response: CachedResponse<Body> | null }>(() => ({ response: null }));
  let pendingLoad: Promise<void> | undefined;

  async function readResponse(): Promise<void> {
    try {
      const text = await storage.getItem(storageKey);
      if (text === null) return;
      const stored = storedResponseSchema.parse(decodeRecord(text));
      store.setState({ response: { ...stored, body: parseBody(stored.body, logWarning) } });
    } catch (error) {
      logWarning(`Cannot read cache "${storageKey}": ${String(error)}`);
    }
  }

  async function writeResponse(response: CachedResponse<Body>): Promise<void> {
    try {
      await storage.setItem(storageKey, encodeRecord(fitToStorage?.(response) ?? response));
    } catch (error) {
      logWarning(`Cannot write cache "${storageKey}": ${String(error)}`);
    }
  }

  function loadCache(): Promise<void> {
    pendingLoad ??= readResponse();
    return pendingLoad;
  }

  async function refreshCache(): Promise<CachedResponse<Body>> {
    await loadCache();
    const cached = store.getState().response;
    const current = (await fetchBody(cached?.etag ?? null)) ?? cached;
    if (!current) throw new Error(`Received 304 for "${storageKey}" without a cached body`);
    const response = { ...current, fetchedAtMs: clock.getNowMs() };
    store.setState({ response });
    await writeResponse(response);
    return response;
  }

  return { store, loadCache, refreshCache };
}
