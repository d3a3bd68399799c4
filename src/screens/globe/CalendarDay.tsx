import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, getDayShadeOpacity, radii } from '@/constants/theme';
import type { UtcDate } from '@/models/calendar';
import { formatDate, formatDayOfMonth } from '@/models/timeFormat';

interface CalendarDayProps {
  date: UtcDate;
  count: number;
  maxCount: number;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function CalendarDay({
  date,
  count,
  maxCount,
  isSelected,
  isDisabled,
  onPress,
}: CalendarDayProps): ReactNode {
  const { t } = useTranslation('globe');
  const textColor = isSelected ? colors.textOnFill : colors.text;
  const shade = { opacity: getDayShadeOpacity(count, maxCount) };
  return (
    <Touchable
      label={t('dayLabel', { date: formatDate(date), count })}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.day}
    >
      <View style={[styles.fill, isSelected ? styles.selectedFill : shade]} />
      <Text
        variant="label"
        weight={count > 0 ? 'bold' : 'regular'}
        color={textColor}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {formatDayOfMonth(date)}
      </Text>
      <Text
        variant="caption"
        weight="regular"
        color={textColor}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {count > 0 ? count : '–'}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  fill: {
    position: 'absolute',
    inset: 2,
    borderRadius: radii.card,
    backgroundColor: colors.accent,
  },
  selectedFill: { backgroundColor: colors.text },
});
