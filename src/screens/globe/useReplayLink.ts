import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { type EventState, useEvent } from '@/hooks/useEvent';
import { hasCoordinates } from '@/models/eventGeometry';
import type { ReplayParams } from '@/models/routes';

import type { ScreenNavigation } from '../screenProps';
import type { GlobeState } from './useGlobeState';

/**
 * Replays the event that a link, a notification or Strike detail names. The replay waits for
 * isMapReady, so that a cold start does not play it behind the loading state.
 */
export function useReplayLink(
  params: ReplayParams | undefined,
  state: GlobeState,
  isMapReady: boolean,
): void {
  const navigation = useNavigation<ScreenNavigation<'Globe'>>();
  const { lookup } = useEvent(params?.eventId);

  const showLookup = useEffectEvent((result: Exclude<EventState, { status: 'loading' }>) => {
    navigation.setParams({ eventId: undefined, fallbackEvent: undefined });
    if (result.status === 'found' && hasCoordinates(result.event)) {
      state.replayEvent(result.event);
      return;
    }
    const offlineCopy = result.status === 'offline' ? params?.fallbackEvent : undefined;
    const event = result.status === 'found' ? result.event : offlineCopy;
    if (event) {
      state.focusEvent(event);
      state.openEvent(event);
    } else if (result.status !== 'found') {
      const onRetry = (): void => navigation.setParams({ eventId: params?.eventId });
      state.openSheet({ type: 'missingEvent', reason: result, onRetry });
    }
  });

  useEffect(() => {
    if (lookup.status === 'loading' || (lookup.status === 'found' && !isMapReady)) return;
    showLookup(lookup);
  }, [lookup, isMapReady]);
}
