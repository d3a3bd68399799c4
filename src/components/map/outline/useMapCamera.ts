import { createContext, use, useCallback, useEffect, useState } from 'react';
import {
  type DerivedValue,
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type WithTimingConfig,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import {
  CAMERA_FLIGHT_DURATION_MS,
  planCameraFlight,
  sampleKeyframes,
} from '@/models/map/cameraFlight';
import { getViewportKey, type MapCamera, type Viewport } from '@/models/map/viewport';

/**
 * Drawing SVG takes too long for every frame. The map is drawn for `viewport`, and the UI thread
 * moves and scales that drawing to follow `liveViewport`.
 */
export interface MapViewports {
  viewport: Viewport;
  liveViewport: DerivedValue<Viewport>;
}

export interface CameraController extends MapViewports {
  /** The viewport that was drawn before this one, which stays visible while the camera moves. */
  previousViewport: Viewport;
  /** Draws the map for camera. */
  drawCamera: (camera: MapCamera) => void;
  /** A worklet that stops any animation and moves liveViewport without drawing. */
  jumpToCamera: (camera: MapCamera) => void;
  /** Draws the map for camera and animates to it. With reduced motion, withTiming cuts to it. */
  animateToCamera: (camera: MapCamera, timing: WithTimingConfig) => void;
}

const FLIGHT_TIMING = { duration: CAMERA_FLIGHT_DURATION_MS, easing: Easing.inOut(Easing.quad) };

export const MapViewportsContext = createContext<MapViewports | null>(null);

export function useMapViewports(): MapViewports {
  const viewports = use(MapViewportsContext);
  if (!viewports) throw new Error('useMapViewports requires a MapViewportsContext provider');
  return viewports;
}

/** Starts at framedViewport and flies to it whenever its camera changes. Its size must be fixed. */
export function useMapCamera(framedViewport: Viewport): CameraController {
  const { x, y, zoom, width, height } = framedViewport;
  const [[viewport, previousViewport], setViewports] = useState<[Viewport, Viewport]>([
    framedViewport,
    framedViewport,
  ]);
  const keyframes = useSharedValue<MapCamera[]>([framedViewport, framedViewport]);
  const progress = useSharedValue(1);
  const liveViewport = useDerivedValue(() => ({
    ...sampleKeyframes(keyframes.get(), progress.get()),
    width,
    height,
  }));

  const drawCamera = useCallback(
    (camera: MapCamera) => {
      const nextViewport = { ...camera, width, height };
      setViewports((viewports) =>
        getViewportKey(viewports[0]) === getViewportKey(nextViewport)
          ? viewports
          : [nextViewport, viewports[0]],
      );
    },
    [width, height],
  );

  const animateToCamera = useCallback(
    (camera: MapCamera, timing: WithTimingConfig) => {
      drawCamera(camera);
      const flight = planCameraFlight(liveViewport.get(), camera, width);
      scheduleOnUI(() => {
        keyframes.set(flight);
        progress.set(0);
        progress.set(withTiming(1, timing));
      });
    },
    [drawCamera, keyframes, liveViewport, progress, width],
  );

  useEffect(() => animateToCamera({ x, y, zoom }, FLIGHT_TIMING), [animateToCamera, x, y, zoom]);

  function jumpToCamera(camera: MapCamera): void {
    'worklet';
    keyframes.set([camera, camera]);
    progress.set(1);
  }

  return { viewport, previousViewport, liveViewport, drawCamera, jumpToCamera, animateToCamera };
}
