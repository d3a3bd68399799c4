import type { Point } from './mercator';
import { alignCamera, type MapCamera, unprojectFromScreen, type Viewport } from './viewport';

/** The part of the world square in which a gesture keeps the centre of the view. */
const CENTER_LIMITS = { minX: 0.1, minY: 0.2, maxX: 0.95, maxY: 0.7 };

function limitCamera({ x, y, zoom }: MapCamera): MapCamera {
  'worklet';
  return {
    x: Math.min(CENTER_LIMITS.maxX, Math.max(CENTER_LIMITS.minX, x)),
    y: Math.min(CENTER_LIMITS.maxY, Math.max(CENTER_LIMITS.minY, y)),
    zoom,
  };
}

/** Returns the camera after the map is dragged by translation, in points. */
export function panCamera(viewport: Viewport, translation: Point): MapCamera {
  'worklet';
  const center = { x: viewport.width / 2 + translation.x, y: viewport.height / 2 + translation.y };
  return limitCamera(alignCamera(viewport, center, viewport.zoom, viewport));
}

/** Returns the camera after the map is enlarged by scale around focalPoint on the screen. */
export function zoomCamera(viewport: Viewport, focalPoint: Point, scale: number): MapCamera {
  'worklet';
  const worldPoint = unprojectFromScreen(focalPoint, viewport);
  return limitCamera(
    alignCamera(worldPoint, focalPoint, viewport.zoom + Math.log2(scale), viewport),
  );
}
