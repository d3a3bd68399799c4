import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii } from '@/constants/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ValueButtonProps {
  label: string;
  value: string;
  onPress: () => void;
}

/** Shows the value of a settings row and opens its picker. */
export function ValueButton({ label, value, onPress }: ValueButtonProps): ReactNode {
  return (
    <Touchable label={`${label}, ${value}`} hitSlop={6} onPress={onPress} style={styles.button}>
      <Text weight="medium">{value}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: radii.badge,
    backgroundColor: colors.groupSeparator,
  },
});
