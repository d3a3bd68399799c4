import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Feed } from '@/models/api';
import { selectRecentEvents } from '@/models/feedWindow';

import { useNowMs } from './useNowMs';
import { useServices } from './useServices';

export interface FeedState {
  /** The cached feed, with the 72 hour window applied again, or null before the first sync. */
  feed: (Feed & { fetchedAtMs: number }) | null;
  /** Whether the latest finished request failed. */
  hasFailed: boolean;
  isFetching: boolean;
  refreshFeed: () => Promise<void>;
}

export function useFeed(): FeedState {
  const { feed: feedCache, syncFeed } = useServices();
  const queryClient = useQueryClient();
  const nowMs = useNowMs();
  const response = useStore(feedCache.store, (state) => state.response);
  const { errorUpdatedAt, dataUpdatedAt, isFetching } = useQuery({
    queryKey: ['feed'],
    queryFn: syncFeed,
    structuralSharing: false,
  });

  const feed = useMemo(() => {
    if (!response) return null;
    const { body, fetchedAtMs } = response;
    return { ...body, fetchedAtMs, events: selectRecentEvents(body.events, nowMs) };
  }, [response, nowMs]);

  return {
    feed,
    isFetching,
    hasFailed: errorUpdatedAt > dataUpdatedAt,
    refreshFeed: () => queryClient.invalidateQueries(),
  };
}
