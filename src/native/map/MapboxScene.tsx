import { Camera, type MapState, MapView } from '@rnmapbox/maps';
import { type ReactNode, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { SceneOverlay } from '@/components/map/overlay/SceneOverlay';
import { useSceneStep } from '@/components/map/overlay/useSceneStep';
import { useDrawnViewport } from '@/components/map/useDrawnViewport';
import type { EventSceneProps } from '@/models/eventScene';
import { CAMERA_FLIGHT_DURATION_MS } from '@/models/map/cameraFlight';
import { projectToWorld } from '@/models/map/mercator';
import { frameScene } from '@/models/map/sceneViewport';
import { MAX_MAP_ZOOM, MIN_MAP_ZOOM, type Size, type Viewport } from '@/models/map/viewport';

import { convertToPosition, MAPBOX_RENDERER } from './mapboxRenderer';

/** Mapbox's terms require its logo and attribution button to stay uncovered. */
const ORNAMENT_HEIGHT = 30;
const ORNAMENT_MARGIN = 6;

interface MapboxSceneProps {
  scene: EventSceneProps;
  size: Size;
  styleJson: string;
}

export function MapboxScene({ scene, size, styleJson }: MapboxSceneProps): ReactNode {
  const step = useSceneStep(scene);
  const insets = useMemo(
    () => ({ ...scene.insets, bottom: scene.insets.bottom + ORNAMENT_HEIGHT }),
    [scene.insets],
  );
  const framedViewport = frameScene(step.focus, size, insets);
  const { viewport, drawCamera } = useDrawnViewport(framedViewport);

  function handleMapIdle({ properties: { center, zoom } }: MapState): void {
    const [lon = 0, lat = 0] = center;
    drawCamera({ ...projectToWorld({ lat, lon }), zoom });
  }

  const isInteractive = scene.onTapEvents !== undefined;
  const ornamentBottom = scene.insets.bottom + ORNAMENT_MARGIN;
  return (
    <MapView
      style={size}
      styleJSON={styleJson}
      projection="mercator"
      // An Android SurfaceView ignores clipping and screen transitions.
      surfaceView={false}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom: ornamentBottom, left: ORNAMENT_MARGIN }}
      attributionPosition={{ bottom: ornamentBottom, right: ORNAMENT_MARGIN }}
      onMapIdle={handleMapIdle}
    >
      <FramingCamera {...framedViewport} />
      <SceneOverlay
        step={step}
        viewport={viewport}
        insets={insets}
        renderer={MAPBOX_RENDERER}
        onTapEvents={scene.onTapEvents}
      />
    </MapView>
  );
}

/** Starts at the given camera, and flies to it whenever it changes. */
function FramingCamera({ x, y, zoom }: Viewport): ReactNode {
  const isMotionReduced = useReducedMotion();
  // A new array makes Camera build a new stop, which could undo the user's pan.
  const centerCoordinate = useMemo(() => convertToPosition({ x, y }), [x, y]);
  const [defaultSettings] = useState({ centerCoordinate, zoomLevel: zoom });
  return (
    <Camera
      defaultSettings={defaultSettings}
      centerCoordinate={centerCoordinate}
      zoomLevel={zoom}
      minZoomLevel={MIN_MAP_ZOOM}
      maxZoomLevel={MAX_MAP_ZOOM}
      animationMode={isMotionReduced ? 'none' : 'flyTo'}
      animationDuration={isMotionReduced ? 0 : CAMERA_FLIGHT_DURATION_MS}
    />
  );
}
