import { formatClockTime } from '@/models/timeFormat';

/** The picker edits a Date. A fixed day in UTC keeps zones and clock changes out of the value. */
export const PICKER_TIME_ZONE = 'UTC';

export function parsePickerTime(clockTime: string): Date {
  return new Date(`2000-01-01T${clockTime}:00Z`);
}

export function formatPickerTime(date: Date): string {
  return formatClockTime(date.getTime(), PICKER_TIME_ZONE);
}
