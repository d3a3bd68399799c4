import { useEffect, useMemo, useState } from 'react';

import type { ReportedEvent } from '@/models/api';
import type { UtcDate } from '@/models/calendar';
import {
  getPlaybackPositionMs,
  isPlaying,
  pausePlayback,
  type Playback,
  seekPlayback,
  startPlayback,
  togglePlayback,
} from '@/models/playback';
import { buildReplayTimeline, findEntryIndex, type ReplayTimeline } from '@/models/replayTimeline';

export interface Replay {
  playback: Playback | null;
  timeline: ReplayTimeline;
  /** The index of the timeline entry at the current position. */
  entryIndex: number;
  /** The event of that entry, or null while playback is null. */
  currentEvent: ReportedEvent | null;
  restartReplay: () => void;
  toggleReplay: () => void;
  seekReplay: (positionMs: number) => void;
  pauseReplay: () => void;
  stopReplay: () => void;
}

/**
 * Owns the replay of the event with eventId, or with null, of all events of date. A day's replay
 * keeps its position while an event of that day is open.
 */
export function useReplay(
  events: ReportedEvent[],
  date: UtcDate | null,
  eventId: string | null,
): Replay {
  const [storedPlayback, setPlayback] = useState<Playback | null>(null);
  const [entryChangedAtMs, setEntryChangedAtMs] = useState(0);
  const timeline = useMemo(() => buildReplayTimeline(events, eventId), [events, eventId]);
  const playback = storedPlayback?.eventId === eventId ? storedPlayback : null;
  const playbackOrStart = playback ?? { eventId, positionMs: 0, startedAtMs: null };
  const entryIndex = findEntryIndex(
    timeline,
    getPlaybackPositionMs(playbackOrStart, entryChangedAtMs),
  );

  useEffect(() => {
    return function stopOnDateChange() {
      setPlayback(null);
    };
  }, [date]);

  useEffect(() => {
    return function keepOnlyPausedDayReplay() {
      const nowMs = Date.now();
      setPlayback((current) => (current?.eventId === null ? pausePlayback(current, nowMs) : null));
    };
  }, [eventId]);

  useEffect(() => {
    if (!playback || !isPlaying(playback)) return undefined;
    const nextEntry = timeline.entries[entryIndex + 1];
    const boundaryMs = nextEntry?.startMs ?? timeline.durationMs;
    const timer = setTimeout(
      () => (nextEntry ? setEntryChangedAtMs(Date.now()) : setPlayback(null)),
      boundaryMs - getPlaybackPositionMs(playback, Date.now()),
    );
    const pauseReplay = (): void => setPlayback(pausePlayback(playback, Date.now()));
    document.addEventListener('visibilitychange', pauseReplay);
    return () => {
      clearTimeout(timer);
      document.removeEventListener('visibilitychange', pauseReplay);
    };
  }, [playback, timeline, entryIndex, entryChangedAtMs]);

  return {
    playback,
    timeline,
    entryIndex,
    currentEvent: (playback && timeline.entries[entryIndex]?.event) ?? null,
    restartReplay: () => setPlayback(startPlayback(eventId, Date.now())),
    toggleReplay: () => setPlayback(togglePlayback(playbackOrStart, Date.now())),
    seekReplay: (positionMs) => setPlayback(seekPlayback(playbackOrStart, positionMs)),
    pauseReplay: () => setPlayback(playback && pausePlayback(playback, Date.now())),
    stopReplay: () => setPlayback(null),
  };
}
