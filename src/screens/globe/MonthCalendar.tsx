import { faAngleLeft } from '@fortawesome/free-solid-svg-icons/faAngleLeft';
import { faAngleRight } from '@fortawesome/free-solid-svg-icons/faAngleRight';
import { faAnglesLeft } from '@fortawesome/free-solid-svg-icons/faAnglesLeft';
import { faAnglesRight } from '@fortawesome/free-solid-svg-icons/faAnglesRight';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import {
  ARCHIVE_START_DATE,
  clampDate,
  getMonthStart,
  listMonthWeeks,
  type UtcDate,
} from '@/models/calendar';
import { formatMonthAndYear, formatWeekday } from '@/models/timeFormat';

import type { DatePickerProps } from './ArchiveRail';
import { CalendarDay } from './CalendarDay';

export function MonthCalendar({
  today,
  selectedDate,
  countsByDate,
  onSelectDate,
}: DatePickerProps): ReactNode {
  const { t } = useTranslation('globe', { keyPrefix: 'calendar' });
  const [monthStart, setMonthStart] = useState(getMonthStart(selectedDate));
  const lastMonthStart = getMonthStart(today);
  const isFirstMonth = monthStart <= ARCHIVE_START_DATE;
  const isLastMonth = monthStart >= lastMonthStart;
  const weeks = listMonthWeeks(monthStart);
  const maxCount = Math.max(1, ...weeks.flat().map((date) => countsByDate.get(date) ?? 0));

  function moveMonths(monthCount: number): void {
    setMonthStart(
      clampDate(getMonthStart(monthStart, monthCount), ARCHIVE_START_DATE, lastMonthStart),
    );
  }

  function renderCell(date: UtcDate): ReactNode {
    return (
      <View key={date} style={styles.cell}>
        {getMonthStart(date) === monthStart && (
          <CalendarDay
            date={date}
            count={countsByDate.get(date) ?? 0}
            maxCount={maxCount}
            isSelected={date === selectedDate}
            isDisabled={date > today}
            onPress={() => onSelectDate(date)}
          />
        )}
      </View>
    );
  }

  return (
    <View testID="month-calendar" style={styles.calendar}>
      <View style={styles.row}>
        <IconButton
          icon={faAnglesLeft}
          size={15}
          label={t('previousYear')}
          disabled={isFirstMonth}
          onPress={() => moveMonths(-12)}
        />
        <IconButton
          icon={faAngleLeft}
          size={15}
          label={t('previousMonth')}
          disabled={isFirstMonth}
          onPress={() => moveMonths(-1)}
        />
        <Text
          variant="row"
          role="heading"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.heading}
        >
          {formatMonthAndYear(monthStart)}
        </Text>
        <IconButton
          icon={faAngleRight}
          size={15}
          label={t('nextMonth')}
          disabled={isLastMonth}
          onPress={() => moveMonths(1)}
        />
        <IconButton
          icon={faAnglesRight}
          size={15}
          label={t('nextYear')}
          disabled={isLastMonth}
          onPress={() => moveMonths(12)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            variant="caption"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.heading}
          >
            {formatWeekday(date)}
          </Text>
        ))}
      </View>
      <View>
        {weeks.map((week) => (
          <View key={week[0]} style={styles.row}>
            {week.map(renderCell)}
          </View>
        ))}
      </View>
      <Text variant="metadata" style={styles.note}>
        {t('note')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: 6, paddingHorizontal: 6, paddingBottom: 12 },
  row: { flexDirection: 'row', alignItems: 'center' },
  heading: { flex: 1, textAlign: 'center' },
  cell: { flex: 1, height: 52 },
  note: { textAlign: 'center' },
});
