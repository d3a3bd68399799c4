import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, getTintedFill, radii } from '@/constants/theme';

import { Icon, type IconDefinition } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  color?: string;
  icon?: IconDefinition;
}

export function Chip({ label, color = colors.textSecondary, icon }: ChipProps): ReactNode {
  return (
    <View style={[styles.chip, { backgroundColor: getTintedFill(color) }]}>
      {icon && <Icon icon={icon} size={11} color={color} />}
      <Text variant="caption" weight="semibold" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.chip,
  },
  label: { flexShrink: 1 },
});
