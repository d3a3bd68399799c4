import { Mutex } from 'async-mutex';
import * as z from 'zod';

import type { DeviceServices } from '../deviceServices';
import { countBytes, decodeRecord, encodeRecord } from './versionedRecord';

const manifestSchema = z.array(z.object({ key: z.string(), byteCount: z.number() }));

/** The stored entries, in the order in which they were written. */
type Manifest = z.infer<typeof manifestSchema>;

/** Stores one value per storage key, and evicts the oldest writes to stay within a byte budget. */
export interface BoundedCache<Value> {
  /** Resolves to null when the entry is absent or unreadable. */
  readEntry(key: string): Promise<Value | null>;
  /** Logs a failure and resolves, since the caller already holds the value. */
  writeEntry(key: string, value: Value): Promise<void>;
  listEntries(): Promise<Manifest>;
  clearEntries(): Promise<void>;
}

interface BoundedCacheOptions<Value> {
  namespace: string;
  maxBytes: number;
  schema: z.ZodType<Value>;
}

export function createBoundedCache<Value>(
  { storage, logWarning }: Pick<DeviceServices, 'storage' | 'logWarning'>,
  { namespace, maxBytes, schema }: BoundedCacheOptions<Value>,
): BoundedCache<Value> {
  const mutex = new Mutex();
  const manifestKey = `${namespace}.manifest`;
  const getStorageKey = (key: string): string => `${namespace}/${key}`;

  async function readRecord<Data>(key: string, dataSchema: z.ZodType<Data>): Promise<Data | null> {
    try {
      const text = await storage.getItem(key);
      return text === null ? null : dataSchema.parse(decodeRecord(text));
    } catch (error) {
      logWarning(`Cannot read cache "${key}": ${String(error)}`);
      return null;
    }
  }

  async function listEntries(): Promise<Manifest> {
    return (await readRecord(manifestKey, manifestSchema)) ?? [];
  }

  async function storeText(key: string, text: string): Promise<void> {
    const entry = { key, byteCount: countBytes(text) };
    if (entry.byteCount > maxBytes) {
      throw new Error(`byteCount ${entry.byteCount} exceeds maxBytes ${maxBytes}`);
    }
    const manifest = [entry];
    let totalBytes = entry.byteCount;
    const otherEntries = (await listEntries()).filter((other) => other.key !== key);
    for (const other of otherEntries.reverse()) {
      totalBytes += other.byteCount;
      if (totalBytes <= maxBytes) manifest.unshift(other);
      else await storage.removeItem(getStorageKey(other.key));
    }
    // The manifest is written first, so that an interruption leaves no untracked row.
    await storage.setItem(manifestKey, encodeRecord(manifest));
    await storage.setItem(getStorageKey(key), text);
  }

  async function removeAllEntries(): Promise<void> {
    for (const { key } of await listEntries()) await storage.removeItem(getStorageKey(key));
    await storage.removeItem(manifestKey);
  }

  return {
    listEntries,
    readEntry: (key) => readRecord(getStorageKey(key), schema),
    clearEntries: () => mutex.runExclusive(removeAllEntries),
    async writeEntry(key, value) {
      try {
        await mutex.runExclusive(() => storeText(key, encodeRecord(value)));
      } catch (error) {
        logWarning(`Cannot write cache "${getStorageKey(key)}": ${String(error)}`);
      }
    },
  };
}
