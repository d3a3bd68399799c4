import type { ReportedEvent } from './api';
import { countDaysBetween, DAY_MS, getUtcDate, HOUR_MS, MINUTE_MS, type UtcDate } from './calendar';

type EventTime = Pick<ReportedEvent, 'occurredAt' | 'timePrecision'>;

// Intl's English abbreviations differ between engines ("Sep", "Sept"), so the names are listed.
const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

function getMonthName(date: UtcDate): string {
  return MONTH_NAMES[new Date(date).getUTCMonth()] ?? '';
}

/** "Mon" */
export function formatWeekday(date: UtcDate): string {
  return WEEKDAY_NAMES[new Date(date).getUTCDay()] ?? '';
}

/** "Jan" */
export function formatShortMonth(date: UtcDate): string {
  return getMonthName(date).slice(0, 3);
}

/** "January 2024" */
export function formatMonthAndYear(date: UtcDate): string {
  return `${getMonthName(date)} ${date.slice(0, 4)}`;
}

/** "15" */
export function formatDayOfMonth(date: UtcDate): string {
  return String(new Date(date).getUTCDate());
}

/** "15 Jan 2024" */
export function formatDate(date: UtcDate): string {
  return `${formatDayOfMonth(date)} ${formatShortMonth(date)} ${date.slice(0, 4)}`;
}

function getZonedParts(timeMs: number, timeZone: string): { date: string; clockTime: string } {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  });
  const parts = Object.fromEntries(
    formatter.formatToParts(timeMs).map((part) => [part.type, part.value]),
  );
  return {
    date: `${parts.year}-${parts.month}-${parts.day}`,
    clockTime: `${parts.hour}:${parts.minute}`,
  };
}

/** "13:05" */
export function formatClockTime(timeMs: number, timeZone: string): string {
  return getZonedParts(timeMs, timeZone).clockTime;
}

/** "13:05 UTC" */
export function formatUtcClockTime(timeMs: number): string {
  return `${new Date(timeMs).toISOString().slice(11, 16)} UTC`;
}

/** "15 Jan 2024, 13:05" */
export function formatDateTime(timeMs: number, timeZone: string): string {
  const { date, clockTime } = getZonedParts(timeMs, timeZone);
  return `${formatDate(date)}, ${clockTime}`;
}

/** "09:12" when timeMs is on the same local day as nowMs, otherwise "14 Jan 2024, 09:12". */
export function formatRecentTime(timeMs: number, nowMs: number, timeZone: string): string {
  const isSameDay = getZonedParts(timeMs, timeZone).date === getZonedParts(nowMs, timeZone).date;
  return isSameDay ? formatClockTime(timeMs, timeZone) : formatDateTime(timeMs, timeZone);
}

export function hasReportedTime(event: EventTime): boolean {
  return event.timePrecision !== 'day';
}

/** "13:05 UTC", or undefined for an event without a reported time. */
export function formatEventClockTime(event: EventTime): string | undefined {
  return hasReportedTime(event) ? formatUtcClockTime(Date.parse(event.occurredAt)) : undefined;
}

/** "14 min", "3 h" or "2 d". An event without a reported time is counted in UTC dates. */
export function formatEventAge(event: EventTime, nowMs: number): string {
  if (!hasReportedTime(event)) {
    const dayCount = countDaysBetween(getUtcDate(event.occurredAt), getUtcDate(nowMs));
    if (dayCount <= 0) return 'Today';
    return dayCount === 1 ? 'Yesterday' : `${dayCount} d`;
  }
  const ageMs = nowMs - Date.parse(event.occurredAt);
  if (ageMs < MINUTE_MS) return '<1 min';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min`;
  if (ageMs < 48 * HOUR_MS) return `${Math.floor(ageMs / HOUR_MS)} h`;
  return `${Math.floor(ageMs / DAY_MS)} d`;
}
