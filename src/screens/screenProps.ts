import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ScreenParams, TabName } from '@/models/routes';

export type TabParams = Record<TabName, NavigatorScreenParams<ScreenParams> | undefined>;

export type ScreenProps<Name extends keyof ScreenParams> = CompositeScreenProps<
  NativeStackScreenProps<ScreenParams, Name>,
  BottomTabScreenProps<TabParams>
>;

export type ScreenNavigation<Name extends keyof ScreenParams> = ScreenProps<Name>['navigation'];
