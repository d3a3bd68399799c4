import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import { colors } from '@/constants/theme';
import type { SyncFeed } from '@/services/syncFeed';

import { createPreviewServices } from './createPreviewServices';
import { NotificationBanner } from './NotificationBanner';
import { previewDevice } from './previewDevice';
import { SystemBars } from './SystemBars';

declare global {
  interface Window {
    /** How the surrounding frame and the screenshot script operate the simulated phone. */
    preview?: { device: typeof previewDevice; runCheck: SyncFeed };
  }
}

const NOTCHED_PHONE_MIN_HEIGHT = 700;
const NOTCHED_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const CLASSIC_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

export function PreviewApp(): ReactNode {
  const [services] = useState(createPreviewServices);
  const { height } = useWindowDimensions();
  const insets = height >= NOTCHED_PHONE_MIN_HEIGHT ? NOTCHED_INSETS : CLASSIC_INSETS;

  useEffect(() => {
    window.preview = { device: previewDevice, runCheck: services.syncFeed };
  }, [services]);

  return (
    <SafeAreaProvider style={styles.root}>
      <SafeAreaInsetsContext value={insets}>
        <App services={services} />
        <SystemBars insets={insets} />
        <NotificationBanner top={insets.top} />
      </SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  root: { backgroundColor: colors.screen },
});
