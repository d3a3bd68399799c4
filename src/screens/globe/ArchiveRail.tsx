import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, getTintedFill, radii } from '@/constants/theme';
import { listArchiveDates, type UtcDate } from '@/models/calendar';
import { formatDate, formatDayOfMonth, formatShortMonth, formatWeekday } from '@/models/timeFormat';

const DAY_WIDTH = 54;

export interface DatePickerProps {
  today: UtcDate;
  selectedDate: UtcDate;
  countsByDate: Map<UtcDate, number>;
  onSelectDate: (date: UtcDate) => void;
}

export function ArchiveRail({
  today,
  selectedDate,
  countsByDate,
  onSelectDate,
}: DatePickerProps): ReactNode {
  const { width } = useWindowDimensions();
  const listRef = useRef<FlatList<UtcDate>>(null);
  const dates = useMemo(() => listArchiveDates(today), [today]);
  const selectedIndex = Math.max(0, dates.indexOf(selectedDate));
  const visibleCount = Math.ceil(width / DAY_WIDTH);
  const previousIndexRef = useRef(selectedIndex);
  const centeredOffset = Math.max(0, (selectedIndex + 0.5) * DAY_WIDTH - width / 2);

  useEffect(() => {
    const isNearby = Math.abs(selectedIndex - previousIndexRef.current) <= visibleCount;
    previousIndexRef.current = selectedIndex;
    listRef.current?.scrollToOffset({ offset: centeredOffset, animated: isNearby });
  }, [selectedIndex, centeredOffset, visibleCount]);

  return (
    <FlatList
      ref={listRef}
      testID="archive-rail"
      horizontal
      showsHorizontalScrollIndicator={false}
      data={dates}
      keyExtractor={(date) => date}
      getItemLayout={(_, index) => ({ index, length: DAY_WIDTH, offset: index * DAY_WIDTH })}
      initialScrollIndex={Math.max(0, selectedIndex - visibleCount)}
      initialNumToRender={visibleCount * 2}
      windowSize={5}
      contentContainerStyle={styles.days}
      onContentSizeChange={() =>
        listRef.current?.scrollToOffset({ offset: centeredOffset, animated: false })
      }
      renderItem={({ item: date }) => (
        <RailDay
          date={date}
          count={countsByDate.get(date) ?? 0}
          isSelected={date === selectedDate}
          onPress={() => onSelectDate(date)}
        />
      )}
    />
  );
}

interface RailDayProps {
  date: UtcDate;
  count: number;
  isSelected: boolean;
  onPress: () => void;
}

function RailDay({ date, count, isSelected, onPress }: RailDayProps): ReactNode {
  const { t } = useTranslation('globe');
  const startsMonth = date.endsWith('-01');
  const hasEvents = count > 0;
  const countColor = isSelected ? colors.textOnFill : colors.accent;
  return (
    <Touchable
      testID="rail-day"
      label={t('dayLabel', { date: formatDate(date), count })}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      {startsMonth && !isSelected && <View style={styles.monthDivider} />}
      <Text
        variant="caption"
        weight={startsMonth ? 'bold' : 'medium'}
        color={startsMonth ? colors.action : colors.textSecondary}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {startsMonth ? formatShortMonth(date) : formatWeekday(date)}
      </Text>
      <Text
        variant="row"
        weight={hasEvents ? 'bold' : 'regular'}
        color={hasEvents ? colors.text : colors.iconInactive}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {formatDayOfMonth(date)}
      </Text>
      <View
        style={[styles.count, hasEvents && (isSelected ? styles.solidCount : styles.tintedCount)]}
      >
        <Text
          variant="caption"
          weight="bold"
          color={hasEvents ? countColor : colors.iconInactive}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {hasEvents ? count : '–'}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  days: { paddingRight: 12 },
  day: {
    width: DAY_WIDTH,
    alignItems: 'center',
    gap: 1,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.card,
  },
  selectedDay: { borderColor: colors.glassOutline, backgroundColor: colors.control },
  monthDivider: {
    position: 'absolute',
    left: -1,
    top: 8,
    bottom: 8,
    width: 1,
    backgroundColor: colors.track,
  },
  count: {
    minWidth: 28,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.badge,
  },
  tintedCount: { backgroundColor: getTintedFill(colors.accent) },
  solidCount: { backgroundColor: colors.accent },
});
