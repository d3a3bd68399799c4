import type { ReactNode } from 'react';
import { TextWidget, type TextWidgetStyle } from 'react-native-android-widget';

import { colors, fontFamilies } from '@/constants/theme';

const { medium, semibold, bold } = fontFamilies;

const variants = {
  count: { fontFamily: bold, fontSize: 30, color: colors.text },
  heading: { fontFamily: semibold, fontSize: 15, color: colors.text },
  title: { fontFamily: semibold, fontSize: 13, color: colors.text },
  caption: { fontFamily: medium, fontSize: 11, color: colors.text },
  detail: { fontFamily: medium, fontSize: 11, color: colors.textSecondary },
  notice: { fontFamily: medium, fontSize: 11, color: colors.bannerText },
} satisfies Record<string, TextWidgetStyle>;

interface WidgetTextProps {
  variant: keyof typeof variants;
  text: string;
  maxLines?: number;
  style?: TextWidgetStyle;
}

export function WidgetText({ variant, text, maxLines = 1, style }: WidgetTextProps): ReactNode {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={variant !== 'count'}
      style={{ ...variants[variant], ...style }}
    />
  );
}
