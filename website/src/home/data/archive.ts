import type { DayIndexEntry } from '@/models/api';
import { listArchiveDates, type UtcDate } from '@/models/calendar';

export interface ArchiveMonth {
  startDate: UtcDate;
  dates: UtcDate[];
}

export interface Archive {
  today: UtcDate;
  /** Every day from the start of the archive to today. */
  dates: UtcDate[];
  months: ArchiveMonth[];
  countsByDate: Map<UtcDate, number>;
  /** False until the index has loaded. Until then, a day without a count may have events. */
  hasCounts: boolean;
}

export function buildArchive(dayIndex: DayIndexEntry[] | undefined, today: UtcDate): Archive {
  const dates = listArchiveDates(today);
  const months: ArchiveMonth[] = [];
  for (const date of dates) {
    if (date.endsWith('-01')) months.push({ startDate: date, dates: [] });
    months.at(-1)?.dates.push(date);
  }
  const countsByDate = new Map(dayIndex?.map(({ date, count }) => [date, count]));
  return { today, dates, months, countsByDate, hasCounts: dayIndex !== undefined };
}
