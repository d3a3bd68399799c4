import MiniSearch from 'minisearch';
import SearchableMap from 'minisearch/SearchableMap';

import { KIND_NAMES } from '@/constants/vocabulary';

import type { EventKind, FrontId, SearchEntry } from './api';
import { visitInBatches } from './batches';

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

/** For each term, the indexes of the entries that contain it. */
type Postings = SearchableMap<number[]>;

/** Drops case, accents and apostrophes, so that "sanaa" finds "Sana’a". */
function splitIntoTerms(text: string): string[] {
  const normalizedText = text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’ʻʿ]/g, '')
    .toLowerCase();
  return MiniSearch.getDefault('tokenize')(normalizedText).filter(Boolean);
}

function getSearchableText(entry: SearchEntry): string {
  const { title, locationName, hardwareLabels = [], kind } = entry;
  return [title, locationName, ...hardwareLabels, KIND_NAMES[kind]].join(' ');
}

async function buildPostings(entries: SearchEntry[]): Promise<Postings> {
  const postings: Postings = new SearchableMap();
  await visitInBatches(entries, (entry, index) => {
    for (const term of splitIntoTerms(getSearchableText(entry))) {
      postings.fetch(term, () => []).push(index);
    }
  });
  return postings;
}

/** Returns the postings of each term that starts with queryTerm or, if allowsEdit, is one edit away. */
function findPostingLists(postings: Postings, queryTerm: string, allowsEdit: boolean): number[][] {
  const fuzzyMatches = allowsEdit ? [...postings.fuzzyGet(queryTerm, 1).values()] : [];
  return [...postings.atPrefix(queryTerm).values(), ...fuzzyMatches.map(([indexes]) => indexes)];
}

/**
 * Indexes entries, which are oldest first. Results are ordered by date, so this uses MiniSearch's
 * radix tree without its relevance scoring, which would take most of a query's time.
 */
export async function buildSearchIndex(entries: SearchEntry[]): Promise<SearchIndex> {
  const postings = await buildPostings(entries);

  function matchTerms(terms: string[], minFuzzyLength: number): SearchEntry[] {
    const masks = terms.map((term) => {
      const mask = new Uint8Array(entries.length);
      for (const indexes of findPostingLists(postings, term, term.length >= minFuzzyLength)) {
        for (const index of indexes) mask[index] = 1;
      }
      return mask;
    });
    return entries.filter((_, index) => masks.every((mask) => mask[index] === 1));
  }

  function matchText(text: string): SearchEntry[] {
    const terms = splitIntoTerms(text);
    // Short names are often one letter apart (Iran, Iraq), so they are corrected only as a fallback.
    const matches = matchTerms(terms, 5);
    return matches.length > 0 ? matches : matchTerms(terms, 3);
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
