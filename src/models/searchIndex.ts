import MiniSearch from 'minisearch';

import { KIND_NAMES } from '@/constants/vocabulary';

import type { EventKind, FrontId, SearchEntry } from './api';

const ENTRIES_PER_TASK = 500;

export interface SearchQuery {
  text: string;
  frontId?: FrontId;
  kind?: EventKind;
  minSeverity?: number;
}

export interface SearchIndex {
  entryCount: number;
  /** Returns the entries that match every word and filter of query, newest first. */
  findEntries(query: SearchQuery): SearchEntry[];
}

function normalizeTerm(term: string): string {
  return term
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Splits text at punctuation, except apostrophes, so that "Sanaa" finds "Sana'a". */
function splitIntoTerms(text: string): string[] {
  return MiniSearch.getDefault('tokenize')(text.replace(/['’ʻʿ]/g, ''));
}

function getSearchableText(entry: SearchEntry): string {
  const { title, locationName, hardwareLabels = [], kind } = entry;
  return [title, locationName, ...hardwareLabels, KIND_NAMES[kind]].join(' ');
}

/** Indexes entries (oldest first) in short tasks, so that typing stays responsive meanwhile. */
export async function buildSearchIndex(entries: SearchEntry[]): Promise<SearchIndex> {
  const miniSearch = new MiniSearch({
    fields: ['text'],
    tokenize: splitIntoTerms,
    processTerm: normalizeTerm,
    searchOptions: { prefix: true, combineWith: 'AND' },
  });
  const documents = entries.map((entry, index) => ({ id: index, text: getSearchableText(entry) }));
  await miniSearch.addAllAsync(documents, { chunkSize: ENTRIES_PER_TASK });

  function findIndexes(text: string, minFuzzyLength: number): Set<number> {
    const results = miniSearch.search(text, {
      fuzzy: (term) => term.length >= minFuzzyLength && 1,
    });
    return new Set(results.map((result) => result.id));
  }

  function matchText(text: string): SearchEntry[] {
    if (text.trim() === '') return entries;
    // Short names are often one letter apart (Iran, Iraq), so they are corrected only as a fallback.
    const strictIndexes = findIndexes(text, 5);
    const indexes = strictIndexes.size > 0 ? strictIndexes : findIndexes(text, 3);
    return entries.filter((_, index) => indexes.has(index));
  }

  return {
    entryCount: entries.length,
    findEntries: ({ text, frontId, kind, minSeverity = 1 }) =>
      matchText(text)
        .filter((entry) => frontId === undefined || entry.theater === frontId)
        .filter((entry) => kind === undefined || entry.kind === kind)
        .filter((entry) => entry.severity >= minSeverity)
        .reverse(),
  };
}
