import './HomePage.css';

import { type ReactNode, useEffect, useState } from 'react';

import { formatDate } from '@/models/timeFormat';

import { Footer } from '../components/Footer';
import { ArchiveOverview } from './archive/ArchiveOverview';
import { ArchiveRail } from './archive/ArchiveRail';
import { StaleBanner } from './archive/StaleBanner';
import { GlobeView } from './map/GlobeView';
import { MapControls, type ViewMode } from './map/MapControls';
import { Masthead } from './Masthead';
import { Panel } from './panel/Panel';
import { Toolbar } from './toolbar/Toolbar';
import { useFocusRecovery } from './useFocusRecovery';
import { type HomeState, useHomeState } from './useHomeState';

/** Returns what a narrow screen shows. A wide one has room for the globe and the panel together. */
function getNarrowView(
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
  const { day, selectedEvent, replay } = state;
  const selectedEventId = selectedEvent?.id ?? null;
  const view = hasGlobe ? getNarrowView(state, viewMode) : 'without-globe';
  useFocusRecovery(view);

  const subject = selectedEvent?.title ?? (day.date && formatDate(day.date));
  useEffect(() => {
    document.title = subject ? `${subject} · Groundtrack` : 'Groundtrack';
  }, [subject]);

  // On a narrow screen an event's card scrolls with the page.
  useEffect(() => {
    scrollTo({ top: 0 });
  }, [selectedEventId]);

  function changeViewMode(nextViewMode: ViewMode): void {
    replay.pauseReplay();
    setViewMode(nextViewMode);
  }

  function removeGlobe(): void {
    replay.stopReplay();
    setHasGlobe(false);
  }

  // The panel and the globe come last, so that Tab reaches the controls before their many links.
  return (
    <div className="home" data-view={view}>
      <Masthead />
      <Toolbar day={day} />
      {hasGlobe && (
        <MapControls state={state} viewMode={viewMode} onViewModeChange={changeViewMode} />
      )}
      <nav aria-label="Archive" className="archive">
        <StaleBanner date={day.date} />
        <ArchiveRail archive={day.archive} selectedDate={day.date} />
        <ArchiveOverview archive={day.archive} selectedDate={day.date} />
      </nav>
      <Panel state={state} hasGlobe={hasGlobe} />
      {hasGlobe && (
        <GlobeView
          events={state.events}
          selectedEventId={selectedEventId}
          playback={replay.playback}
          onTapEvents={state.openEvents}
          onFailure={removeGlobe}
        />
      )}
      <Footer />
    </div>
  );
}
