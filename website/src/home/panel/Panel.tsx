import './Panel.css';

import { faEarthAfrica } from '@fortawesome/free-solid-svg-icons/faEarthAfrica';
import type { ReactNode } from 'react';

import { Footer } from '../../components/Footer';
import { Icon } from '../../components/Icon';
import { formatEventCount } from '../archive/datePicker';
import { EventDetails } from '../eventCard/EventDetails';
import type { HomeState } from '../useHomeState';
import { DayList } from './DayList';
import { DetailsPane } from './DetailsPane';
import { EventList } from './EventList';

/** The day's list, which an event's card or the list of one marker's events covers. */
export function Panel({ state, hasGlobe }: { state: HomeState; hasGlobe: boolean }): ReactNode {
  const { day, lookup, selectedEvent, clusterEvents, replay } = state;
  const hasCluster = !lookup && clusterEvents.length > 0;
  const clusterTitle = `${formatEventCount(clusterEvents.length)} here`;
  return (
    <main className="panel">
      {!hasGlobe && (
        <p role="status" className="panel__banner label">
          <Icon icon={faEarthAfrica} />
          <span>The globe couldn’t start. Showing the list.</span>
          <button className="text-link" onClick={() => location.reload()}>
            Retry globe
          </button>
        </p>
      )}
      <div className="panel__stack">
        <DayList
          day={day}
          currentEventId={replay.currentEvent?.id}
          isCovered={lookup !== null || hasCluster}
        />
        {lookup && (
          <DetailsPane key={selectedEvent?.id} label="Event" date={day.date}>
            <EventDetails lookup={lookup} onReplay={hasGlobe ? replay.restartReplay : undefined} />
          </DetailsPane>
        )}
        {hasCluster && (
          <DetailsPane label={clusterTitle} date={day.date}>
            <div className="panel__scroller">
              <h2 className="panel__heading section-title">{clusterTitle}</h2>
              <EventList events={clusterEvents} />
            </div>
          </DetailsPane>
        )}
      </div>
      <Footer />
    </main>
  );
}
