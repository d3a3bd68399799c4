import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS } from '@/models/calendar';

import { useServices } from './useServices';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

/** Refetches active queries on foreground, on reconnect, and periodically while the app is open. */
export function useAutomaticRefresh(): void {
  const queryClient = useQueryClient();
  const { onReconnect } = useServices();

  useEffect(() => {
    function refreshIfActive(): void {
      if (AppState.currentState === 'active') void queryClient.invalidateQueries();
    }
    const timer = setInterval(refreshIfActive, REFRESH_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener('change', refreshIfActive);
    const unsubscribeReconnect = onReconnect(refreshIfActive);
    return () => {
      clearInterval(timer);
      appStateSubscription.remove();
      unsubscribeReconnect();
    };
  }, [queryClient, onReconnect]);
}
