import './EventList.css';

import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import type { ReactNode } from 'react';
import { Link } from 'wouter';

import { FRONT_NAMES } from '@/constants/vocabulary';
import type { ReportedEvent } from '@/models/api';
import { hasCoordinates } from '@/models/eventGeometry';
import { formatEventClockTime } from '@/models/timeFormat';

import { ExternalLink } from '../../components/ExternalLink';
import { Icon } from '../../components/Icon';
import { KindBadge } from '../../components/KindBadge';
import { SeverityBar } from '../../components/SeverityBar';
import { buildEventPath } from '../homeRoute';

const SKELETON_ROW_COUNT = 5;

interface EventListProps {
  events: ReportedEvent[];
  /** The event to highlight and keep in view. */
  currentEventId?: string;
}

export function EventList({ events, currentEventId }: EventListProps): ReactNode {
  return (
    <ol>
      {events.map((event) => (
        <EventRow key={event.id} event={event} isCurrent={event.id === currentEventId} />
      ))}
    </ol>
  );
}

function scrollToRow(row: HTMLLIElement | null): void {
  row?.scrollIntoView({ block: 'nearest' });
}

/** A link to the event's card, beside a direct link to its first source. */
function EventRow({ event, isCurrent }: { event: ReportedEvent; isCurrent: boolean }): ReactNode {
  const [source] = event.sources;
  const clockTime = formatEventClockTime(event);
  return (
    <li
      ref={isCurrent ? scrollToRow : null}
      aria-current={isCurrent}
      className="event-row hoverable"
    >
      <Link href={buildEventPath(event.id)} className="event-row__content">
        <span className="event-row__texts">
          <span className="event-row__title">{event.title}</span>
          <span className="event-row__details metadata">
            <span className="tag">{FRONT_NAMES[event.theater]}</span>
            {clockTime && <time dateTime={event.occurredAt}>{clockTime}</time>}
            <span>{source?.outlet}</span>
            {!hasCoordinates(event) && (
              <span className="event-row__note">
                <Icon icon={faLocationDot} size={12} />
                Location not reported
              </span>
            )}
          </span>
        </span>
        <span className="event-row__badge">
          <KindBadge event={event} />
          <SeverityBar severity={event.severity} />
        </span>
      </Link>
      {source && (
        <ExternalLink
          href={source.url}
          title={`Open the report from ${source.outlet}`}
          className="icon-button text-link"
        >
          <Icon icon={faArrowUpRightFromSquare} size={13} />
        </ExternalLink>
      )}
    </li>
  );
}

export function EventListSkeleton(): ReactNode {
  return (
    <div role="progressbar" aria-label="Loading">
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <div key={index} className="event-row event-row--skeleton">
          <span className="event-row__texts">
            <span className="skeleton" />
            <span className="skeleton" />
            <span className="skeleton" />
          </span>
          <span className="skeleton kind-badge" />
        </div>
      ))}
    </div>
  );
}
