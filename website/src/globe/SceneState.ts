import type { ReportedEvent } from '@/models/api';
import { getOverridingEvent } from '@/models/map/sceneFocus';
import { getPlaybackPositionMs, isPlaying, type Playback } from '@/models/playback';
import { buildReplayTimeline, findEntryIndex } from '@/models/replayTimeline';

import { NO_INSETS } from './camera/viewport';
import { buildEventModel, type EventModel } from './events/eventModel';
import { type FrontSummary, summarizeFronts } from './events/fronts';

/** An event time at which every animation has ended. */
export const COMPLETED_TIME_MS = 1e6;

/** What the globe shows at one instant. */
export interface SceneFrame {
  mode: 'day' | 'selected' | 'paused' | 'playing';
  playback: Playback | null;
  /** The day's events that have coordinates, in time order. */
  models: EventModel[];
  fronts: FrontSummary[];
  /** The event that is framed, highlighted and animated. */
  focus: EventModel | null;
  /** The time since the focused event's launch: negative while the camera approaches it. */
  focusTimeMs: number;
  /** Beside the focused event, the first shownCount models are drawn. */
  shownCount: number;
}

/** The state that the host has sent. */
export class SceneState {
  selectedEventId: string | null = null;
  private events: ReportedEvent[] = [];
  private models: EventModel[] = [];
  private modelsById = new Map<string, EventModel>();
  private fronts = summarizeFronts([]);
  private playback: Playback | null = null;
  private dayTimeline = buildReplayTimeline([]);
  private timeline = this.dayTimeline;

  setEvents(events: ReportedEvent[]): void {
    this.events = events;
    this.fronts = summarizeFronts(events);
    this.dayTimeline = buildReplayTimeline(events);
    this.models = this.dayTimeline.entries.map(buildEventModel);
    this.modelsById = new Map(this.models.map((model) => [model.event.id, model]));
    this.setPlayback(this.playback);
  }

  setPlayback(playback: Playback | null): void {
    this.playback = playback;
    this.timeline = playback?.eventId
      ? buildReplayTimeline(this.events, playback.eventId)
      : this.dayTimeline;
  }

  /** nowMs is a Date.now() value, the clock that the globe shares with its host. */
  getFrame(nowMs: number): SceneFrame {
    const frame = this.getReplayFrame(nowMs) ?? this.getDayFrame();
    const { events, selectedEventId, playback } = this;
    const selectedEvent = getOverridingEvent({
      events,
      selectedEventId,
      playback,
      insets: NO_INSETS,
    });
    const selectedModel = selectedEvent && this.modelsById.get(selectedEvent.id);
    if (!selectedModel) return frame;
    return { ...frame, mode: 'selected', focus: selectedModel, focusTimeMs: COMPLETED_TIME_MS };
  }

  private getDayFrame(): SceneFrame {
    const { models, fronts, playback } = this;
    const focusTimeMs = COMPLETED_TIME_MS;
    return {
      mode: 'day',
      playback,
      models,
      fronts,
      focus: null,
      focusTimeMs,
      shownCount: models.length,
    };
  }

  private getReplayFrame(nowMs: number): SceneFrame | null {
    const { models, fronts, playback, timeline } = this;
    if (!playback) return null;
    const positionMs = Math.min(getPlaybackPositionMs(playback, nowMs), timeline.durationMs);
    const entry = timeline.entries[findEntryIndex(timeline, positionMs)];
    const focus = entry && this.modelsById.get(entry.event.id);
    if (!focus) return null;
    return {
      mode: isPlaying(playback) && positionMs < timeline.durationMs ? 'playing' : 'paused',
      playback,
      models,
      fronts,
      focus,
      focusTimeMs: positionMs - entry.stageTimesMs.launch,
      shownCount: playback.eventId === null ? focus.index : models.length,
    };
  }
}
