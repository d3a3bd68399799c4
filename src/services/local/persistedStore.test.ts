import { FakeStorage } from '@test/fakes/FakeStorage';
import * as z from 'zod';

import { createPersistedStore } from './persistedStore';
import { encodeRecord } from './versionedRecord';

const appendName = (names: string[]) => [...names, 'new'];

function createStore(storedText = encodeRecord(['stored'])) {
  const storage = new FakeStorage();
  storage.items.set('names', storedText);
  const persisted = createPersistedStore(
    { storage, logWarning: jest.fn() },
    { storageKey: 'names', initialState: [], parseState: z.array(z.string()).parse },
  );
  return { storage, persisted };
}

test('reads the stored state before the first update', async () => {
  const { storage, persisted } = createStore();

  await persisted.updateState(appendName);

  expect(storage.items.get('names')).toBe(encodeRecord(['stored', 'new']));
});

test('writes nothing after a read error', async () => {
  const { storage, persisted } = createStore();
  storage.failsToRead = true;

  await expect(persisted.updateState(appendName)).rejects.toThrow('Cannot read');

  expect(storage.items.get('names')).toBe(encodeRecord(['stored']));
});

test('retries a failed read', async () => {
  const { storage, persisted } = createStore();
  storage.failsToRead = true;
  await expect(persisted.loadState()).rejects.toThrow('Cannot read');
  storage.failsToRead = false;

  expect(await persisted.loadState()).toEqual(['stored']);
});

test('keeps the previous state after a write error', async () => {
  const { storage, persisted } = createStore();
  storage.failsToWrite = true;

  await expect(persisted.updateState(appendName)).rejects.toThrow('storage is full');

  expect(persisted.store.getState()).toEqual(['stored']);
});

test('backs up an unparsable record before replacing it', async () => {
  const { storage, persisted } = createStore('{"version":');

  await persisted.updateState(appendName);

  expect(storage.items.get('names.unreadable')).toBe('{"version":');
});
