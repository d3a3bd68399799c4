import { MathUtils } from 'three';

import type { Point } from '@/models/map/mercator';

import { type CameraPose, GlobeView } from './GlobeView';
import { panPose } from './poseChanges';
import { interpolatePoses } from './poseInterpolation';
import { NO_INSETS, type Viewport } from './viewport';

const INERTIA_TIME_CONSTANT_MS = 280;
const MIN_INERTIA_PX_PER_MS = 0.02;
/** Longer than the interval between two events of one gesture. */
const REST_DELAY_MS = 120;

/** A placeholder until the container has been measured and the first subject framed. */
const INITIAL_VIEW = new GlobeView(
  { lat: 0, lon: 0, distance: 1, pitch: 0, bearing: 0, anchor: { x: 0, y: 0 } },
  { width: 1, height: 1, insets: NO_INSETS },
);

interface Flight {
  type: 'flight';
  destination: GlobeView;
  getPose: (fraction: number) => CameraPose;
  startMs: number;
  durationMs: number;
}

interface Inertia {
  type: 'inertia';
  /** In pixels per millisecond. */
  velocity: Point;
  updatedAtMs: number;
}

/** Holds the current view and animates it. Times are performance.now() values. */
export class GlobeCamera {
  view = INITIAL_VIEW;
  /** When true, a flight is a cut and a drag has no inertia. */
  isMotionReduced = false;
  private motion: Flight | Inertia | null = null;
  private posedAtMs = -Infinity;

  get isAtRest(): boolean {
    return this.motion === null && performance.now() - this.posedAtMs > REST_DELAY_MS;
  }

  /** The view at the end of the current flight, or the current view without one. */
  get destination(): GlobeView {
    return this.motion?.type === 'flight' ? this.motion.destination : this.view;
  }

  updateViewport(changes: Partial<Viewport>): void {
    const viewport = { ...this.view.viewport, ...changes };
    this.view = resizeView(this.view, viewport);
    if (this.motion?.type === 'flight') {
      this.motion.destination = resizeView(this.motion.destination, viewport);
    }
  }

  setPose(pose: CameraPose): void {
    this.motion = null;
    this.view = this.createView(pose);
    this.posedAtMs = performance.now();
  }

  stopInertia(): void {
    if (this.motion?.type === 'inertia') this.motion = null;
  }

  startFlight(pose: CameraPose, durationMs: number): void {
    if (this.isMotionReduced || durationMs === 0) {
      this.setPose(pose);
      return;
    }
    this.motion = {
      type: 'flight',
      destination: this.createView(pose),
      getPose: interpolatePoses(this.view.pose, pose),
      startMs: performance.now(),
      durationMs,
    };
  }

  startInertia(velocity: Point): void {
    if (this.isMotionReduced) return;
    this.motion = { type: 'inertia', velocity, updatedAtMs: performance.now() };
  }

  advanceMotion(nowMs: number): void {
    if (this.motion?.type === 'flight') this.advanceFlight(this.motion, nowMs);
    else if (this.motion) this.advanceInertia(this.motion, nowMs);
  }

  private advanceFlight(flight: Flight, nowMs: number): void {
    const progress = (nowMs - flight.startMs) / flight.durationMs;
    if (progress < 1) {
      this.view = this.createView(flight.getPose(MathUtils.smoothstep(progress, 0, 1)));
    } else {
      this.motion = null;
      this.view = flight.destination;
    }
  }

  private advanceInertia({ velocity: { x, y }, updatedAtMs }: Inertia, nowMs: number): void {
    const decay = Math.exp((updatedAtMs - nowMs) / INERTIA_TIME_CONSTANT_MS);
    const travelMs = INERTIA_TIME_CONSTANT_MS * (1 - decay);
    this.setPose(panPose(this.view, { x: x * travelMs, y: y * travelMs }));
    if (Math.hypot(x, y) * decay < MIN_INERTIA_PX_PER_MS) return;
    this.motion = { type: 'inertia', velocity: { x: x * decay, y: y * decay }, updatedAtMs: nowMs };
  }

  private createView(pose: CameraPose): GlobeView {
    return new GlobeView(pose, this.view.viewport);
  }
}

function resizeView({ pose, viewport: previous }: GlobeView, viewport: Viewport): GlobeView {
  const anchor = {
    x: (pose.anchor.x * viewport.width) / previous.width,
    y: (pose.anchor.y * viewport.height) / previous.height,
  };
  return new GlobeView({ ...pose, anchor }, viewport);
}
