import { FakeStorage } from '@test/fakes/FakeStorage';
import * as z from 'zod';

import { createBoundedCache } from './boundedCache';

/** Two such values fit in maxBytes, and three do not. */
const VALUE = 'x'.repeat(400);

function createCache() {
  const storage = new FakeStorage();
  const options = { namespace: 'days', maxBytes: 1000, schema: z.string() };
  return { storage, cache: createBoundedCache({ storage, logWarning: jest.fn() }, options) };
}

test('evicts the oldest write to stay within maxBytes', async () => {
  const { storage, cache } = createCache();

  for (const key of ['a', 'b', 'c']) await cache.writeEntry(key, VALUE);

  expect([...storage.items.keys()]).toEqual(['days.manifest', 'days/b', 'days/c']);
});

test('counts UTF-8 bytes, not characters', async () => {
  const { cache } = createCache();

  await cache.writeEntry('a', 'ї'.repeat(600));

  expect(await cache.readEntry('a')).toBeNull();
});

test('evicts nothing for a value above maxBytes', async () => {
  const { cache } = createCache();
  await cache.writeEntry('a', VALUE);

  await cache.writeEntry('b', VALUE.repeat(3));

  expect(await cache.readEntry('a')).toBe(VALUE);
});

test('tracks both of two concurrent writes', async () => {
  const { cache } = createCache();

  await Promise.all([cache.writeEntry('a', VALUE), cache.writeEntry('b', VALUE)]);

  expect(await cache.listEntries()).toMatchObject([{ key: 'a' }, { key: 'b' }]);
});

test('reads a corrupt entry as absent', async () => {
  const { storage, cache } = createCache();
  storage.items.set('days/a', '{"version":');

  expect(await cache.readEntry('a')).toBeNull();
});

test('clears only its own namespace', async () => {
  const { storage, cache } = createCache();
  storage.items.set('alertRules', '[]');
  await cache.writeEntry('a', VALUE);

  await cache.clearEntries();

  expect([...storage.items.keys()]).toEqual(['alertRules']);
});
