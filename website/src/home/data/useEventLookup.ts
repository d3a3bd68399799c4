import { type QueryClient, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import type { ReportedEvent } from '@/models/api';
import type { EventLookup } from '@/models/apiParsing';

import { fetchEvent } from './apiClient';
import { DAY_INDEX_QUERY_KEY, DAY_QUERY_KEY } from './useDay';

export type EventLookupState =
  EventLookup | { status: 'loading' } | { status: 'failed'; retryLookup: () => void };

function findInLoadedDays(
  queryClient: QueryClient,
  eventId: string | null,
): ReportedEvent | undefined {
  return queryClient
    .getQueriesData<ReportedEvent[]>({ queryKey: [DAY_QUERY_KEY] })
    .flatMap(([, events]) => events ?? [])
    .findLast(({ id }) => id === eventId);
}

/** Fetches the event, and reloads its day when that lists an outdated or retracted copy. */
async function revalidateEvent(queryClient: QueryClient, eventId: string): Promise<EventLookup> {
  const lookup = await fetchEvent(eventId);
  const listedEvent = findInLoadedDays(queryClient, eventId);
  const updatedAt = lookup.status === 'found' ? lookup.event.updatedAt : null;
  if (listedEvent && listedEvent.updatedAt !== updatedAt) {
    void queryClient.invalidateQueries({ queryKey: [DAY_INDEX_QUERY_KEY] });
  }
  return lookup;
}

/**
 * Looks up an event, or returns null without eventId. An event of a loaded day is returned at once,
 * while the server is asked whether it has been corrected or retracted since.
 */
export function useEventLookup(eventId: string | null): EventLookupState | null {
  const queryClient = useQueryClient();
  const { data, isError, refetch } = useQuery({
    queryKey: ['event', eventId],
    queryFn: eventId ? () => revalidateEvent(queryClient, eventId) : skipToken,
    initialData(): EventLookup | undefined {
      const event = findInLoadedDays(queryClient, eventId);
      return event && { status: 'found', event };
    },
    staleTime: 0,
  });
  if (!eventId) return null;
  if (data) return data;
  return isError ? { status: 'failed', retryLookup: () => void refetch() } : { status: 'loading' };
}
