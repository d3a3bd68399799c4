import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { EventLookup } from '@/models/apiParsing';

import { useServices } from './useServices';

export type EventState = EventLookup | { status: 'loading' } | { status: 'offline' };

/** Finds an event in the cached feed, or else on the server, or else in the cached days. */
export function useEvent(eventId: string | undefined): {
  lookup: EventState;
  retryLookup: () => void;
} {
  const { feed, archive } = useServices();
  const feedEvent = useStore(feed.store, ({ response }) =>
    response?.body.events.find(({ id }) => id === eventId),
  );
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['event', eventId],
    queryFn: eventId && !feedEvent ? () => archive.findEvent(eventId) : skipToken,
  });
  const hasFailed = isError && !isFetching;

  const lookup = useMemo((): EventState => {
    if (feedEvent) return { status: 'found', event: feedEvent };
    return data ?? { status: hasFailed ? 'offline' : 'loading' };
  }, [feedEvent, data, hasFailed]);
  return { lookup, retryLookup: () => void refetch() };
}
