import { type ReactNode, useMemo } from 'react';

import { DIMMED_OPACITY } from '@/constants/basemapStyle';
import type { EventSceneProps } from '@/models/eventScene';
import { layOutScene, type SceneMarker } from '@/models/map/sceneLayout';
import type { Viewport } from '@/models/map/viewport';

import { EventMarker } from './EventMarker';
import { FocusedArc } from './FocusedArc';
import { MapLabel } from './MapLabel';
import type { MapRenderer } from './mapRenderer';
import { StagePulse } from './StagePulse';
import type { SceneStep } from './useSceneStep';

interface SceneOverlayProps extends Pick<EventSceneProps, 'insets' | 'onTapEvents'> {
  step: SceneStep;
  viewport: Viewport;
  renderer: MapRenderer;
}

/** The flights, labels and markers that every 2D map draws over its basemap. */
export function SceneOverlay({
  step,
  viewport,
  insets,
  renderer: { Anchor, ArcLayer },
  onTapEvents,
}: SceneOverlayProps): ReactNode {
  const { focus, positionMs } = step;
  const layout = useMemo(() => layOutScene(focus, viewport, insets), [focus, viewport, insets]);

  /** Returns when the replay reveals marker, or undefined when it is not a replayed stage. */
  function getRevealTimeMs(marker: SceneMarker): number | undefined {
    if (marker.type !== 'stage' || marker.event !== focus.focusedEvent) return undefined;
    return focus.replayEntry?.stageTimesMs[marker.stage.type];
  }

  const markers = layout.markers.filter((marker) => positionMs >= (getRevealTimeMs(marker) ?? 0));
  const replayedMarkers = markers.filter((marker) => getRevealTimeMs(marker) !== undefined);
  const labels = [...layout.labels, ...markers.flatMap((marker) => marker.caption ?? [])];

  return (
    <>
      <ArcLayer
        id="other-arcs"
        arcs={layout.otherArcs}
        opacity={focus.focusedEvent ? DIMMED_OPACITY : 1}
      />
      {layout.focusedArc && <FocusedArc arc={layout.focusedArc} step={step} ArcLayer={ArcLayer} />}
      {labels.map((label) => (
        <MapLabel
          key={[label.text, label.worldPoint.x, label.worldPoint.y].join()}
          label={label}
          Anchor={Anchor}
        />
      ))}
      {replayedMarkers.map((marker) => (
        <StagePulse key={marker.key} marker={marker} Anchor={Anchor} />
      ))}
      {[...markers].reverse().map((marker) => (
        <EventMarker key={marker.key} marker={marker} Anchor={Anchor} onTapEvents={onTapEvents} />
      ))}
    </>
  );
}
