import './ArchiveOverview.css';

import { type MouseEvent, type ReactNode, useMemo, useState } from 'react';

import type { UtcDate } from '@/models/calendar';
import { formatShortMonth } from '@/models/timeFormat';

import { type Archive, getEventCount } from '../data/archive';
import { type DatePickerProps, formatDayLabel, selectDate } from './datePicker';

/** Returns SVG path data with one bar per day, each 1 unit wide and at most 1 unit high. */
function buildHistogramPath(archive: Archive): string {
  const counts = archive.dates.map((date) => getEventCount(archive, date) ?? 0);
  const maxCount = Math.max(1, ...counts);
  const bars = counts.map((count) => `V${1 - count / maxCount}h1`);
  return `M0 1${bars.join('')}V1z`;
}

/**
 * The event counts of the whole archive in one strip, where a click jumps to that day. It is a
 * shortcut for a mouse: the rail and the calendar reach the same days by keyboard.
 */
export function ArchiveOverview({ archive, selectedDate }: DatePickerProps): ReactNode {
  const { dates, months } = archive;
  const [hoveredDate, setHoveredDate] = useState<UtcDate>();
  const histogramPath = useMemo(() => buildHistogramPath(archive), [archive]);
  const getPercentage = (date: UtcDate): number =>
    (100 * (dates.indexOf(date) + 0.5)) / dates.length;

  function getPointedDate({ clientX, currentTarget }: MouseEvent): UtcDate | undefined {
    const { left, width } = currentTarget.getBoundingClientRect();
    return dates[Math.floor(((clientX - left) / width) * dates.length)];
  }

  return (
    <div
      aria-hidden
      className="overview"
      onMouseMove={(mouseEvent) => setHoveredDate(getPointedDate(mouseEvent))}
      onMouseLeave={() => setHoveredDate(undefined)}
      onClick={(mouseEvent) => selectDate(getPointedDate(mouseEvent) ?? archive.today)}
    >
      <svg viewBox={`0 0 ${dates.length} 1`} preserveAspectRatio="none">
        <path d={histogramPath} />
      </svg>
      <div className="overview__months">
        {months.map(({ startDate, dates: monthDates }, index) => (
          <span key={startDate} style={{ flexGrow: monthDates.length }}>
            {index % 12 === 0 && <strong>{startDate.slice(0, 4)}</strong>}
            {index % 12 !== 0 && index % 3 === 0 && formatShortMonth(startDate)}
          </span>
        ))}
      </div>
      {selectedDate && (
        <span className="overview__cursor" style={{ left: `${getPercentage(selectedDate)}%` }} />
      )}
      {hoveredDate && (
        <span className="overview__cursor" style={{ left: `${getPercentage(hoveredDate)}%` }}>
          <span className="tooltip" style={{ translate: `${-getPercentage(hoveredDate)}%` }}>
            {formatDayLabel(hoveredDate, archive)}
          </span>
        </span>
      )}
    </div>
  );
}
