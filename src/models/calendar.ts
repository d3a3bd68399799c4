import type { DayIndexEntry } from './api';

/** A UTC calendar day, as YYYY-MM-DD. */
export type UtcDate = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const ARCHIVE_START_DATE: UtcDate = '2024-01-01';

export function getUtcDate(time: string | number): UtcDate {
  return new Date(time).toISOString().slice(0, 10);
}

export function addDays(date: UtcDate, dayCount: number): UtcDate {
  return getUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

export function countDaysBetween(start: UtcDate, end: UtcDate): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS;
}

/** Returns every day from the start of the archive to today, inclusive. */
export function listArchiveDates(today: UtcDate): UtcDate[] {
  const dayCount = countDaysBetween(ARCHIVE_START_DATE, today) + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(ARCHIVE_START_DATE, index));
}

/** Returns today, or the newest day with events while today has none. dayIndex is oldest first. */
export function getDefaultDate(dayIndex: DayIndexEntry[], today: UtcDate): UtcDate {
  return dayIndex.findLast((entry) => entry.date <= today)?.date ?? today;
}

/** Returns the first day of the month that lies monthCount months after the month of date. */
export function getMonthStart(date: UtcDate, monthCount = 0): UtcDate {
  const parsed = new Date(date);
  return getUtcDate(Date.UTC(parsed.getUTCFullYear(), parsed.getUTCMonth() + monthCount, 1));
}

/** Returns six weeks, Monday first, that cover the month beginning at monthStart. */
export function listMonthWeeks(monthStart: UtcDate): UtcDate[][] {
  const daysSinceMonday = (new Date(monthStart).getUTCDay() + 6) % 7;
  return Array.from({ length: 6 }, (_week, weekIndex) =>
    Array.from({ length: 7 }, (_day, dayIndex) =>
      addDays(monthStart, weekIndex * 7 + dayIndex - daysSinceMonday),
    ),
  );
}

export function listArchiveYears(nowMs: number): number[] {
  const firstYear = new Date(ARCHIVE_START_DATE).getUTCFullYear();
  const yearCount = new Date(nowMs).getUTCFullYear() - firstYear + 1;
  return Array.from({ length: yearCount }, (_, index) => firstYear + index);
}

export function clampDate(date: UtcDate, min: UtcDate, max: UtcDate): UtcDate {
  if (date < min) return min;
  return date > max ? max : date;
}
