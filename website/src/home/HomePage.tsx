import './HomePage.css';

import { type ReactNode, useEffect, useState } from 'react';

import { formatDate } from '@/models/timeFormat';

import { ArchiveOverview } from './archive/ArchiveOverview';
import { ArchiveRail } from './archive/ArchiveRail';
import { GlobeView } from './GlobeView';
import { MapControls, type ViewMode } from './MapControls';
import { Panel } from './panel/Panel';
import { TopBar } from './TopBar';
import { type HomeState, useHomeState } from './useHomeState';

/** Returns what a narrow screen shows. A wide one has room for the globe and the panel together. */
function getPhoneView(
  { lookup, clusterEvents, replay }: HomeState,
  viewMode: ViewMode,
): ViewMode | 'details' {
  if (lookup) return replay.playback ? 'globe' : 'details';
  return clusterEvents.length > 0 ? 'details' : viewMode;
}

export function HomePage(): ReactNode {
  const state = useHomeState();
  const [viewMode, setViewMode] = useState<ViewMode>('globe');
  const [hasGlobe, setHasGlobe] = useState(true);
  const { day, selectedEvent } = state;

  const subject = selectedEvent?.title ?? (day.date && formatDate(day.date));
  useEffect(() => {
    document.title = subject ? `${subject} · Groundtrack` : 'Groundtrack';
  }, [subject]);

  return (
    <div className="home" data-view={hasGlobe ? getPhoneView(state, viewMode) : 'without-globe'}>
      <TopBar day={day} />
      <Panel state={state} hasGlobe={hasGlobe} />
      {hasGlobe && (
        <>
          <GlobeView
            events={state.events}
            selectedEventId={selectedEvent?.id ?? null}
            playback={state.replay.playback}
            onTapEvents={state.openEvents}
            onFailure={() => setHasGlobe(false)}
          />
          <MapControls state={state} viewMode={viewMode} onViewModeChange={setViewMode} />
        </>
      )}
      <nav aria-label="Archive" className="archive">
        <ArchiveRail archive={day.archive} selectedDate={day.date} />
        <ArchiveOverview archive={day.archive} selectedDate={day.date} />
      </nav>
    </div>
  );
}
