import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createQueryClient } from '@/hooks/queryClient';
import { useAppFonts } from '@/hooks/useAppFonts';
import { NowProvider } from '@/hooks/useNowMs';
import { type AppServices, ServicesContext } from '@/hooks/useServices';
import { i18n } from '@/locales/i18n';
import { RootNavigator } from '@/navigation/RootNavigator';

/** The whole app. The entry point supplies services and the safe-area insets. */
export function App({ services }: { services: AppServices }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [areCachesLoaded, setAreCachesLoaded] = useState(false);
  const areFontsReady = useAppFonts();

  useEffect(() => {
    const loads = [services.feed.loadCache(), services.archive.dayIndex.loadCache()];
    void Promise.all(loads).then(() => setAreCachesLoaded(true));
  }, [services]);

  // The splash screen stays until the first view renders, so the first frame has the cached rows.
  if (!areFontsReady || !areCachesLoaded) return null;

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <I18nextProvider i18n={i18n}>
            <NowProvider>
              <StatusBar style="light" />
              <RootNavigator />
            </NowProvider>
          </I18nextProvider>
        </QueryClientProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
