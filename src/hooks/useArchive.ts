import { skipToken, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { DayIndexEntry, ReportedEvent } from '@/models/api';
import { getUtcDate, type UtcDate } from '@/models/calendar';

import { useServices } from './useServices';

const NO_ENTRIES: DayIndexEntry[] = [];
const NO_EVENTS: ReportedEvent[] = [];

export interface DayState {
  status: 'loading' | 'loaded' | 'needsConnection';
  events: ReportedEvent[];
  retryLoad: () => void;
}

export function useDayIndex(): DayIndexEntry[] {
  const { archive } = useServices();
  return useStore(archive.dayIndex.store, ({ response }) => response?.body ?? NO_ENTRIES);
}

export function useDay(date: UtcDate): DayState {
  const { archive } = useServices();
  const index = useStore(archive.dayIndex.store, ({ response }) => response);
  const entry = index?.body.find((candidate) => candidate.date === date);
  const indexQuery = useQuery({
    queryKey: ['dayIndex'],
    queryFn: async () => (await archive.dayIndex.refreshCache()).fetchedAtMs,
  });
  const dayQuery = useQuery({
    queryKey: ['day', date, entry?.fileKey],
    queryFn: entry ? () => archive.loadDay(entry) : skipToken,
    // A day stays on screen while its next revision loads.
    placeholderData: (events, query) => (entry && query?.queryKey[1] === date ? events : undefined),
  });

  function getStatus(): DayState['status'] {
    // A day without an entry is known to be empty only if the index is at least as new as the day.
    const isKnownEmpty = !entry && index !== null && date <= getUtcDate(index.fetchedAtMs);
    if (dayQuery.data || isKnownEmpty) return 'loaded';
    const { isError, isFetching } = entry ? dayQuery : indexQuery;
    return isError && !isFetching ? 'needsConnection' : 'loading';
  }

  function retryLoad(): void {
    void indexQuery.refetch();
    if (entry) void dayQuery.refetch();
  }

  return { status: getStatus(), events: dayQuery.data ?? NO_EVENTS, retryLoad };
}
