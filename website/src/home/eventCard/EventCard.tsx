import './EventCard.css';

import type { ReactNode } from 'react';

import { FRONT_NAMES } from '@/constants/vocabulary';
import type { ReportedEvent } from '@/models/api';
import { getUtcDate } from '@/models/calendar';
import { getCasualtiesAuthor } from '@/models/eventCredit';
import { formatDate, formatDateTime, hasReportedTime } from '@/models/timeFormat';

import { ExternalLink } from '../../components/ExternalLink';
import { KindBadge } from '../../components/KindBadge';
import { formatSeverity, SeverityBar } from '../../components/SeverityBar';
import { EventPositions } from './EventPositions';
import { SourceList } from './SourceList';

function getTimesByLabel(event: ReportedEvent): Record<string, string> {
  const timeMs = Date.parse(event.occurredAt);
  if (!hasReportedTime(event)) {
    return { Date: formatDate(getUtcDate(timeMs)), Time: 'Time not reported' };
  }
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return { UTC: formatDateTime(timeMs, 'UTC'), 'Your time': formatDateTime(timeMs, timeZone) };
}

export function EventCard({ event }: { event: ReportedEvent }): ReactNode {
  const casualtiesAuthor = getCasualtiesAuthor(event);
  return (
    <article className="event-card">
      <div className="event-card__header">
        <KindBadge event={event} />
        <h2>{event.title}</h2>
      </div>
      <p className="event-card__tags">
        <span className="tag">{FRONT_NAMES[event.theater]}</span>
        <SeverityBar severity={event.severity} />
        <span aria-hidden className="metadata">
          {formatSeverity(event.severity)}
        </span>
      </p>
      <dl className="event-card__times">
        {Object.entries(getTimesByLabel(event)).map(([label, time]) => (
          <div key={label}>
            <dt className="metadata">{label}</dt>
            <dd className="label">{time}</dd>
          </div>
        ))}
      </dl>
      {event.correctionNote && (
        <p className="event-card__correction">
          <strong>Correction</strong> {event.correctionNote}
        </p>
      )}
      <p>{event.summary}</p>
      {event.casualtiesText && (
        <figure className="event-card__casualties">
          <figcaption className="metadata">
            Casualties, as {casualtiesAuthor ? `stated by ${casualtiesAuthor}` : 'reported'}
          </figcaption>
          <blockquote>{event.casualtiesText}</blockquote>
        </figure>
      )}
      <SourceList sources={event.sources} />
      <EventPositions event={event} />
      {event.attribution && (
        <ExternalLink href={event.attribution.url} className="event-card__attribution text-link">
          Adapted from {event.attribution.name} · {event.attribution.license}
        </ExternalLink>
      )}
    </article>
  );
}

export function EventCardSkeleton(): ReactNode {
  return (
    <div role="progressbar" aria-label="Loading" className="event-card event-card--skeleton">
      <div className="event-card__header">
        <span className="skeleton kind-badge" />
        <span className="skeleton" />
      </div>
      <span className="skeleton" />
      <span className="skeleton" />
      <span className="skeleton" />
    </div>
  );
}
