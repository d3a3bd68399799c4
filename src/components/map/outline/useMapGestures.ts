import {
  type ComposedGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { OVERSCAN } from '@/models/map/basemapCells';
import { panCamera, zoomCamera } from '@/models/map/cameraGestures';

import { type CameraController, INERTIA_DURATION_MS } from './useMapCamera';

/** A cubic ease-out starts at the release velocity when it covers this many seconds of travel. */
const INERTIA_SECONDS = INERTIA_DURATION_MS / 3000;
const DOUBLE_TAP_SCALE = 2;

/** Returns the pan, pinch and double-tap gestures, which move the camera on the UI thread. */
export function useMapGestures(controller: CameraController): ComposedGesture {
  const { getLiveViewport, drawCamera, jumpToCamera, animateToCamera } = controller;
  const isPinching = useSharedValue(false);
  const undrawnDistance = useSharedValue(0);

  const pan = usePanGesture({
    testID: 'map-pan',
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const camera = panCamera(getLiveViewport(), { x: changeX, y: changeY });
      jumpToCamera(camera);
      undrawnDistance.set(undrawnDistance.get() + Math.hypot(changeX, changeY));
      if (isPinching.get() || undrawnDistance.get() < OVERSCAN) return;
      undrawnDistance.set(0);
      scheduleOnRN(drawCamera, camera);
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      'worklet';
      const travel = { x: velocityX * INERTIA_SECONDS, y: velocityY * INERTIA_SECONDS };
      scheduleOnRN(animateToCamera, panCamera(getLiveViewport(), travel), 'inertia');
    },
  });

  const pinch = usePinchGesture({
    testID: 'map-pinch',
    onUpdate: ({ focalX, focalY, scaleChange }) => {
      'worklet';
      isPinching.set(true);
      jumpToCamera(zoomCamera(getLiveViewport(), { x: focalX, y: focalY }, scaleChange));
    },
    onDeactivate: () => {
      'worklet';
      isPinching.set(false);
      // This also stops the inertia of a pan that ended at the same time.
      scheduleOnRN(animateToCamera, getLiveViewport(), 'zoom');
    },
  });

  const doubleTap = useTapGesture({
    testID: 'map-double-tap',
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: ({ x, y }) => {
      'worklet';
      const camera = zoomCamera(getLiveViewport(), { x, y }, DOUBLE_TAP_SCALE);
      scheduleOnRN(animateToCamera, camera, 'zoom');
    },
  });

  return useSimultaneousGestures(pan, pinch, doubleTap);
}
