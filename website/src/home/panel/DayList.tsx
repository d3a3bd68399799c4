import './DayList.css';

import type { ReactNode } from 'react';

import { formatDate, formatWeekday } from '@/models/timeFormat';

import { StatusMessage } from '../../components/StatusMessage';
import type { Day } from '../data/useDay';
import { getDayMessage } from '../dayMessage';
import { formatEventCount } from '../formatEventCount';
import { EventList, EventListSkeleton } from './EventList';

interface DayListProps {
  day: Day;
  /** The event being replayed. */
  currentEventId?: string;
  isCovered: boolean;
}

export function DayList({ day, currentEventId, isCovered }: DayListProps): ReactNode {
  const { date, events } = day;
  const message = getDayMessage(day);
  return (
    <section aria-label="Events of the day" className="day-list" inert={isCovered}>
      <div aria-live="polite" className="day-list__header">
        <h2 className="section-title">
          {date ? `${formatWeekday(date)} ${formatDate(date)}` : 'Reported events'}
        </h2>
        {events.length > 0 && <p className="tag">{formatEventCount(events.length)}</p>}
      </div>
      <div key={date} className="panel__scroller">
        {day.status === 'loading' && <EventListSkeleton />}
        {message && <StatusMessage {...message} />}
        {events.length > 0 && <EventList events={events} currentEventId={currentEventId} />}
      </div>
    </section>
  );
}
