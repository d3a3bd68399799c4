import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { ScreenParams } from '@/models/routes';
import { GlobeScreen } from '@/screens/globe/GlobeScreen';

const Stack = createNativeStackNavigator<ScreenParams>();

// Each screen renders its own ScreenHeader.
const screenOptions = { headerShown: false };

export function GlobeStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Globe" component={GlobeScreen} />
    </Stack.Navigator>
  );
}
