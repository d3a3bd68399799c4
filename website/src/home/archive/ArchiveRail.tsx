import './ArchiveRail.css';

import { useVirtualizer } from '@tanstack/react-virtual';
import { type KeyboardEvent, type ReactNode, useEffect, useRef, type WheelEvent } from 'react';
import { navigate } from 'wouter/use-browser-location';

import { ARCHIVE_START_DATE, countDaysBetween } from '@/models/calendar';

import { buildDayPath } from '../homeRoute';
import { useReducedMotion } from '../useReducedMotion';
import { type DatePickerProps, getDateForKey } from './datePicker';
import { getRailDayId, RailMonth } from './RailMonth';

const DAY_WIDTH_PX = 3.375 * parseFloat(getComputedStyle(document.documentElement).fontSize);

/** Lets a mouse wheel, which has no horizontal axis, scroll the rail. */
function scrollByWheel({ currentTarget, deltaX, deltaY, ctrlKey }: WheelEvent): void {
  if (deltaX === 0 && !ctrlKey) currentTarget.scrollBy({ left: deltaY });
}

/** Every day of the archive in one scrolling row. Only the months near the view are rendered. */
export function ArchiveRail({ archive, selectedDate }: DatePickerProps): ReactNode {
  const { today, months } = archive;
  const railRef = useRef<HTMLDivElement>(null);
  const isMotionReduced = useReducedMotion();
  const activeDate = selectedDate ?? today;
  const activeCenterPx = (countDaysBetween(ARCHIVE_START_DATE, activeDate) + 0.5) * DAY_WIDTH_PX;
  // eslint-disable-next-line react-hooks/incompatible-library -- The website does not use React Compiler.
  const virtualizer = useVirtualizer({
    horizontal: true,
    count: months.length,
    getScrollElement: () => railRef.current,
    getItemKey: (index) => months[index]?.dates.at(-1) ?? index,
    estimateSize: (index) => (months[index]?.dates.length ?? 0) * DAY_WIDTH_PX,
    initialOffset: activeCenterPx - innerWidth / 2,
  });

  useEffect(() => {
    const rail = railRef.current;
    if (!rail) return undefined;
    // An observer reports at once, and again when a hidden rail is shown or the window is resized.
    const observer = new ResizeObserver(function centerActiveDay() {
      const left = activeCenterPx - rail.clientWidth / 2;
      const isNearby = Math.abs(left - rail.scrollLeft) < rail.clientWidth;
      rail.scrollTo({ left, behavior: isNearby && !isMotionReduced ? 'smooth' : 'instant' });
    });
    observer.observe(rail);
    return () => observer.disconnect();
  }, [activeCenterPx, isMotionReduced]);

  function handleKeyDown(keyEvent: KeyboardEvent): void {
    const date = getDateForKey(keyEvent, activeDate, today);
    if (!date) return;
    keyEvent.preventDefault();
    // A held key would otherwise fill the history with one entry per day.
    navigate(buildDayPath(date), { replace: true });
  }

  return (
    <div
      ref={railRef}
      role="listbox"
      aria-label="Days"
      aria-orientation="horizontal"
      aria-activedescendant={getRailDayId(activeDate)}
      tabIndex={0}
      className="rail"
      onKeyDown={handleKeyDown}
      onWheel={scrollByWheel}
    >
      <div className="rail__months" style={{ width: virtualizer.getTotalSize() }}>
        {virtualizer.getVirtualItems().map(({ key, index, start, size }) => {
          const month = months[index];
          return (
            month && (
              <RailMonth
                key={key}
                archive={archive}
                selectedDate={selectedDate}
                month={month}
                style={{ left: start, width: size }}
              />
            )
          );
        })}
      </div>
    </div>
  );
}
