import './EventActions.css';

import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import type { ReactNode } from 'react';

import type { ReportedEvent } from '@/models/api';
import { hasCoordinates } from '@/models/eventGeometry';
import { buildReplayLink } from '@/models/links';

import { Icon } from '../../components/Icon';

interface EventActionsProps {
  event: ReportedEvent;
  onReplay?: () => void;
}

export function EventActions({ event, onReplay }: EventActionsProps): ReactNode {
  return (
    <div className="event-actions">
      {onReplay && hasCoordinates(event) && (
        <button className="button button--primary" onClick={onReplay}>
          <Icon icon={faPlay} size={14} />
          Replay on globe
        </button>
      )}
      <a href={buildReplayLink(event.id)} className="button">
        <Icon icon={faMobileScreen} size={14} />
        Open in app
      </a>
    </div>
  );
}
