import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, sizes } from '@/constants/theme';

import { COMPACT_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: string;
}

export function TextButton({ label, onPress, color = colors.action }: TextButtonProps): ReactNode {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Text variant="label" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
