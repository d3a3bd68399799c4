import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { addNetworkStateListener } from 'expo-network';
import { openBrowserAsync } from 'expo-web-browser';
import { Alert, Platform } from 'react-native';

import { colors } from '@/constants/theme';
import type { AppServices } from '@/hooks/useServices';
import { createServices } from '@/services/createServices';
import type { Confirmation } from '@/services/deviceServices';
import { systemClock } from '@/services/systemClock';

import { readAppConfig } from './appConfig';
import { createExpoNotifier } from './expoNotifier';
import { GlobeWebView } from './GlobeWebView';
import { createMapboxMap } from './map/createMapboxMap';
import { AndroidTimeField } from './timeField/AndroidTimeField';
import { IosTimeField } from './timeField/IosTimeField';
import { updateAndroidWidgets } from './widgets/androidWidgets';
import { updateIosWidgets } from './widgets/iosWidgets';

function confirmAction({
  title,
  message,
  confirmLabel,
  cancelLabel,
}: Confirmation): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(title, message, [
      { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
      { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
    ]);
  });
}

function onReconnect(listener: () => void): () => void {
  // Android also reports changes of signal and transport while connected.
  let wasConnected = true;
  const subscription = addNetworkStateListener(({ isConnected = false }) => {
    if (isConnected && !wasConnected) listener();
    wasConnected = isConnected;
  });
  return () => subscription.remove();
}

async function openBrowser(url: string): Promise<void> {
  await openBrowserAsync(url, { toolbarColor: colors.bar, controlsColor: colors.action });
}

export function createNativeServices(): AppServices {
  const { mapboxAccessToken: accessToken, ...config } = readAppConfig();
  const services = createServices({
    config,
    clock: systemClock,
    storage: AsyncStorage,
    notifier: createExpoNotifier(),
    updateWidgets: Platform.OS === 'ios' ? updateIosWidgets : updateAndroidWidgets,
    logWarning: console.warn,
    playHaptic: () => void impactAsync(ImpactFeedbackStyle.Light),
    generateId: randomUUID,
    openBrowser,
    confirmAction,
    onReconnect,
  });
  return {
    ...services,
    views: {
      GlobeView: GlobeWebView,
      TimeField: Platform.OS === 'ios' ? IosTimeField : AndroidTimeField,
      TileMap: accessToken ? createMapboxMap({ accessToken, apiBaseUrl: config.apiBaseUrl }) : null,
    },
  };
}
