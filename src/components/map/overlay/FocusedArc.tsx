import { type ComponentType, type ReactNode, useEffect, useState } from 'react';

import { type FlightArc, getFlownPoints } from '@/models/map/flightArc';
import { getPlaybackPositionMs, isPlaying } from '@/models/playback';

import type { ArcLayerProps } from './mapRenderer';
import type { SceneStep } from './useSceneStep';

interface FocusedArcProps {
  arc: FlightArc;
  step: SceneStep;
  ArcLayer: ComponentType<ArcLayerProps>;
}

/** The flight of the focused event. This is the only component that renders on every frame. */
export function FocusedArc({ arc, step, ArcLayer }: FocusedArcProps): ReactNode {
  const { playback, positionMs } = step;
  const { replayEntry } = step.focus;
  const hasLaunched = replayEntry === null || positionMs >= replayEntry.stageTimesMs.launch;
  const hasArrived = replayEntry === null || positionMs >= replayEntry.stageTimesMs.impact;
  const nowMs = useFrameTimeMs(isPlaying(playback) && hasLaunched && !hasArrived);

  if (!hasLaunched) return null;
  const flownPoints =
    playback && !hasArrived
      ? getFlownPoints(
          arc,
          replayEntry,
          Math.max(positionMs, getPlaybackPositionMs(playback, nowMs)),
        )
      : undefined;
  return <ArcLayer id="focused-arc" arcs={[arc]} opacity={1} flownPoints={flownPoints} />;
}

/** Returns the Date.now() value of the last animation frame during which isRunning was true. */
function useFrameTimeMs(isRunning: boolean): number {
  const [nowMs, setNowMs] = useState(0);
  useEffect(() => {
    if (!isRunning) return undefined;
    let frameId = requestAnimationFrame(function updateTime() {
      setNowMs(Date.now());
      frameId = requestAnimationFrame(updateTime);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isRunning]);
  return nowMs;
}
