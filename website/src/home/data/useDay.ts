import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { ReportedEvent } from '@/models/api';
import { getDefaultDate, getUtcDate, type UtcDate } from '@/models/calendar';

import { fetchDay, fetchDayIndex, REFRESH_INTERVAL_MS } from './apiClient';
import { type Archive, buildArchive } from './archive';

export const DAY_INDEX_QUERY_KEY = 'dayIndex';
export const DAY_QUERY_KEY = 'day';

const PAGE_LOAD_TIME_MS = Date.now();
const NO_EVENTS: ReportedEvent[] = [];

export interface Day {
  /** Null when it is not known yet, or is not in the archive. */
  date: UtcDate | null;
  status: 'loading' | 'loaded' | 'failed' | 'notInArchive';
  events: ReportedEvent[];
  archive: Archive;
  retryLoad: () => void;
}

/** Loads the day that requestedDate names. With null it loads the latest day if hasDefault. */
export function useDay(requestedDate: string | null, hasDefault: boolean): Day {
  const indexQuery = useQuery({
    queryKey: [DAY_INDEX_QUERY_KEY],
    queryFn: fetchDayIndex,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  const dayIndex = indexQuery.data;
  const today = getUtcDate(Math.max(PAGE_LOAD_TIME_MS, indexQuery.dataUpdatedAt));
  const archive = useMemo(() => buildArchive(dayIndex, today), [dayIndex, today]);

  function resolveDate(): UtcDate | null {
    if (requestedDate) return archive.dates.includes(requestedDate) ? requestedDate : null;
    return dayIndex && hasDefault ? getDefaultDate(dayIndex, today) : null;
  }

  const date = resolveDate();
  const fileKey = dayIndex?.find((entry) => entry.date === date)?.fileKey;
  const dayQuery = useQuery({
    queryKey: [DAY_QUERY_KEY, date, fileKey],
    queryFn: fileKey ? () => fetchDay(fileKey) : skipToken,
    // The body of a fileKey never changes. A day stays on screen while its next fileKey loads.
    staleTime: Infinity,
    placeholderData: (events, query) =>
      fileKey && query?.queryKey[1] === date ? events : undefined,
  });
  const awaitedQuery = fileKey ? dayQuery : indexQuery;

  function getStatus(): Day['status'] {
    if (requestedDate && !date) return 'notInArchive';
    if (date && awaitedQuery.data) return 'loaded';
    return awaitedQuery.isLoadingError ? 'failed' : 'loading';
  }

  return {
    date,
    status: getStatus(),
    events: dayQuery.data ?? NO_EVENTS,
    archive,
    retryLoad: () => void awaitedQuery.refetch(),
  };
}
