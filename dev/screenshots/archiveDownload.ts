import type { Feed } from '@/models/api';
import { parseDayIndex, parseEvents, parseFeed } from '@/models/apiParsing';

/** Returns the server's fronts and straits, with every event of its archive. */
export async function downloadArchive(serverUrl: string): Promise<Feed> {
  const fetchJson = async (path: string): Promise<unknown> =>
    (await fetch(serverUrl + path)).json();
  const feed = parseFeed(await fetchJson('/feed'), console.warn);
  const archive: Feed = { ...feed, events: [] };
  for (const { fileKey } of parseDayIndex(await fetchJson('/days/index.json'), console.warn)) {
    archive.events.push(...parseEvents(await fetchJson(`/days/${fileKey}.json`), console.warn));
  }
  return archive;
}
