import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '@/constants/theme';

import { Icon, type IconDefinition } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconDefinition;
  label: string;
  onPress: () => void;
  color?: string;
  size?: number;
  disabled?: boolean;
}

export function IconButton({ icon, color, size = 18, ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable {...props} style={styles.button}>
      <Icon icon={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
