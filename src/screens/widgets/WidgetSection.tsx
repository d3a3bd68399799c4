import { type ReactNode, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/theme';

/** Each section shows one part of a wallpaper that runs down the page. */
const WALLPAPER_COLORS = {
  map: ['#33506A', '#2A3F55'],
  feed: ['#2A3F55', '#30364F'],
  ticker: ['#30364F', '#3B3049'],
} as const;

interface WidgetSectionProps {
  kind: keyof typeof WALLPAPER_COLORS;
  preview: ReactNode;
  /** Controls below the preview. */
  children?: ReactNode;
}

export function WidgetSection({ kind, preview, children }: WidgetSectionProps): ReactNode {
  const { t } = useTranslation('widgets', { keyPrefix: 'gallery' });
  const gradientId = useId();
  const [topColor, bottomColor] = WALLPAPER_COLORS[kind];
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text variant="section" role="heading">
          {t(`${kind}.name`)}
        </Text>
        <Text variant="metadata">{t(`${kind}.description`)}</Text>
      </View>
      <View style={styles.wallpaper}>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0.3" y2="1">
              <Stop offset="0" stopColor={topColor} />
              <Stop offset="1" stopColor={bottomColor} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
        <View style={styles.previews}>{preview}</View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  heading: { gap: 2, paddingHorizontal: 2 },
  wallpaper: { overflow: 'hidden', borderRadius: radii.card },
  previews: { alignItems: 'center', paddingVertical: 14 },
});
