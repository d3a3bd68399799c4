import { type ReactNode, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';

import type { EventSceneProps } from '@/models/eventScene';
import { frameScene } from '@/models/map/sceneViewport';
import type { Viewport } from '@/models/map/viewport';

import { MapFrame } from './MapFrame';
import { Basemap } from './outline/Basemap';
import { MovableBasemap } from './outline/MovableBasemap';
import { OutlineAnchor } from './outline/OutlineAnchor';
import { OutlineArcLayer } from './outline/OutlineArcLayer';
import { MapViewportsContext, useMapCamera } from './outline/useMapCamera';
import { useMapGestures } from './outline/useMapGestures';
import { SceneOverlay } from './overlay/SceneOverlay';
import { useSceneStep } from './overlay/useSceneStep';
import { useMeasuredSize } from './useMeasuredSize';

const OUTLINE_RENDERER = { Anchor: OutlineAnchor, ArcLayer: OutlineArcLayer };

/** The 2D map that needs no connection, drawn in SVG from the tiles that ship inside the app. */
export function OutlineMap(scene: EventSceneProps): ReactNode {
  const { insets, onTapEvents } = scene;
  const step = useSceneStep(scene);
  const windowSize = useWindowDimensions();
  const [measuredSize, handleLayout] = useMeasuredSize();
  const size = measuredSize ?? windowSize;
  const framedViewport = useMemo(
    () => frameScene(step.focus, size, insets),
    [step.focus, size, insets],
  );

  const MapContent = onTapEvents ? InteractiveMap : StillMap;
  return (
    <MapFrame testID="outline-map" scene={scene} onLayout={handleLayout}>
      <MapContent
        key={`${size.width}x${size.height}`}
        framedViewport={framedViewport}
        isMeasured={measuredSize !== null}
        renderOverlay={(viewport) => (
          <SceneOverlay
            step={step}
            viewport={viewport}
            insets={insets}
            renderer={OUTLINE_RENDERER}
            onTapEvents={onTapEvents}
          />
        )}
      />
    </MapFrame>
  );
}

interface MapContentProps {
  framedViewport: Viewport;
  /** The basemap is the costly part, so it waits for the real size. */
  isMeasured: boolean;
  renderOverlay: (viewport: Viewport) => ReactNode;
}

function StillMap({
  framedViewport: viewport,
  isMeasured,
  renderOverlay,
}: MapContentProps): ReactNode {
  const liveViewport = useDerivedValue(() => viewport);
  return (
    <MapViewportsContext value={{ viewport, liveViewport }}>
      {isMeasured && <Basemap {...viewport} />}
      {renderOverlay(viewport)}
    </MapViewportsContext>
  );
}

function InteractiveMap({ framedViewport, isMeasured, renderOverlay }: MapContentProps): ReactNode {
  const controller = useMapCamera(framedViewport);
  const gesture = useMapGestures(controller);
  const { viewport, previousViewport } = controller;
  return (
    <MapViewportsContext value={controller}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {isMeasured && <MovableBasemap viewport={viewport} previousViewport={previousViewport} />}
          {renderOverlay(viewport)}
        </View>
      </GestureDetector>
    </MapViewportsContext>
  );
}
