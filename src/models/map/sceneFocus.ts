import type { ReportedEvent } from '../api';
import { hasCoordinates } from '../eventGeometry';
import type { EventScene } from '../eventScene';
import { isPlaying } from '../playback';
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

interface FocusInput {
  events: ReportedEvent[];
  /** The result of getOverridingEvent. */
  overridingEvent: ReportedEvent | null;
  timeline: ReplayTimeline;
  /** The current entry of timeline, or -1 without a replay. */
  entryIndex: number;
}

/** Returns the selected event, unless a replay is playing or is paused on that event alone. */
export function getOverridingEvent({
  events,
  selectedEventId,
  playback,
}: EventScene): ReportedEvent | null {
  if (isPlaying(playback) || playback?.eventId === selectedEventId) return null;
  return events.find((event) => event.id === selectedEventId && hasCoordinates(event)) ?? null;
}

export function getSceneFocus(input: FocusInput): SceneFocus {
  const { overridingEvent, timeline, entryIndex } = input;
  const replayEntry = overridingEvent ? null : (timeline.entries[entryIndex] ?? null);
  const focusedEvent = overridingEvent ?? replayEntry?.event ?? null;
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
