import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { ScreenParams } from '@/models/routes';
import { AlertEditorScreen } from '@/screens/alerts/AlertEditorScreen';
import { AlertFormProvider } from '@/screens/alerts/AlertFormProvider';
import { AlertsScreen } from '@/screens/alerts/AlertsScreen';
import { StraitPickerScreen } from '@/screens/alerts/StraitPickerScreen';
import { FeedScreen } from '@/screens/feed/FeedScreen';
import { StrikeDetailScreen } from '@/screens/feed/StrikeDetailScreen';
import { GlobeScreen } from '@/screens/globe/GlobeScreen';
import { SearchScreen } from '@/screens/search/SearchScreen';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { TheatersScreen } from '@/screens/theaters/TheatersScreen';
import { WidgetBindingScreen } from '@/screens/widgets/WidgetBindingScreen';
import { WidgetsScreen } from '@/screens/widgets/WidgetsScreen';
import { WidgetTheaterScreen } from '@/screens/widgets/WidgetTheaterScreen';

const Stack = createNativeStackNavigator<ScreenParams>();

// Each screen renders its own ScreenHeader.
const screenOptions = { headerShown: false };

export function GlobeStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Globe" component={GlobeScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="StrikeDetail" component={StrikeDetailScreen} />
    </Stack.Navigator>
  );
}

export function FeedStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Feed" component={FeedScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="StrikeDetail" component={StrikeDetailScreen} />
    </Stack.Navigator>
  );
}

export function TheatersStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Theaters" component={TheatersScreen} />
    </Stack.Navigator>
  );
}

export function AlertsStack(): ReactNode {
  return (
    <AlertFormProvider>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Alerts" component={AlertsScreen} />
        <Stack.Screen name="AlertEditor" component={AlertEditorScreen} />
        <Stack.Screen name="StraitPicker" component={StraitPickerScreen} />
      </Stack.Navigator>
    </AlertFormProvider>
  );
}

export function SettingsStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Widgets" component={WidgetsScreen} />
      <Stack.Screen name="WidgetTheater" component={WidgetTheaterScreen} />
      <Stack.Screen name="WidgetBinding" component={WidgetBindingScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
