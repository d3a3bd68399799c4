import { type QueryClient, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import type { ReportedEvent } from '@/models/api';
import type { EventLookup } from '@/models/apiParsing';

import { fetchEvent } from './apiClient';
import { DAY_QUERY_KEY } from './useDay';

export type EventLookupState =
  EventLookup | { status: 'loading' } | { status: 'failed'; retryLookup: () => void };

function findInLoadedDays(
  queryClient: QueryClient,
  eventId: string | null,
): EventLookup | undefined {
  const event = queryClient
    .getQueriesData<ReportedEvent[]>({ queryKey: [DAY_QUERY_KEY] })
    .flatMap(([, events]) => events ?? [])
    .findLast(({ id }) => id === eventId);
  return event && { status: 'found', event };
}

/**
 * Looks up an event, or returns null without eventId. An event of a loaded day is returned at once,
 * while the server is asked whether it has been corrected or retracted since.
 */
export function useEventLookup(eventId: string | null): EventLookupState | null {
  const queryClient = useQueryClient();
  const { data, isError, refetch } = useQuery({
    queryKey: ['event', eventId],
    queryFn: eventId ? () => fetchEvent(eventId) : skipToken,
    initialData: () => findInLoadedDays(queryClient, eventId),
    staleTime: 0,
  });
  if (!eventId) return null;
  if (data) return data;
  return isError ? { status: 'failed', retryLookup: () => void refetch() } : { status: 'loading' };
}
