import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { colors, fontFamilies } from '@/constants/theme';
import { formatClockTime } from '@/models/timeFormat';
import {
  buildTickerContent,
  joinLabels,
  summarizeCount,
  type WidgetContext,
} from '@/widgets/widgetContent';

const lineProps = { variant: 'metadata', maxFontSizeMultiplier: COMPACT_FONT_SCALE } as const;

/** The iOS ticker below the Lock Screen's clock. */
export function LockScreenPreview({ context }: { context: WidgetContext }): ReactNode {
  const { row, notice } = buildTickerContent(context);
  const title = row?.title ?? summarizeCount(context, 0);
  return (
    <View
      accessible
      role="img"
      aria-label={joinLabels([row?.accessibilityLabel ?? title, notice])}
      style={styles.lockScreen}
    >
      <Text weight="semibold" allowFontScaling={false} style={styles.clock}>
        {formatClockTime(context.nowMs, context.timeZone)}
      </Text>
      {row && (
        <Text {...lineProps} numberOfLines={1} style={styles.detail}>
          {row.detail}
        </Text>
      )}
      <Text {...lineProps} numberOfLines={2} color={colors.text}>
        {title}
      </Text>
      {notice !== null && (
        <Text {...lineProps} variant="caption">
          {notice}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lockScreen: { width: 190, paddingBottom: 8 },
  clock: { fontSize: 60, lineHeight: 74, textAlign: 'center' },
  detail: { fontFamily: fontFamilies.bold, color: colors.text },
});
