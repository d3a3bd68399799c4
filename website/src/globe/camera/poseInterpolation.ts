import { interpolateZoom } from 'd3-interpolate';
import { MathUtils } from 'three';

import { EARTH_RADIUS_KM, getDistanceKm, interpolateCoordinates } from '@/models/eventGeometry';

import type { CameraPose } from './GlobeView';

/** The width of ground in view per unit of camera distance. A lower value climbs higher. */
const SPAN_PER_DISTANCE = 0.5;
const MIN_TRAVEL_RADIANS = 1e-5;

/** Returns the pose at each fraction of a flight that climbs as far as its length requires. */
export function interpolatePoses(
  start: CameraPose,
  end: CameraPose,
): (fraction: number) => CameraPose {
  const travelRadians = Math.max(MIN_TRAVEL_RADIANS, getDistanceKm(start, end) / EARTH_RADIUS_KM);
  const getZoomView = interpolateZoom(
    [0, 0, start.distance * SPAN_PER_DISTANCE],
    [travelRadians, 0, end.distance * SPAN_PER_DISTANCE],
  );
  return (fraction) => {
    const [travelledRadians, , span] = getZoomView(fraction);
    return {
      ...interpolateCoordinates(start, end, travelledRadians / travelRadians),
      distance: span / SPAN_PER_DISTANCE,
      pitch: MathUtils.lerp(start.pitch, end.pitch, fraction),
      bearing: MathUtils.lerp(start.bearing, end.bearing, fraction),
      anchor: {
        x: MathUtils.lerp(start.anchor.x, end.anchor.x, fraction),
        y: MathUtils.lerp(start.anchor.y, end.anchor.y, fraction),
      },
    };
  };
}
