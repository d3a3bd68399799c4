import type { ReportedEvent, SourceRef } from './api';
import { getDisplayHost } from './links';

/**
 * Returns whose wording casualtiesText is: the data set of an imported event, or the only source of
 * an editor's event. Returns null when several sources make that unknown.
 */
export function getCasualtiesAuthor({ attribution, sources }: ReportedEvent): string | null {
  if (attribution) return attribution.name.replace(/ contributors$/, '');
  return sources.length === 1 ? (sources[0]?.outlet ?? null) : null;
}

/** Returns the two lines of a source's row. The outlet takes the place of an unknown headline. */
export function getSourceLabels({ outlet, headline, url }: SourceRef): {
  title: string;
  detail: string;
} {
  const host = getDisplayHost(url);
  return headline
    ? { title: headline, detail: `${outlet} · ${host}` }
    : { title: outlet, detail: host };
}
