import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faChartSimple } from '@fortawesome/free-solid-svg-icons/faChartSimple';
import { faEarthAfrica } from '@fortawesome/free-solid-svg-icons/faEarthAfrica';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faListUl } from '@fortawesome/free-solid-svg-icons/faListUl';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { clearInitialURL } from 'expo-linking';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { colors, fontFamilies } from '@/constants/theme';
import { useAutomaticRefresh } from '@/hooks/useAutomaticRefresh';
import { useFeed } from '@/hooks/useFeed';
import { useServices } from '@/hooks/useServices';
import type { TabParams } from '@/screens/screenProps';

import { createLinking } from './linking';
import { AlertsStack, FeedStack, GlobeStack, SettingsStack, TheatersStack } from './stacks';
import { useNotificationTaps } from './useNotificationTaps';

const TAB_BAR_HEIGHT = 54;

const Tabs = createBottomTabNavigator<TabParams>();

const TABS = [
  { name: 'GlobeTab', icon: faEarthAfrica, component: GlobeStack },
  { name: 'FeedTab', icon: faListUl, component: FeedStack },
  { name: 'TheatersTab', icon: faChartSimple, component: TheatersStack },
  { name: 'AlertsTab', icon: faBell, component: AlertsStack },
  { name: 'SettingsTab', icon: faGear, component: SettingsStack },
] as const;

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.action,
    background: colors.screen,
    card: colors.bar,
    text: colors.text,
    border: colors.cardOutline,
  },
};

export function RootNavigator(): ReactNode {
  const { t } = useTranslation();
  const safeArea = useSafeAreaInsets();
  const { config } = useServices();
  const [linking] = useState(() => createLinking(config.apiBaseUrl));
  const [isReady, setIsReady] = useState(false);
  const navigation = useNavigationContainerRef<TabParams>();
  useNotificationTaps(navigation, isReady);
  useAutomaticRefresh();
  // Alerts and widgets follow the feed whichever tab is open.
  useFeed();
  // Android's process outlives its activity, and the next activity would open the last link again.
  useEffect(() => clearInitialURL, []);

  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme}
      linking={linking}
      onReady={() => setIsReady(true)}
    >
      <Tabs.Navigator
        screenOptions={{
          headerShown: false,
          tabBarActiveTintColor: colors.text,
          tabBarInactiveTintColor: colors.iconInactive,
          tabBarAllowFontScaling: false,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: styles.tabLabel,
          tabBarStyle: { height: TAB_BAR_HEIGHT + safeArea.bottom },
        }}
      >
        {TABS.map(({ name, icon, component }) => (
          <Tabs.Screen
            key={name}
            name={name}
            component={component}
            options={{
              title: t(`tabs.${name}`),
              tabBarButtonTestID: name,
              tabBarIcon: ({ color }) => <Icon icon={icon} size={21} color={color} />,
            }}
          />
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  tabLabel: {
    fontFamily: fontFamilies.semibold,
    fontWeight: 'normal',
    fontSize: 11,
    lineHeight: 14,
  },
});
