import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import { createServices } from '@/services/createServices';
import { systemClock } from '@/services/systemClock';

import { GlobeFrame } from './preview/GlobeFrame';

const apiBaseUrl = process.env.EXPO_PUBLIC_API_BASE_URL ?? 'http://localhost:8080';

const services = {
  ...createServices({
    config: { apiBaseUrl, globeUrl: `${apiBaseUrl}/globe/`, version: 'preview' },
    clock: systemClock,
    storage: AsyncStorage,
    logWarning: console.warn,
    openBrowser: async (url) => void window.open(url, '_blank', 'noopener'),
    playHaptic: () => undefined,
    onReconnect(listener) {
      window.addEventListener('online', listener);
      return () => window.removeEventListener('online', listener);
    },
  }),
  views: { GlobeView: GlobeFrame, TileMap: null },
};

function PreviewRoot(): ReactNode {
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
        <App services={services} />
      </SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}

registerRootComponent(PreviewRoot);
