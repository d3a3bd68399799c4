import './ReplayBar.css';

import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { type ReactNode, useEffect, useState } from 'react';

import { getPlaybackPositionMs, isPlaying } from '@/models/playback';
import { getReplayClockMs, REPLAY_SPEED } from '@/models/replayTimeline';
import { formatUtcClockTime } from '@/models/timeFormat';

import { IconButton } from '../../components/IconButton';
import { Scrubber } from './Scrubber';
import type { Replay } from './useReplay';

const MIN_UPDATE_INTERVAL_MS = 30;
const MAX_UPDATE_INTERVAL_MS = 250;
const MAX_TRACK_WIDTH_PX = 560;

/** Returns about how long the scrubber takes to move one pixel in a replay of durationMs. */
function getUpdateIntervalMs(durationMs: number): number {
  const intervalMs = durationMs / MAX_TRACK_WIDTH_PX;
  return Math.min(Math.max(intervalMs, MIN_UPDATE_INTERVAL_MS), MAX_UPDATE_INTERVAL_MS);
}

export function ReplayBar({ replay, idleLabel }: { replay: Replay; idleLabel: string }): ReactNode {
  const { playback, timeline } = replay;
  const isRunning = isPlaying(playback);
  const [nowMs, setNowMs] = useState(0);

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => setNowMs(Date.now()), getUpdateIntervalMs(timeline.durationMs));
    return () => clearInterval(timer);
  }, [isRunning, timeline.durationMs]);

  const positionMs = playback ? getPlaybackPositionMs(playback, nowMs) : 0;
  const clockMs = getReplayClockMs(timeline, positionMs);
  const clockText = clockMs === null ? 'Time not reported' : formatUtcClockTime(clockMs);

  return (
    <div className="replay-bar glass">
      <IconButton
        icon={isRunning ? faPause : faPlay}
        label={isRunning ? 'Pause' : 'Play'}
        onClick={replay.toggleReplay}
      />
      <Scrubber replay={replay} positionMs={Math.min(positionMs, timeline.durationMs)}>
        <p className="replay-bar__labels metadata">
          <strong>{playback ? clockText : idleLabel}</strong>
          {playback && clockMs !== null && <span>{REPLAY_SPEED}×</span>}
        </p>
      </Scrubber>
    </div>
  );
}

export function ReplayBarSkeleton(): ReactNode {
  return (
    <div className="replay-bar glass">
      <span className="skeleton replay-bar__button-skeleton" />
      <span className="skeleton replay-bar__track-skeleton" />
    </div>
  );
}
