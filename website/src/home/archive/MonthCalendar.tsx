import './MonthCalendar.css';

import { faAngleLeft } from '@fortawesome/free-solid-svg-icons/faAngleLeft';
import { faAngleRight } from '@fortawesome/free-solid-svg-icons/faAngleRight';
import { faCaretDown } from '@fortawesome/free-solid-svg-icons/faCaretDown';
import { type ReactNode, useState } from 'react';

import { ARCHIVE_START_DATE, getMonthStart, listMonthWeeks, type UtcDate } from '@/models/calendar';
import { formatDayOfMonth, formatMonthAndYear, formatWeekday } from '@/models/timeFormat';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { type DatePickerProps, formatDayLabel, selectDate } from './datePicker';

/** Above this opacity the day's text would fall below a contrast of 4.5:1. */
const MAX_SHADE_OPACITY = 0.5;

interface MonthCalendarProps extends DatePickerProps {
  onSelect: () => void;
}

export function MonthCalendar({ archive, selectedDate, onSelect }: MonthCalendarProps): ReactNode {
  const { today, months, countsByDate } = archive;
  const [monthStart, setMonthStart] = useState(getMonthStart(selectedDate ?? today));
  const weeks = listMonthWeeks(monthStart);
  const maxCount = Math.max(1, ...weeks.flat().map((date) => countsByDate.get(date) ?? 0));

  function renderDay(date: UtcDate): ReactNode {
    if (getMonthStart(date) !== monthStart) return <span key={date} />;
    const count = countsByDate.get(date) ?? 0;
    return (
      <button
        key={date}
        aria-label={formatDayLabel(date, archive)}
        aria-pressed={date === selectedDate}
        className="calendar__day hoverable"
        disabled={date > today}
        onClick={() => {
          selectDate(date);
          onSelect();
        }}
      >
        <span
          className="calendar__shade"
          style={{ opacity: (MAX_SHADE_OPACITY * count) / maxCount }}
        />
        {formatDayOfMonth(date)}
        <small>{count || '–'}</small>
      </button>
    );
  }

  return (
    <div className="calendar">
      <div className="calendar__header">
        <IconButton
          icon={faAngleLeft}
          label="Previous month"
          disabled={monthStart <= ARCHIVE_START_DATE}
          onClick={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <div className="calendar__month">
          <select
            aria-label="Month"
            className="button"
            value={monthStart}
            onChange={({ target }) => setMonthStart(target.value)}
          >
            {months.map(({ startDate }) => (
              <option key={startDate} value={startDate}>
                {formatMonthAndYear(startDate)}
              </option>
            ))}
          </select>
          <Icon icon={faCaretDown} size={14} />
        </div>
        <IconButton
          icon={faAngleRight}
          label="Next month"
          disabled={monthStart >= getMonthStart(today)}
          onClick={() => setMonthStart(getMonthStart(monthStart, 1))}
        />
      </div>
      <div className="calendar__grid">
        {weeks[0]?.map((date) => (
          <span key={date} aria-hidden className="metadata">
            {formatWeekday(date)}
          </span>
        ))}
        {weeks.flat().map(renderDay)}
      </div>
      <p className="metadata">Brighter days have more reports. Days are UTC.</p>
    </div>
  );
}
