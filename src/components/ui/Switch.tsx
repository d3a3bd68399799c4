import type { ReactNode } from 'react';
import { Switch as NativeSwitch } from 'react-native';

import { colors } from '@/constants/theme';

interface SwitchProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function Switch({ label, ...props }: SwitchProps): ReactNode {
  return (
    <NativeSwitch
      {...props}
      accessibilityLabel={label}
      hitSlop={10}
      trackColor={{ false: colors.track, true: colors.action }}
      ios_backgroundColor={colors.track}
      thumbColor={colors.text}
      // React Native gives the iOS switch alignSelf: 'flex-start'.
      style={{ alignSelf: 'center' }}
    />
  );
}
