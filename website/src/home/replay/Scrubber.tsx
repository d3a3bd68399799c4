import './Scrubber.css';

import type { KeyboardEvent, ReactNode } from 'react';

import type { Replay } from './useReplay';

const ENTRY_STEPS_BY_KEY: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
};

interface ScrubberProps {
  replay: Replay;
  positionMs: number;
  /** Shown above the track, inside the pointer target. */
  children: ReactNode;
}

/** A track with a tick per event, under a transparent range input. Arrow keys step by event. */
export function Scrubber({ replay, positionMs, children }: ScrubberProps): ReactNode {
  const { entryIndex, seekReplay } = replay;
  const { entries, durationMs } = replay.timeline;
  const formatPercentage = (timeMs: number): string => `${(timeMs / durationMs) * 100}%`;

  function handleKeyDown(keyEvent: KeyboardEvent): void {
    const step = ENTRY_STEPS_BY_KEY[keyEvent.key];
    if (!step || keyEvent.altKey || keyEvent.metaKey) return;
    keyEvent.preventDefault();
    const entry = entries[replay.playback ? entryIndex + step : 0];
    if (entry) seekReplay((entry.stageTimesMs.impact + entry.endMs) / 2);
  }

  return (
    <div className="scrubber">
      {children}
      <div className="scrubber__track">
        <span className="scrubber__fill" style={{ width: formatPercentage(positionMs) }} />
        {entries.map(({ event, stageTimesMs }) => (
          <span
            key={event.id}
            className="scrubber__tick"
            style={{ left: formatPercentage(stageTimesMs.impact) }}
          />
        ))}
        {replay.playback && (
          <span className="scrubber__thumb" style={{ left: formatPercentage(positionMs) }} />
        )}
      </div>
      <input
        type="range"
        aria-label="Replay position"
        aria-valuetext={entries[entryIndex]?.event.title}
        className="overlay-range"
        max={durationMs}
        step="any"
        value={positionMs}
        onChange={({ target }) => seekReplay(target.valueAsNumber)}
        onKeyDown={handleKeyDown}
      />
    </div>
  );
}
