import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, fontFamilies } from '@/constants/theme';

/** The largest text scale inside controls of fixed size, such as the rail and the tab bar. */
export const COMPACT_FONT_SCALE = 1.25;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  weight?: keyof typeof fontFamilies;
  color?: string;
}

export function Text({ variant = 'body', weight, color, style, ...props }: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        variants[variant],
        weight && { fontFamily: fontFamilies[weight] },
        color !== undefined && { color },
        style,
      ]}
    />
  );
}

const { regular, medium, semibold, bold } = fontFamilies;

const variants = StyleSheet.create({
  title: { fontFamily: bold, fontSize: 20, lineHeight: 26, color: colors.text },
  section: { fontFamily: semibold, fontSize: 18, lineHeight: 24, color: colors.text },
  row: { fontFamily: bold, fontSize: 16, lineHeight: 21, color: colors.text },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22, color: colors.text },
  label: { fontFamily: semibold, fontSize: 14, lineHeight: 18, color: colors.text },
  metadata: { fontFamily: regular, fontSize: 13, lineHeight: 18, color: colors.textSecondary },
  caption: { fontFamily: medium, fontSize: 12, lineHeight: 16, color: colors.textSecondary },
});
