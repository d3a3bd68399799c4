import type { SearchEntry } from './api';
import { buildSearchIndex, type SearchQuery } from './searchIndex';

function buildEntry(id: string, title: string, overrides: Partial<SearchEntry> = {}): SearchEntry {
  return {
    id,
    title,
    date: '2024-02-18',
    theater: 'ukraine',
    kind: 'missile',
    severity: 3,
    ...overrides,
  };
}

const ENTRIES = [
  buildEntry('ship', 'Cargo ship struck', { theater: 'red_sea', hardwareLabels: ['MV Rubymar'] }),
  buildEntry('kharkiv-missile', 'Missiles hit Kharkiv'),
  buildEntry('kharkiv-drone', 'Substation hit', { kind: 'drone', locationName: 'Kharkiv' }),
  buildEntry('fasher', 'Shelling in El Fasher', { theater: 'sudan', severity: 4 }),
  buildEntry('odesa', 'Port of Odesa attacked'),
  buildEntry('menaka', 'Clash near Ménaka', { theater: 'sahel' }),
  buildEntry('sanaa', 'Strikes on Sana’a', { theater: 'red_sea' }),
  buildEntry('iran', 'Strike in Iran', { theater: 'israel_iran' }),
  buildEntry('iraq', 'Strike in Iraq', { theater: 'israel_iran' }),
];

async function findIds(query: SearchQuery) {
  const index = await buildSearchIndex(ENTRIES);
  return index.findEntries(query).map(({ id }) => id);
}

test.each([
  ['a ship name', 'Rubymar', 'ship'],
  ['a location together with a kind', 'kharkiv drone', 'kharkiv-drone'],
  ['a prefix', 'el fash', 'fasher'],
  ['a word with one extra letter', 'Odessa', 'odesa'],
  ['another case', 'ODESA', 'odesa'],
  ['a name without its accent', 'mena', 'menaka'],
  ['a name without its apostrophe', 'sanaa', 'sanaa'],
  ['a short name, without the name one letter away', 'iran', 'iran'],
])('finds %s', async (_, text, expectedId) => {
  expect(await findIds({ text })).toEqual([expectedId]);
});

test('returns the newest entry first', async () => {
  expect(await findIds({ text: 'kharkiv' })).toEqual(['kharkiv-drone', 'kharkiv-missile']);
});

test('returns nothing when one word does not match', async () => {
  expect(await findIds({ text: 'kharkiv submarine' })).toEqual([]);
});

test.each<[Partial<SearchQuery>, string]>([
  [{ frontId: 'sahel' }, 'menaka'],
  [{ kind: 'drone' }, 'kharkiv-drone'],
  [{ minSeverity: 4 }, 'fasher'],
])('filters by %j without text', async (filter, expectedId) => {
  expect(await findIds({ text: '', ...filter })).toEqual([expectedId]);
});
