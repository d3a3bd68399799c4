export const REQUEST_TIMEOUT_MS = 10_000;

export const FEED_PATH = '/feed';
export const DAY_INDEX_PATH = '/days/index.json';

export function buildDayFilePath(fileKey: string): string {
  return `/days/${encodeURIComponent(fileKey)}.json`;
}

export function buildEventFilePath(eventId: string): string {
  return `/events/${encodeURIComponent(eventId)}.json`;
}
