/** The state of a replay. The host and the globe each derive the current position from it. */
export interface Playback {
  /** The single event being replayed, or null for the whole day. */
  eventId: string | null;
  /** The timeline position at startedAtMs, or the paused position. */
  positionMs: number;
  /** The Date.now() value at which playing began, or null while paused. */
  startedAtMs: number | null;
}

export function isPlaying(playback: Playback | null): boolean {
  return playback !== null && playback.startedAtMs !== null;
}

export function getPlaybackPositionMs(playback: Playback, nowMs: number): number {
  return playback.positionMs + Math.max(0, nowMs - (playback.startedAtMs ?? nowMs));
}

export function startPlayback(eventId: string | null, nowMs: number): Playback {
  return { eventId, positionMs: 0, startedAtMs: nowMs };
}

export function pausePlayback(playback: Playback, nowMs: number): Playback {
  return { ...playback, positionMs: getPlaybackPositionMs(playback, nowMs), startedAtMs: null };
}

/** Pauses a running replay, resumes a paused one, and starts the day when there is none. */
export function togglePlayback(playback: Playback | null, nowMs: number): Playback {
  if (!playback) return startPlayback(null, nowMs);
  return isPlaying(playback) ? pausePlayback(playback, nowMs) : { ...playback, startedAtMs: nowMs };
}

/** Returns the replay paused at positionMs. */
export function seekPlayback(playback: Playback | null, positionMs: number): Playback {
  return { eventId: playback?.eventId ?? null, positionMs, startedAtMs: null };
}
