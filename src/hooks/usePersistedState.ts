import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { PersistedStore } from '@/services/local/persistedStore';

export interface PersistedState<State> {
  status: 'pending' | 'error' | 'success';
  /** The store's initial state until status is 'success'. */
  state: State;
  retryLoad: () => void;
}

export function usePersistedState<State>(persisted: PersistedStore<State>): PersistedState<State> {
  const state = useStore(persisted.store);
  const { status, refetch } = useQuery({
    queryKey: ['persisted', persisted.storageKey],
    queryFn: persisted.loadState,
  });
  return { status, state, retryLoad: () => void refetch() };
}
