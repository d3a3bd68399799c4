import { registerRootComponent } from 'expo';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import { colors } from '@/constants/theme';
import { registerBackgroundCheck } from '@/native/backgroundCheck';
import { createNativeServices } from '@/native/createNativeServices';
import { registerAndroidWidgets } from '@/native/widgets/registerAndroidWidgets';

const services = createNativeServices();

function Root(): ReactNode {
  return createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { services }),
  );
}

registerBackgroundCheck(services);
if (Platform.OS === 'android') registerAndroidWidgets(services);
registerRootComponent(Root);
// On Android this rejects in a background run, which has no activity.
setBackgroundColorAsync(colors.screen).catch((error) => services.logWarning(String(error)));
