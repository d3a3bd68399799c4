import { navigate } from 'wouter/use-browser-location';

import type { UtcDate } from '@/models/calendar';
import { formatDate } from '@/models/timeFormat';

import type { Archive } from '../data/archive';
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

/** "1 event", "3 events" */
export function formatEventCount(count: number): string {
  return count === 1 ? '1 event' : `${count.toLocaleString('en')} events`;
}

/** "15 Jan 2024, 3 events" */
export function formatDayLabel(date: UtcDate, { countsByDate, hasCounts }: Archive): string {
  if (!hasCounts) return formatDate(date);
  const count = countsByDate.get(date);
  return `${formatDate(date)}, ${count ? formatEventCount(count) : 'no events'}`;
}
