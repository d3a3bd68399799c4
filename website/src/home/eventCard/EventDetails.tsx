import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faLinkSlash } from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import { faWifi } from '@fortawesome/free-solid-svg-icons/faWifi';
import type { ReactNode } from 'react';

import { StatusMessage } from '../../components/StatusMessage';
import type { EventLookupState } from '../data/useEventLookup';
import { EventActions } from './EventActions';
import { EventCard, EventCardSkeleton } from './EventCard';

interface EventDetailsProps {
  lookup: EventLookupState;
  /** Absent when there is no globe to replay on. */
  onReplay?: () => void;
}

/** The card of the event that the address names, or why there is none. */
export function EventDetails({ lookup, onReplay }: EventDetailsProps): ReactNode {
  switch (lookup.status) {
    case 'found':
      return (
        <>
          <div key={lookup.event.id} className="panel__scroller">
            <EventCard event={lookup.event} />
          </div>
          <EventActions event={lookup.event} onReplay={onReplay} />
        </>
      );
    case 'loading':
      return <EventCardSkeleton />;
    case 'retracted':
      return (
        <StatusMessage icon={faBan} title="This report was retracted" description={lookup.note} />
      );
    case 'unknown':
      return (
        <StatusMessage
          icon={faLinkSlash}
          title="Event not found"
          description="The link may be incomplete. Try finding its day in the archive."
        />
      );
    case 'failed':
      return (
        <StatusMessage
          icon={faWifi}
          title="Couldn’t load this event"
          description="Check your connection, then try again."
          action={{ label: 'Try again', onClick: lookup.retryLookup }}
        />
      );
  }
}
