import './MapControls.css';

import { faEarthAfrica } from '@fortawesome/free-solid-svg-icons/faEarthAfrica';
import { faListUl } from '@fortawesome/free-solid-svg-icons/faListUl';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import type { ReactNode } from 'react';

import { hasCoordinates } from '@/models/eventGeometry';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import type { StatusMessageProps } from '../../components/StatusMessage';
import { getDayMessage } from '../dayMessage';
import { ReplayBar, ReplayBarSkeleton } from '../replay/ReplayBar';
import { ReplayCaption } from '../replay/ReplayCaption';
import type { HomeState } from '../useHomeState';

export type ViewMode = 'globe' | 'list';

interface MapControlsProps {
  state: HomeState;
  viewMode: ViewMode;
  onViewModeChange: (viewMode: ViewMode) => void;
}

export function MapControls({ state, viewMode, onViewModeChange }: MapControlsProps): ReactNode {
  const { day, replay, selectedEvent } = state;
  const dayMessage = selectedEvent ? null : getDayMessage(day);
  const isDayUnlocated = day.events.length > 0 && !day.events.some(hasCoordinates);
  const showList = (): void => onViewModeChange('list');

  return (
    <section aria-label="Replay" tabIndex={-1} className="map-controls" data-focus-fallback>
      {dayMessage && <MapNotice {...dayMessage} />}
      {isDayUnlocated && (
        <MapNotice
          icon={faLocationDot}
          title="Location not reported"
          action={{ label: 'Show list', onClick: showList }}
        />
      )}
      <ReplayCaption replay={replay} onOpenEvent={(eventId) => state.openEvents([eventId])} />
      <div className="map-controls__row">
        {day.status === 'loading' && !state.lookup && <ReplayBarSkeleton />}
        {replay.timeline.entries.length > 0 && (
          <ReplayBar
            replay={replay}
            idleLabel={selectedEvent ? 'Replay this event' : 'Replay this day'}
          />
        )}
        {!selectedEvent && (
          <div className="view-toggle glass">
            <IconButton
              icon={faEarthAfrica}
              label="Map view"
              isPressed={viewMode === 'globe'}
              onClick={() => onViewModeChange('globe')}
            />
            <IconButton
              icon={faListUl}
              label="List view"
              isPressed={viewMode === 'list'}
              onClick={showList}
            />
          </div>
        )}
      </div>
    </section>
  );
}

/** Says why the map is empty, on a screen too narrow to show the list beside it. */
function MapNotice({ icon, title, action }: StatusMessageProps): ReactNode {
  return (
    <p role="status" className="map-notice glass label">
      <Icon icon={icon} />
      <span>{title}</span>
      {action && (
        <button className="text-link" onClick={action.onClick}>
          {action.label}
        </button>
      )}
    </p>
  );
}
