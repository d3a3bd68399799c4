import type { ReportedEvent } from './api';
import type { ViewInsets } from './globeMessages';
import type { Playback } from './playback';

/** What the globe and both 2D maps draw. */
export interface EventScene {
  events: ReportedEvent[];
  /** The event to frame and highlight. With null, the view frames all events. */
  selectedEventId: string | null;
  playback: Playback | null;
  insets: ViewInsets;
}

export interface EventSceneProps extends EventScene {
  /** Receives the events under a tap. A map without it is a still picture that takes no gesture. */
  onTapEvents?: (eventIds: string[]) => void;
}

/** Returns events with event appended, or events itself when it already has that id. */
export function includeEvent(
  events: ReportedEvent[],
  event: ReportedEvent | null,
): ReportedEvent[] {
  return event && !events.some(({ id }) => id === event.id) ? [...events, event] : events;
}
