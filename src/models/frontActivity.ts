import type { Front } from './api';

/** Returns the two sums that the server compared to set the trend. */
export function getTrendCounts({ counts7d }: Front): { recent: number; previous: number } {
  return {
    recent: counts7d[4] + counts7d[5] + counts7d[6],
    previous: counts7d[1] + counts7d[2] + counts7d[3],
  };
}

/** Returns the stale fronts with the latest of their times, or null when none is stale. */
export function findStaleFronts(fronts: Front[]): { fronts: Front[]; sinceMs: number } | null {
  const staleFronts = fronts.filter((front) => front.staleSince !== undefined);
  if (staleFronts.length === 0) return null;
  const times = staleFronts.map((front) => Date.parse(front.staleSince ?? ''));
  return { fronts: staleFronts, sinceMs: Math.max(...times) };
}
