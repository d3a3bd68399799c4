import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import type { TabParams } from '@/screens/screenProps';

/** Opens the target of a tapped notification. A cold-start tap waits until isReady. */
export function useNotificationTaps(
  navigation: NavigationContainerRef<TabParams>,
  isReady: boolean,
): void {
  const { notifier } = useServices();

  useEffect(() => {
    if (!isReady) return undefined;
    return notifier.onTap((target) => {
      if (target.type === 'event') {
        const params = { eventId: target.event.id, fallbackEvent: target.event };
        navigation.navigate('GlobeTab', { screen: 'Globe', params, pop: true });
      } else if (target.type === 'feed') {
        navigation.navigate('FeedTab', { screen: 'Feed', params: {}, pop: true });
      } else {
        navigation.navigate('TheatersTab');
      }
    });
  }, [navigation, notifier, isReady]);
}
