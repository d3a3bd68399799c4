import './Panel.css';

import { faEarthAfrica } from '@fortawesome/free-solid-svg-icons/faEarthAfrica';
import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { CopyLinkButton } from '../eventCard/CopyLinkButton';
import { EventDetails } from '../eventCard/EventDetails';
import { EventStepper } from '../eventCard/EventStepper';
import { formatEventCount } from '../formatEventCount';
import type { HomeState } from '../useHomeState';
import { DayList } from './DayList';
import { DetailsPane } from './DetailsPane';
import { EventList } from './EventList';

/** The day's list, which an event's card or the list of one marker's events covers. */
export function Panel({ state, hasGlobe }: { state: HomeState; hasGlobe: boolean }): ReactNode {
  const { day, lookup, selectedEvent, clusterEvents, replay } = state;
  const hasCluster = !lookup && clusterEvents.length > 0;
  const clusterTitle = `${formatEventCount(clusterEvents.length)} here`;
  const eventControls = selectedEvent && (
    <>
      <EventStepper events={day.events} eventId={selectedEvent.id} />
      <CopyLinkButton key={selectedEvent.id} eventId={selectedEvent.id} />
    </>
  );

  return (
    <main className="panel">
      {!hasGlobe && (
        <Banner
          icon={faEarthAfrica}
          message="The globe isn’t available"
          action={{ label: 'Retry globe', onClick: () => location.reload() }}
        />
      )}
      <div className="panel__stack">
        <DayList
          day={day}
          currentEventId={replay.currentEvent?.id}
          isCovered={lookup !== null || hasCluster}
        />
        {lookup && (
          <DetailsPane
            label="Event"
            date={selectedEvent && day.date}
            headerControls={eventControls}
          >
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
    </main>
  );
}
