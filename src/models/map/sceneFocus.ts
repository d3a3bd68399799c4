import type { ReportedEvent } from '../api';
import { hasCoordinates } from '../eventGeometry';
import type { EventScene } from '../eventScene';
import type { ReplayEntry, ReplayTimeline } from '../replayTimeline';

/** What a 2D map shows between two steps of a replay. */
export interface SceneFocus {
  /** Every event that is drawn, including focusedEvent. */
  events: ReportedEvent[];
  /** The event that is framed and highlighted. */
  focusedEvent: ReportedEvent | null;
  /** The schedule of focusedEvent while it is replayed. With null, all its stages are drawn. */
  replayEntry: ReplayEntry | null;
}

interface FocusInput extends Pick<EventScene, 'events' | 'selectedEventId'> {
  timeline: ReplayTimeline;
  /** The current entry of timeline, or -1 without a replay. */
  entryIndex: number;
  isReplayPlaying: boolean;
}

/** A playing replay takes precedence over the selection, and the selection over a paused replay. */
export function getSceneFocus(input: FocusInput): SceneFocus {
  const { timeline, entryIndex } = input;
  const entry = timeline.entries[entryIndex];
  const selectedEvent = input.events.find(({ id }) => id === input.selectedEventId);
  const isSelectionShown =
    selectedEvent && hasCoordinates(selectedEvent) && !(entry && input.isReplayPlaying);
  const replayEntry = isSelectionShown ? null : (entry ?? null);
  const focusedEvent = isSelectionShown ? selectedEvent : (entry?.event ?? null);
  const pendingEvents = new Set(timeline.entries.slice(entryIndex + 1).map(({ event }) => event));
  const events = input.events.filter(
    (event) => event === focusedEvent || !pendingEvents.has(event),
  );
  return { events, focusedEvent, replayEntry };
}

/** Returns the first position after positionMs at which an entry starts or a stage appears. */
export function findNextStepMs(timeline: ReplayTimeline, positionMs: number): number | undefined {
  return timeline.entries
    .flatMap(({ startMs, stageTimesMs }) => [startMs, ...Object.values(stageTimesMs)])
    .find((stepMs) => stepMs > positionMs);
}
