import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, getTintedFill, radii } from '@/constants/theme';

import { Icon, type IconDefinition } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const variants = {
  primary: { fill: colors.action, content: colors.textOnFill },
  secondary: { fill: colors.actionFill, content: colors.action },
  destructive: { fill: getTintedFill(colors.danger), content: colors.danger },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconDefinition;
  variant?: keyof typeof variants;
}

export function Button({ label, onPress, icon, variant = 'primary' }: ButtonProps): ReactNode {
  const { fill, content } = variants[variant];
  return (
    <Touchable label={label} onPress={onPress} style={[styles.button, { backgroundColor: fill }]}>
      {icon && <Icon icon={icon} size={14} color={content} />}
      <Text variant="row" color={content} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
