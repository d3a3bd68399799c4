import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, fontFamilies, sizes } from '@/constants/theme';

export function TextField({
  label,
  style,
  ...props
}: TextInputProps & { label: string }): ReactNode {
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance="dark"
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.action}
      maxFontSizeMultiplier={2}
      {...props}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: fontFamilies.medium,
    fontSize: 15,
  },
});
