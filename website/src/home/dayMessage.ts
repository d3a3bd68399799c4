import { faCalendarXmark } from '@fortawesome/free-solid-svg-icons/faCalendarXmark';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import { navigate } from 'wouter/use-browser-location';

import { ARCHIVE_START_DATE } from '@/models/calendar';
import { formatDate } from '@/models/timeFormat';

import type { StatusMessageProps } from '../components/StatusMessage';
import { selectDate } from './archive/datePicker';
import { findPreviousDateWithEvents } from './data/archive';
import type { Day } from './data/useDay';

function getPreviousDayAction({ archive, date }: Day): StatusMessageProps['action'] {
  const previousDate = date && findPreviousDateWithEvents(archive, date);
  if (!previousDate) return undefined;
  return { label: `See ${formatDate(previousDate)}`, onClick: () => selectDate(previousDate) };
}

/** Returns why day has nothing to show, or null while it loads or has events. */
export function getDayMessage(day: Day): StatusMessageProps | null {
  if (day.status === 'loading' || day.events.length > 0) return null;
  switch (day.status) {
    case 'loaded':
      return {
        icon: faCalendarXmark,
        title: 'No reported events this day',
        description: 'Not every strike is reported.',
        action: getPreviousDayAction(day),
      };
    case 'notInArchive':
      return {
        icon: faCalendarXmark,
        title: 'That day isn’t in the archive',
        description: `The archive runs from ${formatDate(ARCHIVE_START_DATE)} to today.`,
        action: { label: 'Latest day', onClick: () => navigate('/') },
      };
    case 'failed':
      return {
        icon: faWifi,
        title: 'Couldn’t load the reports',
        description: 'Check your connection, then try again.',
        action: { label: 'Try again', onClick: day.retryLoad },
      };
  }
}
