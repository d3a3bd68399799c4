import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceServices } from '../deviceServices';
import { decodeRecord, encodeRecord } from './versionedRecord';

/**
 * State that cannot be fetched again. Unlike zustand's persist middleware, it never writes before
 * it has read, never treats a read error as empty storage, and changes only after a stored write.
 */
export interface PersistedStore<State> {
  storageKey: string;
  store: StoreApi<State>;
  /** Resolves to the current state. Rejects when storage cannot be read; a later call retries. */
  loadState(): Promise<State>;
  /** Rejects, leaving the state unchanged, when storage cannot be read or written. */
  updateState(getNextState: (state: State) => State): Promise<void>;
}

interface PersistedStoreOptions<State> {
  storageKey: string;
  initialState: State;
  parseState: (data: unknown) => State;
}

export function createPersistedStore<State>(
  { storage, logWarning }: Pick<DeviceServices, 'storage' | 'logWarning'>,
  { storageKey, initialState, parseState }: PersistedStoreOptions<State>,
): PersistedStore<State> {
  const store = createStore<State>(() => initialState);
  const mutex = new Mutex();
  let isLoaded = false;

  async function restoreState(text: string): Promise<void> {
    try {
      store.setState(parseState(decodeRecord(text)), true);
    } catch (error) {
      const backupKey = `${storageKey}.unreadable`;
      logWarning(`Cannot parse "${storageKey}", copied to "${backupKey}": ${String(error)}`);
      await storage.setItem(backupKey, text);
    }
  }

  async function readState(): Promise<State> {
    if (!isLoaded) {
      const text = await storage.getItem(storageKey);
      if (text !== null) await restoreState(text);
      isLoaded = true;
    }
    return store.getState();
  }

  return {
    storageKey,
    store,
    loadState: () => mutex.runExclusive(readState),
    updateState: (getNextState) =>
      mutex.runExclusive(async () => {
        const nextState = getNextState(await readState());
        await storage.setItem(storageKey, encodeRecord(nextState));
        store.setState(nextState, true);
      }),
  };
}
