import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/hooks/useServices';
import type { ReportedEvent } from '@/models/api';
import {
  getPlaybackPositionMs,
  isPlaying,
  pausePlayback,
  type Playback,
  seekPlayback,
  startPlayback,
  togglePlayback,
} from '@/models/playback';
import { buildReplayTimeline, type ReplayTimeline } from '@/models/replayTimeline';

const POSITION_UPDATE_INTERVAL_MS = 250;

export interface PlaybackController {
  playback: Playback | null;
  timeline: ReplayTimeline;
  toggleReplay: () => void;
  seekReplay: (positionMs: number) => void;
  startEventReplay: (eventId: string) => void;
  pauseReplay: () => void;
  stopReplay: () => void;
}

/** Owns the replay of events. It pauses when the screen or the app leaves the foreground. */
export function usePlayback(events: ReportedEvent[]): PlaybackController {
  const { playHaptic } = useServices();
  const [playback, setPlayback] = useState<Playback | null>(null);
  const eventId = playback?.eventId ?? null;
  const timeline = useMemo(() => buildReplayTimeline(events, eventId), [events, eventId]);

  const pauseReplay = useCallback(() => {
    const nowMs = Date.now();
    setPlayback((current) => current && pausePlayback(current, nowMs));
  }, []);
  useFocusEffect(useCallback(() => pauseReplay, [pauseReplay]));
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') pauseReplay();
    });
    return () => subscription.remove();
  }, [pauseReplay]);

  useEffect(() => {
    if (!playback || !isPlaying(playback)) return undefined;
    const remainingMs = timeline.durationMs - getPlaybackPositionMs(playback, Date.now());
    const timer = setTimeout(() => setPlayback(null), remainingMs);
    return () => clearTimeout(timer);
  }, [playback, timeline]);

  return {
    playback,
    timeline,
    pauseReplay,
    stopReplay: () => setPlayback(null),
    seekReplay: (positionMs) => setPlayback(seekPlayback(playback, positionMs)),
    toggleReplay() {
      playHaptic();
      setPlayback(togglePlayback(playback, Date.now()));
    },
    startEventReplay(replayedEventId) {
      playHaptic();
      setPlayback(startPlayback(replayedEventId, Date.now()));
    },
  };
}

/** Returns the timeline position, updated four times a second while playing. */
export function usePlaybackPositionMs(playback: Playback | null): number {
  const [nowMs, setNowMs] = useState(0);
  useEffect(() => {
    if (!isPlaying(playback)) return undefined;
    const timer = setInterval(() => setNowMs(Date.now()), POSITION_UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [playback]);
  return playback ? getPlaybackPositionMs(playback, nowMs) : 0;
}
