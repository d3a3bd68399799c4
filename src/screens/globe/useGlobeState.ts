import { useMemo, useState } from 'react';

import type { MissingEvent } from '@/components/eventCard/MissingEventMessage';
import { type DayState, useDay, useDayIndex } from '@/hooks/useArchive';
import { useNowMs } from '@/hooks/useNowMs';
import { useServices } from '@/hooks/useServices';
import type { ReportedEvent } from '@/models/api';
import { getDefaultDate, getUtcDate, type UtcDate } from '@/models/calendar';
import { includeEvent } from '@/models/eventScene';

import type { DatePickerProps } from './ArchiveRail';
import { type PlaybackController, usePlayback } from './usePlayback';
import type { ViewMode } from './ViewToggle';

export type GlobeSheetContent =
  | { type: 'calendar' | 'legend' }
  | { type: 'event'; event: ReportedEvent }
  | { type: 'cluster'; events: ReportedEvent[] }
  | { type: 'missingEvent'; reason: MissingEvent; onRetry: () => void };

export interface GlobeState {
  datePicker: DatePickerProps;
  day: DayState;
  /** The day's events, plus the replayed event while its day is not loaded. */
  events: ReportedEvent[];
  selectedEvent: ReportedEvent | null;
  replay: PlaybackController;
  viewMode: ViewMode;
  sheet: GlobeSheetContent | null;
  changeViewMode: (viewMode: ViewMode) => void;
  openSheet: (content: GlobeSheetContent) => void;
  closeSheet: () => void;
  openEvent: (event: ReportedEvent) => void;
  openEvents: (eventIds: string[]) => void;
  /** Moves to the day of event and keeps event selected. */
  focusEvent: (event: ReportedEvent) => void;
  replayEvent: (event: ReportedEvent) => void;
  showWholeDay: () => void;
}

/** The Globe tab's day, selection, replay and sheet, which the 3D globe and the 2D map share. */
export function useGlobeState(): GlobeState {
  const { playHaptic } = useServices();
  const today = getUtcDate(useNowMs());
  const dayIndex = useDayIndex();
  const [pickedDate, setPickedDate] = useState<UtcDate | null>(null);
  const [focusedEvent, setFocusedEvent] = useState<ReportedEvent | null>(null);
  const [viewMode, setViewMode] = useState<ViewMode>('globe');
  const [sheet, setSheet] = useState<GlobeSheetContent | null>(null);

  const selectedDate = pickedDate ?? getDefaultDate(dayIndex, today);
  const day = useDay(selectedDate);
  const countsByDate = useMemo(
    () => new Map(dayIndex.map(({ date, count }) => [date, count])),
    [dayIndex],
  );
  const events = useMemo(() => includeEvent(day.events, focusedEvent), [day.events, focusedEvent]);
  const replay = usePlayback(events);

  function showWholeDay(): void {
    replay.stopReplay();
    setFocusedEvent(null);
  }

  function selectDate(date: UtcDate): void {
    playHaptic();
    showWholeDay();
    setPickedDate(date);
    setSheet(null);
  }

  function openSheet(content: GlobeSheetContent): void {
    replay.pauseReplay();
    setSheet(content);
  }

  function focusEvent(event: ReportedEvent): void {
    replay.stopReplay();
    setPickedDate(getUtcDate(event.occurredAt));
    setFocusedEvent(event);
    setViewMode('globe');
  }

  return {
    datePicker: { today, selectedDate, countsByDate, onSelectDate: selectDate },
    day,
    events,
    selectedEvent: sheet?.type === 'event' ? sheet.event : focusedEvent,
    replay,
    viewMode,
    sheet,
    openSheet,
    focusEvent,
    showWholeDay,
    closeSheet: () => setSheet(null),
    openEvent: (event) => openSheet({ type: 'event', event }),
    openEvents(eventIds) {
      const [event, ...otherEvents] = events.filter(({ id }) => eventIds.includes(id));
      if (!event) return;
      if (otherEvents.length === 0) openSheet({ type: 'event', event });
      else openSheet({ type: 'cluster', events: [event, ...otherEvents] });
    },
    changeViewMode(nextViewMode) {
      replay.pauseReplay();
      setViewMode(nextViewMode);
    },
    replayEvent(event) {
      focusEvent(event);
      setSheet(null);
      replay.startEventReplay(event.id);
    },
  };
}
