import { useMemo } from 'react';
import { navigate } from 'wouter/use-browser-location';

import type { ReportedEvent } from '@/models/api';
import { getUtcDate } from '@/models/calendar';
import { includeEvent } from '@/models/eventScene';

import { type Day, useDay } from './data/useDay';
import { type EventLookupState, useEventLookup } from './data/useEventLookup';
import { buildClusterPath, buildEventPath, useHomeRoute } from './homeRoute';
import { type Replay, useReplay } from './replay/useReplay';

export interface HomeState {
  day: Day;
  /** The day's events, plus the selected event while its day is not loaded. */
  events: ReportedEvent[];
  /** Null unless the address names an event. */
  lookup: EventLookupState | null;
  /** Its id differs from the address's when an editor's record has replaced an imported one. */
  selectedEvent: ReportedEvent | null;
  /** The events under one marker, when the address names several. */
  clusterEvents: ReportedEvent[];
  replay: Replay;
  /** Opens the card of one event, or the list of several. */
  openEvents: (eventIds: string[]) => void;
}

/** Derives the day, the selection and the replay from the address. */
export function useHomeState(): HomeState {
  const { eventId, dayParam, clusterEventIds } = useHomeRoute();
  const lookup = useEventLookup(eventId);
  const selectedEvent = lookup?.status === 'found' ? lookup.event : null;
  const requestedDate = selectedEvent ? getUtcDate(selectedEvent.occurredAt) : dayParam;
  // Another day's events beside "This report was retracted" would read as that report.
  const day = useDay(requestedDate, lookup === null);
  const events = useMemo(
    () => includeEvent(day.events, selectedEvent),
    [day.events, selectedEvent],
  );
  const replay = useReplay(events, day.date, selectedEvent?.id ?? null);

  function openEvents(eventIds: string[]): void {
    const [firstId] = eventIds;
    if (day.date && eventIds.length > 1) {
      replay.pauseReplay();
      navigate(buildClusterPath(day.date, eventIds));
    } else if (firstId === selectedEvent?.id) {
      // On a narrow screen, the replay of the selected event hides its card.
      replay.stopReplay();
    } else if (firstId) {
      navigate(buildEventPath(firstId));
    }
  }

  const clusterEvents = events.filter(({ id }) => clusterEventIds.includes(id));
  return { day, events, lookup, selectedEvent, clusterEvents, replay, openEvents };
}
