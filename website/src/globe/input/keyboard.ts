import type { Point } from '@/models/map/mercator';

import type { CameraDirector } from '../camera/CameraDirector';
import type { CameraPose, GlobeView } from '../camera/GlobeView';
import { panPose, rotatePose, zoomPose } from '../camera/poseChanges';

const PAN_STEP_PX = 100;
const ROTATION_STEP_DEGREES = 12;
const STEP_DURATION_MS = 220;

const ZOOM_FACTORS: Record<string, number> = { '+': 2, '=': 2, '-': 0.5 };
const ARROW_DIRECTIONS: Record<string, Point> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};

export const KEYBOARD_HELP =
  'Arrow keys move the globe, and turn or tilt it with Shift. Plus and minus zoom. Home resets the view.';

export function handleKeyDown(event: KeyboardEvent, director: CameraDirector): void {
  if (event.ctrlKey || event.metaKey || event.altKey) return;
  if (event.key === 'Home') {
    event.preventDefault();
    director.releaseCamera();
  } else if (event.key in ARROW_DIRECTIONS || event.key in ZOOM_FACTORS) {
    event.preventDefault();
    const camera = director.takeCamera();
    // A held key repeats faster than a flight accelerates, so each repeat is a small cut.
    if (event.repeat) camera.setPose(getNextPose(event, camera.view, 0.15));
    else camera.startFlight(getNextPose(event, camera.destination, 1), STEP_DURATION_MS);
  }
}

function getNextPose(
  { key, shiftKey }: KeyboardEvent,
  view: GlobeView,
  stepFraction: number,
): CameraPose {
  const direction = ARROW_DIRECTIONS[key];
  if (!direction) return zoomPose(view, (ZOOM_FACTORS[key] ?? 1) ** stepFraction);
  const [x, y] = [direction.x * stepFraction, direction.y * stepFraction];
  return shiftKey
    ? rotatePose(view, x * ROTATION_STEP_DEGREES, -y * ROTATION_STEP_DEGREES)
    : panPose(view, { x: -x * PAN_STEP_PX, y: -y * PAN_STEP_PX });
}
