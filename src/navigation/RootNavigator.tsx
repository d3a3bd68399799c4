import { faEarthAfrica } from '@fortawesome/free-solid-svg-icons/faEarthAfrica';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { colors, fontFamilies } from '@/constants/theme';
import { useAutomaticRefresh } from '@/hooks/useAutomaticRefresh';
import type { TabParams } from '@/screens/screenProps';

import { linking } from './linking';
import { GlobeStack } from './stacks';

const TAB_BAR_HEIGHT = 54;

const Tabs = createBottomTabNavigator<TabParams>();

const TABS = [{ name: 'GlobeTab', icon: faEarthAfrica, component: GlobeStack }] as const;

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
  useAutomaticRefresh();

  return (
    <NavigationContainer theme={navigationTheme} linking={linking}>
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
