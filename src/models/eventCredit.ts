import type { ReportedEvent } from './api';

/**
 * Returns whose wording casualtiesText is: the data set of an imported event, or the only source of
 * an editor's event. Returns null when several sources make that unknown.
 */
export function getCasualtiesAuthor({ attribution, sources }: ReportedEvent): string | null {
  if (attribution) return attribution.name.replace(/ contributors$/, '');
  return sources.length === 1 ? (sources[0]?.outlet ?? null) : null;
}
