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
  /** The days that have events, or null until the index has loaded. */
  countsByDate: Map<UtcDate, number> | null;
}

export function buildArchive(dayIndex: DayIndexEntry[] | undefined, today: UtcDate): Archive {
  const dates = listArchiveDates(today);
  const months: ArchiveMonth[] = [];
  for (const date of dates) {
    if (date.endsWith('-01')) months.push({ startDate: date, dates: [] });
    months.at(-1)?.dates.push(date);
  }
  const countsByDate = dayIndex ? new Map(dayIndex.map(({ date, count }) => [date, count])) : null;
  return { today, dates, months, countsByDate };
}

/** Returns null until the index has loaded, so that an unknown count never reads as zero. */
export function getEventCount({ countsByDate }: Archive, date: UtcDate): number | null {
  return countsByDate && (countsByDate.get(date) ?? 0);
}

export function findPreviousDateWithEvents(archive: Archive, date: UtcDate): UtcDate | undefined {
  return archive.dates.findLast(
    (candidate) => candidate < date && getEventCount(archive, candidate),
  );
}
