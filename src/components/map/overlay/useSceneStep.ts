import { useEffect, useMemo, useState } from 'react';

import type { EventScene } from '@/models/eventScene';
import {
  findNextStepMs,
  getOverridingEvent,
  getSceneFocus,
  type SceneFocus,
} from '@/models/map/sceneFocus';
import { getPlaybackPositionMs, type Playback } from '@/models/playback';
import { buildReplayTimeline, findEntryIndex } from '@/models/replayTimeline';

export interface SceneStep {
  focus: SceneFocus;
  playback: Playback | null;
  /** The timeline position. While playing, it advances only when an entry or a stage starts. */
  positionMs: number;
}

/** Follows the selection and the replay of scene. `focus` keeps its identity within one entry. */
export function useSceneStep(scene: EventScene): SceneStep {
  const { events, playback } = scene;
  const replayedEventId = playback?.eventId;
  const timeline = useMemo(
    () => buildReplayTimeline(replayedEventId === undefined ? [] : events, replayedEventId),
    [events, replayedEventId],
  );

  const [nowMs, setNowMs] = useState(Date.now);
  const positionMs = playback ? getPlaybackPositionMs(playback, nowMs) : 0;
  useEffect(() => {
    const nextStepMs = findNextStepMs(timeline, positionMs);
    if (!playback || playback.startedAtMs === null || nextStepMs === undefined) return undefined;
    const dueMs = playback.startedAtMs + Math.ceil(nextStepMs - playback.positionMs);
    // A timer can fire early, and nowMs must reach dueMs for the next timer to be scheduled.
    const timer = setTimeout(() => setNowMs(Math.max(dueMs, Date.now())), dueMs - Date.now());
    return () => clearTimeout(timer);
  }, [playback, timeline, positionMs]);

  const entryIndex = findEntryIndex(timeline, positionMs);
  const overridingEvent = getOverridingEvent(scene);
  const focus = useMemo(
    () => getSceneFocus({ events, overridingEvent, timeline, entryIndex }),
    [events, overridingEvent, timeline, entryIndex],
  );
  return { focus, playback, positionMs };
}
