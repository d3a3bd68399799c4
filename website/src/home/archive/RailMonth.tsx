import './RailMonth.css';

import type { CSSProperties, ReactNode } from 'react';

import type { UtcDate } from '@/models/calendar';
import { formatDayOfMonth, formatMonthAndYear, formatWeekday } from '@/models/timeFormat';

import { type ArchiveMonth, getEventCount } from '../data/archive';
import { type DatePickerProps, formatDayCount, formatDayLabel, selectDate } from './datePicker';

interface RailMonthProps extends DatePickerProps {
  month: ArchiveMonth;
  style: CSSProperties;
}

export function getRailDayId(date: UtcDate): string {
  return `rail-day-${date}`;
}

export function RailMonth({ archive, selectedDate, month, style }: RailMonthProps): ReactNode {
  const monthName = formatMonthAndYear(month.startDate);
  return (
    <div role="group" aria-label={monthName} className="rail-month" style={style}>
      <span aria-hidden className="rail-month__name">
        {monthName}
      </span>
      <div className="rail-month__days">
        {month.dates.map((date) => (
          <div
            key={date}
            id={getRailDayId(date)}
            role="option"
            aria-label={formatDayLabel(date, archive)}
            aria-selected={date === selectedDate}
            className="rail-day hoverable"
            data-has-events={Boolean(getEventCount(archive, date))}
            onClick={() => selectDate(date)}
          >
            {formatWeekday(date)}
            <span className="rail-day__number">{formatDayOfMonth(date)}</span>
            <span className="rail-day__count">{formatDayCount(date, archive)}</span>
          </div>
        ))}
      </div>
    </div>
  );
}
