import { interpolateZoom, type ZoomView } from 'd3-interpolate';

import { getWorldSize } from './mercator';
import type { MapCamera } from './viewport';

/** Shorter than the time that the replay timeline gives the camera before a launch. */
export const CAMERA_FLIGHT_DURATION_MS = 1000;

const KEYFRAME_COUNT = 61;

/** Returns evenly timed cameras that zoom out from start, pan, and zoom in to end. */
export function planCameraFlight(start: MapCamera, end: MapCamera, viewWidth: number): MapCamera[] {
  const convertToZoomView = ({ x, y, zoom }: MapCamera): ZoomView => [
    x,
    y,
    viewWidth / getWorldSize(zoom),
  ];
  const getZoomView = interpolateZoom(convertToZoomView(start), convertToZoomView(end));
  return Array.from({ length: KEYFRAME_COUNT }, (_, index) => {
    const [x, y, worldWidth] = getZoomView(index / (KEYFRAME_COUNT - 1));
    return { x, y, zoom: Math.log2(viewWidth / worldWidth / getWorldSize(0)) };
  });
}

/** Returns the camera at progress (0 to 1) along keyframes, of which there are at least two. */
export function sampleKeyframes(keyframes: MapCamera[], progress: number): MapCamera {
  'worklet';
  const position = progress * (keyframes.length - 1);
  const index = Math.max(0, Math.min(Math.floor(position), keyframes.length - 2));
  const [start, end] = keyframes.slice(index, index + 2) as [MapCamera, MapCamera];
  const fraction = position - index;
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
    zoom: start.zoom + (end.zoom - start.zoom) * fraction,
  };
}
