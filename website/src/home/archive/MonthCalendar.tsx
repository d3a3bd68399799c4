import './MonthCalendar.css';

import { type KeyboardEvent, type ReactNode, useEffect, useRef, useState } from 'react';
import { flushSync } from 'react-dom';

import { getDayShadeOpacity } from '@/constants/theme';
import { getMonthStart, listMonthWeeks, type UtcDate } from '@/models/calendar';
import { formatDayOfMonth, formatWeekday } from '@/models/timeFormat';

import { getEventCount } from '../data/archive';
import { type DatePickerProps, formatDayCount, formatDayLabel, getDateForKey } from './datePicker';
import { MonthStepper } from './MonthStepper';

interface MonthCalendarProps extends DatePickerProps {
  onSelect: (date: UtcDate) => void;
}

/** A month shaded by event count. Its days are one tab stop, and the arrow keys move between them. */
export function MonthCalendar({ archive, selectedDate, onSelect }: MonthCalendarProps): ReactNode {
  const { today, months } = archive;
  const [activeDate, setActiveDate] = useState(selectedDate ?? today);
  const activeDayRef = useRef<HTMLButtonElement>(null);
  const monthStart = getMonthStart(activeDate);
  const weeks = listMonthWeeks(monthStart);
  const getCount = (date: UtcDate): number => getEventCount(archive, date) ?? 0;
  const maxCount = Math.max(1, ...weeks.flat().map(getCount));

  useEffect(() => {
    activeDayRef.current?.focus();
  }, []);

  function handleKeyDown(keyEvent: KeyboardEvent): void {
    const date = getDateForKey(keyEvent, activeDate, today);
    if (!date) return;
    keyEvent.preventDefault();
    flushSync(() => setActiveDate(date));
    activeDayRef.current?.focus();
  }

  function renderDay(date: UtcDate, weekdayIndex: number): ReactNode {
    if (getMonthStart(date) !== monthStart) return null;
    return (
      <button
        key={date}
        ref={date === activeDate ? activeDayRef : null}
        tabIndex={date === activeDate ? 0 : -1}
        aria-label={date > today ? undefined : formatDayLabel(date, archive)}
        aria-pressed={date === selectedDate}
        className="calendar__day hoverable"
        style={{ gridColumn: weekdayIndex + 1 }}
        disabled={date > today}
        onClick={() => onSelect(date)}
        onKeyDown={handleKeyDown}
      >
        <span
          className="calendar__shade"
          style={{ opacity: getDayShadeOpacity(getCount(date), maxCount) }}
        />
        {formatDayOfMonth(date)}
        <small>{date <= today && formatDayCount(date, archive)}</small>
      </button>
    );
  }

  return (
    <div className="calendar">
      <MonthStepper months={months} monthStart={monthStart} onChange={setActiveDate} />
      <div className="calendar__grid">
        {weeks[0]?.map((date) => (
          <span key={date} aria-hidden className="calendar__weekday metadata">
            {formatWeekday(date)}
          </span>
        ))}
        {weeks.flatMap((week) => week.map(renderDay))}
        <p className="calendar__note metadata">Brighter days have more reports. Days are UTC.</p>
      </div>
    </div>
  );
}
