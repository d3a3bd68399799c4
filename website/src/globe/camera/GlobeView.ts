import { MathUtils, Matrix4, Vector3, type Vector3Like } from 'three';

import type { Coordinates } from '@/models/eventGeometry';
import { getWorldSize, type Point } from '@/models/map/mercator';

import { getLocalAxes } from './sphere';
import { getFocalLength, type Viewport } from './viewport';

/** The camera looks at the surface point (lat, lon), its target. Angles are in degrees. */
export interface CameraPose extends Coordinates {
  /** From the camera to the target, in Earth radii. */
  distance: number;
  /** The angle from the vertical. */
  pitch: number;
  /** The compass direction that is up on the screen. */
  bearing: number;
  /** Where the target appears. */
  anchor: Point;
}

/** Between these distances pitch and bearing fade out, so the whole planet is always north up. */
const FULL_TILT_DISTANCE = 1.1;
const ZERO_TILT_DISTANCE = 4.2;
export const ORBIT_DISTANCE = 1.9;
const MAX_SMALL_SCALE = 520;

const scratchVector = new Vector3();

/** The immutable projection of one pose into one viewport. */
export class GlobeView {
  readonly focalLength: number;
  /** Pixels per Earth radius at the target. */
  readonly scale: number;
  /** The zoom level at the target. */
  readonly zoom: number;
  /** Whether the view is wide enough to show several fronts. */
  readonly isOrbit: boolean;
  /** Whether a whole front is only a few markers wide. */
  readonly isSmallScale: boolean;
  readonly pitchRadians: number;
  readonly bearingRadians: number;
  readonly position: Vector3;
  readonly cameraToWorld: Matrix4;
  readonly viewProjection: Matrix4;

  constructor(
    readonly pose: CameraPose,
    readonly viewport: Viewport,
  ) {
    const tilt = 1 - MathUtils.smoothstep(pose.distance, FULL_TILT_DISTANCE, ZERO_TILT_DISTANCE);
    this.focalLength = getFocalLength(viewport);
    this.scale = this.focalLength / pose.distance;
    this.isOrbit = pose.distance >= ORBIT_DISTANCE;
    this.isSmallScale = this.isOrbit && this.scale < MAX_SMALL_SCALE;
    this.pitchRadians = MathUtils.degToRad(pose.pitch * tilt);
    this.bearingRadians = MathUtils.degToRad(pose.bearing * tilt);

    const { east, north, up } = getLocalAxes(pose);
    this.cameraToWorld = new Matrix4()
      .makeBasis(east, north, up)
      .setPosition(up)
      .multiply(new Matrix4().makeRotationZ(-this.bearingRadians))
      .multiply(new Matrix4().makeRotationX(this.pitchRadians))
      .multiply(new Matrix4().makeTranslation(0, 0, pose.distance));
    this.position = new Vector3().setFromMatrixPosition(this.cameraToWorld);
    this.viewProjection = this.createProjection().multiply(this.cameraToWorld.clone().invert());
    this.zoom = this.getZoomAt(up);
  }

  projectPoint(point: Vector3Like): Point {
    const { x, y } = scratchVector.copy(point).applyMatrix4(this.viewProjection);
    return { x: ((1 + x) * this.viewport.width) / 2, y: ((1 - y) * this.viewport.height) / 2 };
  }

  /** Returns 1 for a point seen from overhead, 0 on the horizon, and less behind it. */
  getFacing(point: Vector3Like): number {
    return scratchVector.copy(this.position).sub(point).normalize().dot(point);
  }

  /** Returns the Web Mercator zoom level that has the same scale at a point on the surface. */
  getZoomAt(point: Vector3Like): number {
    const parallelLength = 2 * Math.PI * Math.sqrt(1 - point.y * point.y);
    const scale = this.focalLength / this.position.distanceTo(point);
    return Math.log2((parallelLength * scale) / getWorldSize(0));
  }

  /** Returns an off-axis perspective whose principal point is pose.anchor. */
  private createProjection(): Matrix4 {
    const { anchor, distance } = this.pose;
    const near = distance / 10;
    const pixelSize = near / this.focalLength;
    return new Matrix4().makePerspective(
      -anchor.x * pixelSize,
      (this.viewport.width - anchor.x) * pixelSize,
      anchor.y * pixelSize,
      (anchor.y - this.viewport.height) * pixelSize,
      near,
      distance + 2,
    );
  }
}
