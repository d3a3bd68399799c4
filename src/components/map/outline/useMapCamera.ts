import { createContext, use, useCallback, useEffect } from 'react';
import {
  type DerivedValue,
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import {
  CAMERA_FLIGHT_DURATION_MS,
  planCameraFlight,
  sampleKeyframes,
} from '@/models/map/cameraFlight';
import type { MapCamera, Viewport } from '@/models/map/viewport';

import { type DrawnViewport, useDrawnViewport } from '../useDrawnViewport';

/**
 * Drawing SVG takes too long for every frame. The map is drawn for `viewport`, and the UI thread
 * moves and scales that drawing to follow `liveViewport`.
 */
interface MapViewports {
  viewport: Viewport;
  liveViewport: DerivedValue<Viewport>;
}

export interface CameraController extends MapViewports, DrawnViewport {
  /** A worklet. Unlike liveViewport, it includes a jump made earlier in the same frame. */
  getLiveViewport: () => Viewport;
  /** A worklet that stops any animation and moves liveViewport without drawing. */
  jumpToCamera: (camera: MapCamera) => void;
  /** Draws the map for camera and animates to it. With reduced motion, withTiming cuts to it. */
  animateToCamera: (camera: MapCamera, transition: CameraTransition) => void;
}

export const INERTIA_DURATION_MS = 600;

const TRANSITION_TIMINGS = {
  flight: { duration: CAMERA_FLIGHT_DURATION_MS, easing: Easing.inOut(Easing.quad) },
  inertia: { duration: INERTIA_DURATION_MS, easing: Easing.out(Easing.cubic) },
  zoom: { duration: 300, easing: Easing.out(Easing.quad) },
};

type CameraTransition = keyof typeof TRANSITION_TIMINGS;

export const MapViewportsContext = createContext<MapViewports | null>(null);

export function useMapViewports(): MapViewports {
  const viewports = use(MapViewportsContext);
  if (!viewports) throw new Error('useMapViewports requires a MapViewportsContext provider');
  return viewports;
}

/** Starts at framedViewport and flies to it whenever its camera changes. Its size must be fixed. */
export function useMapCamera(framedViewport: Viewport): CameraController {
  const { x, y, zoom, width, height } = framedViewport;
  const { viewport, previousViewport, drawCamera } = useDrawnViewport(framedViewport);
  const keyframes = useSharedValue<MapCamera[]>([framedViewport, framedViewport]);
  const progress = useSharedValue(1);
  const getLiveViewport = useCallback((): Viewport => {
    'worklet';
    return { ...sampleKeyframes(keyframes.get(), progress.get()), width, height };
  }, [keyframes, progress, width, height]);
  const liveViewport = useDerivedValue(getLiveViewport);

  const startFlight = useCallback(
    (camera: MapCamera, transition: CameraTransition) => {
      const flightKeyframes = planCameraFlight(getLiveViewport(), camera, width);
      scheduleOnUI(() => {
        keyframes.set(flightKeyframes);
        progress.set(0);
        progress.set(withTiming(1, TRANSITION_TIMINGS[transition]));
      });
    },
    [keyframes, getLiveViewport, progress, width],
  );
  useEffect(() => startFlight({ x, y, zoom }, 'flight'), [startFlight, x, y, zoom]);

  function animateToCamera(camera: MapCamera, transition: CameraTransition): void {
    startFlight(camera, transition);
    drawCamera(camera);
  }

  function jumpToCamera(camera: MapCamera): void {
    'worklet';
    keyframes.set([camera, camera]);
    progress.set(1);
  }

  return {
    viewport,
    previousViewport,
    liveViewport,
    getLiveViewport,
    drawCamera,
    jumpToCamera,
    animateToCamera,
  };
}
