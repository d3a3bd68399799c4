import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { AppServices } from '@/hooks/useServices';
import { createServices } from '@/services/createServices';
import { createFeedClient, type FeedClient } from '@/services/feedClient';
import { systemClock } from '@/services/systemClock';

import { BrowserTimeField } from './BrowserTimeField';
import { GlobeFrame } from './GlobeFrame';
import { previewDevice, previewNotifier } from './previewDevice';

/** Returns a client that fails while the simulated phone is offline. */
function createSwitchableClient(apiBaseUrl: string): FeedClient {
  const client = createFeedClient(apiBaseUrl, console.warn);
  function getOnlineClient(): FeedClient {
    if (previewDevice.getState().isOffline) throw new Error('The preview is offline');
    return client;
  }
  return {
    fetchFeed: async (etag) => getOnlineClient().fetchFeed(etag),
    fetchDayIndex: async (etag) => getOnlineClient().fetchDayIndex(etag),
    fetchDay: async (fileKey) => getOnlineClient().fetchDay(fileKey),
    fetchEvent: async (eventId) => getOnlineClient().fetchEvent(eventId),
    fetchSearchYear: async (year, etag) => getOnlineClient().fetchSearchYear(year, etag),
  };
}

/** The query parameters `server` (API and globe) and `api` (API only) override the dev server. */
export function createPreviewServices(): AppServices {
  const query = new URLSearchParams(window.location.search);
  const serverUrl = query.get('server') ?? process.env.EXPO_PUBLIC_API_BASE_URL;
  const apiBaseUrl = query.get('api') ?? serverUrl;
  const services = createServices(
    {
      config: { apiBaseUrl, globeUrl: `${serverUrl}/globe/`, version: 'preview' },
      clock: systemClock,
      storage: AsyncStorage,
      notifier: previewNotifier,
      updateWidgets: async () => undefined,
      logWarning: console.warn,
      openBrowser: async (url) => void window.open(url, '_blank', 'noopener'),
      playHaptic: () => undefined,
      generateId: randomUUID,
      confirmAction: async ({ title, message }) => window.confirm(`${title}\n${message}`),
      // Any change of connection or permission refreshes the app, as a return from Settings would.
      onReconnect: (listener) =>
        previewDevice.subscribe((state, previous) => {
          if (
            state.isOffline !== previous.isOffline ||
            state.permissionStatus !== previous.permissionStatus
          )
            listener();
        }),
    },
    createSwitchableClient(apiBaseUrl),
  );
  return {
    ...services,
    views: { GlobeView: GlobeFrame, TimeField: BrowserTimeField, TileMap: null },
  };
}
