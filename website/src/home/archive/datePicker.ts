import type { KeyboardEvent } from 'react';
import { navigate } from 'wouter/use-browser-location';

import {
  addDays,
  ARCHIVE_START_DATE,
  clampDate,
  getMonthStart,
  type UtcDate,
} from '@/models/calendar';
import { formatDate } from '@/models/timeFormat';

import { type Archive, getEventCount } from '../data/archive';
import { formatEventCount } from '../formatEventCount';
import { buildDayPath } from '../homeRoute';

/** The props of every control that picks a day. */
export interface DatePickerProps {
  archive: Archive;
  selectedDate: UtcDate | null;
}

/** Opens date. Picking the day that is already open adds no history entry. */
export function selectDate(date: UtcDate): void {
  const path = buildDayPath(date);
  navigate(path, { replace: path === location.pathname + location.search });
}

/** Returns the archive day that a key moves to from date, or null for any other key. */
export function getDateForKey(
  { key, altKey, ctrlKey, metaKey }: KeyboardEvent,
  date: UtcDate,
  today: UtcDate,
): UtcDate | null {
  const datesByKey: Record<string, UtcDate> = {
    ArrowLeft: addDays(date, -1),
    ArrowRight: addDays(date, 1),
    ArrowUp: addDays(date, -7),
    ArrowDown: addDays(date, 7),
    PageUp: getMonthStart(addDays(date, -1)),
    PageDown: getMonthStart(date, 1),
    Home: ARCHIVE_START_DATE,
    End: today,
  };
  const targetDate = datesByKey[key];
  if (!targetDate || altKey || ctrlKey || metaKey) return null;
  return clampDate(targetDate, ARCHIVE_START_DATE, today);
}

/** "3", "–" for a day without events, or "" while the count is unknown. */
export function formatDayCount(date: UtcDate, archive: Archive): string {
  const count = getEventCount(archive, date);
  return count === null ? '' : String(count || '–');
}

/** "15 Jan 2024, 3 events" */
export function formatDayLabel(date: UtcDate, archive: Archive): string {
  const count = getEventCount(archive, date);
  if (count === null) return formatDate(date);
  return `${formatDate(date)}, ${count > 0 ? formatEventCount(count) : 'no events'}`;
}
