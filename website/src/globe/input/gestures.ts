import {
  createGesture,
  dragAction,
  type FullGestureState,
  pinchAction,
  wheelAction,
} from '@use-gesture/vanilla';

import type { Point } from '@/models/map/mercator';

import type { CameraDirector } from '../camera/CameraDirector';
import { panPose, rotatePose, zoomPose } from '../camera/poseChanges';
import { wrapDegrees } from '../camera/sphere';

const DRAG_THRESHOLD_PX = 6;
const DEGREES_PER_PIXEL = 0.3;
/** Two fingers tilt once they have moved this far up or down without spreading as far. */
const PINCH_INTENT_THRESHOLD_PX = 12;
/** A pinch rotates only after this much twist, so that zooming does not turn the map. */
const TWIST_THRESHOLD_DEGREES = 14;
const WHEEL_PIXELS_PER_DOUBLING = 300;
/** A trackpad reports a pinch as small wheel steps with the Control key. */
const TRACKPAD_PIXELS_PER_DOUBLING = 70;

interface PinchMemo {
  intent: 'unknown' | 'tilt' | 'zoom' | 'zoomAndRotate';
  origin: Point;
  distance: number;
  angle: number;
}

const Gesture = createGesture([dragAction, pinchAction, wheelAction]);

export function getLocalPoint(element: HTMLElement, clientX: number, clientY: number): Point {
  const { left, top } = element.getBoundingClientRect();
  return { x: clientX - left, y: clientY - top };
}

/** Moves the camera on drag, pinch and wheel, and keeps the end of a drag from counting as a click. */
export function attachGestures(
  element: HTMLElement,
  director: CameraDirector,
  signal: AbortSignal,
): void {
  let hasDragged = false;
  let hasPinched = false;

  function handleDrag(state: FullGestureState<'drag'>): void {
    const { delta, velocity, direction, buttons, shiftKey, last, pinching } = state;
    hasDragged = true;
    if (pinching) return;
    const camera = director.takeCamera();
    const [x, y] = delta;
    const isSecondaryButton = buttons === 2 || (state.event as PointerEvent).button === 2;
    if (shiftKey || isSecondaryButton) {
      if (!last)
        camera.setPose(rotatePose(camera.view, x * DEGREES_PER_PIXEL, -y * DEGREES_PER_PIXEL));
    } else if (!last) {
      camera.setPose(panPose(camera.view, { x, y }));
    } else if (!hasPinched) {
      camera.startInertia({ x: velocity[0] * direction[0], y: velocity[1] * direction[1] });
    }
  }

  function handlePinch(state: FullGestureState<'pinch'>): PinchMemo {
    hasPinched = true;
    const [distance, angle] = state.da;
    const origin = getLocalPoint(element, ...state.origin);
    // Safari's trackpad pinch has no touches, and reports a scale in place of a distance.
    const initialIntent = state.touches < 2 ? 'zoom' : 'unknown';
    const previous: PinchMemo = state.memo ?? { intent: initialIntent, origin, distance, angle };
    const offset = { x: origin.x - previous.origin.x, y: origin.y - previous.origin.y };
    const intent = getPinchIntent(previous, offset, distance, state.movement[1]);
    if (intent === 'unknown') return previous;

    const camera = director.takeCamera();
    if (intent === 'tilt') {
      camera.setPose(rotatePose(camera.view, 0, -offset.y * DEGREES_PER_PIXEL));
    } else {
      camera.setPose(panPose(camera.view, offset));
      camera.setPose(zoomPose(camera.view, distance / previous.distance, origin));
    }
    if (intent === 'zoomAndRotate') {
      camera.setPose(rotatePose(camera.view, wrapDegrees(previous.angle - angle), 0));
    }
    return { intent, origin, distance, angle };
  }

  function handleWheel({ event, delta, ctrlKey, last }: FullGestureState<'wheel'>): void {
    if (last) return;
    event.preventDefault();
    const camera = director.takeCamera();
    const pixelsPerDoubling = ctrlKey ? TRACKPAD_PIXELS_PER_DOUBLING : WHEEL_PIXELS_PER_DOUBLING;
    const origin = getLocalPoint(element, event.clientX, event.clientY);
    camera.setPose(zoomPose(camera.view, 2 ** (-delta[1] / pixelsPerDoubling), origin));
  }

  function handlePointerDown({ isPrimary }: PointerEvent): void {
    if (!isPrimary) return;
    hasDragged = false;
    hasPinched = false;
    director.stopInertia();
  }

  function handleClick(event: MouseEvent): void {
    if (hasDragged && event.detail > 0) event.stopImmediatePropagation();
    hasDragged = false;
  }

  const gesture = Gesture(
    element,
    { onDrag: handleDrag, onPinch: handlePinch, onWheel: handleWheel },
    {
      eventOptions: { passive: false },
      drag: {
        threshold: DRAG_THRESHOLD_PX,
        pointer: { buttons: [1, 2], keys: false, capture: false },
      },
      pinch: { pinchOnWheel: false, pointer: { touch: true } },
    },
  );
  element.addEventListener('pointerdown', handlePointerDown, { signal });
  element.addEventListener('click', handleClick, { signal, capture: true });
  element.addEventListener('contextmenu', (event) => event.preventDefault(), { signal });
  signal.addEventListener('abort', () => gesture.destroy());
}

function getPinchIntent(
  { intent, distance: previousDistance }: PinchMemo,
  offset: Point,
  distance: number,
  twistDegrees: number,
): PinchMemo['intent'] {
  if (intent === 'tilt') return intent;
  if (Math.abs(twistDegrees) > TWIST_THRESHOLD_DEGREES) return 'zoomAndRotate';
  if (intent !== 'unknown') return intent;
  const otherMovementPx = Math.max(Math.abs(distance - previousDistance), Math.abs(offset.x));
  if (Math.max(otherMovementPx, Math.abs(offset.y)) < PINCH_INTENT_THRESHOLD_PX) return 'unknown';
  return Math.abs(offset.y) > otherMovementPx ? 'tilt' : 'zoom';
}
