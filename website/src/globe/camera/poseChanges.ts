/** Each function returns a new pose within the camera's limits. */
import { MathUtils } from 'three';

import { EARTH_RADIUS_KM } from '@/models/eventGeometry';
import type { Point } from '@/models/map/mercator';

import { type CameraPose, GlobeView } from './GlobeView';
import { wrapDegrees } from './sphere';
import { getFocalLength, getUncoveredArea, type Viewport } from './viewport';

const MAX_LATITUDE = 75;
const MAX_PITCH = 62;
const MIN_KM_PER_PIXEL = 0.2;
/** The smallest diameter of the planet, as a fraction of the uncovered area's shorter side. */
const MIN_PLANET_SIZE_RATIO = 0.9;

export function clampDistance(distance: number, viewport: Viewport): number {
  const focalLength = getFocalLength(viewport);
  const { width, height } = getUncoveredArea(viewport);
  const minRadiusPx = (Math.min(width, height) * MIN_PLANET_SIZE_RATIO) / 2;
  return MathUtils.clamp(
    distance,
    (focalLength * MIN_KM_PER_PIXEL) / EARTH_RADIUS_KM,
    Math.hypot(focalLength / minRadiusPx, 1) - 1,
  );
}

/** Moves the surface by offset on the screen. */
export function panPose(view: GlobeView, offset: Point): CameraPose {
  const { pose, scale, pitchRadians, bearingRadians } = view;
  const rightDegrees = MathUtils.radToDeg(-offset.x / scale);
  const forwardDegrees = MathUtils.radToDeg(offset.y / scale / Math.cos(pitchRadians));
  const [sine, cosine] = [Math.sin(bearingRadians), Math.cos(bearingRadians)];
  const northDegrees = forwardDegrees * cosine - rightDegrees * sine;
  const eastDegrees = forwardDegrees * sine + rightDegrees * cosine;
  return {
    ...pose,
    lat: MathUtils.clamp(pose.lat + northDegrees, -MAX_LATITUDE, MAX_LATITUDE),
    lon: wrapDegrees(pose.lon + eastDegrees / Math.cos(MathUtils.degToRad(pose.lat))),
  };
}

/** Magnifies by factor and keeps the surface under origin in position. */
export function zoomPose(view: GlobeView, factor: number, origin = view.pose.anchor): CameraPose {
  const { pose, viewport } = view;
  const distance = clampDistance(pose.distance / factor, viewport);
  const growth = pose.distance / distance - 1;
  return panPose(new GlobeView({ ...pose, distance }, viewport), {
    x: (pose.anchor.x - origin.x) * growth,
    y: (pose.anchor.y - origin.y) * growth,
  });
}

export function rotatePose(
  { pose }: GlobeView,
  bearingChange: number,
  pitchChange: number,
): CameraPose {
  return {
    ...pose,
    bearing: wrapDegrees(pose.bearing + bearingChange),
    pitch: MathUtils.clamp(pose.pitch + pitchChange, 0, MAX_PITCH),
  };
}
