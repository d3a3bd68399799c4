import type { EventModel } from '../events/eventModel';
import type { SceneFrame } from '../SceneState';
import { type FrameSubject, frameSubject } from './framing';
import type { GlobeCamera } from './GlobeCamera';
import type { CameraPose } from './GlobeView';
import { getDaySubject, getEventSubject } from './subjects';
import type { Viewport } from './viewport';

const FLIGHT_DURATION_MS = 1100;
const MIN_APPROACH_MS = 600;
/** A replay's flight ends this long before the launch. */
const ARRIVAL_LEAD_MS = 150;

/** Decides what the camera frames, and leaves it to the user once they have moved it. */
export class CameraDirector {
  private isManual = false;
  private previousFrame: SceneFrame | null = null;
  private framedViewport: Viewport | null = null;
  /** The user's own view of the day, restored when the event opened from it is deselected. */
  private savedPose: CameraPose | null = null;

  /** onChange is called when the user's input needs a new frame. */
  constructor(
    private readonly camera: GlobeCamera,
    private readonly onChange: () => void,
  ) {}

  /** Stops automatic framing, and returns the camera for the caller to move. */
  takeCamera(): GlobeCamera {
    this.isManual = true;
    this.onChange();
    return this.camera;
  }

  /** Resumes automatic framing. */
  releaseCamera(): void {
    this.isManual = false;
    this.framedViewport = null;
    this.onChange();
  }

  stopInertia(): void {
    this.camera.stopInertia();
  }

  flyToSubject(subject: FrameSubject): void {
    const pose = frameSubject(subject, this.camera.view.viewport);
    this.takeCamera().startFlight(pose, FLIGHT_DURATION_MS);
  }

  applyFrame(frame: SceneFrame): void {
    const previous = this.previousFrame;
    this.previousFrame = frame;
    if (!previous) {
      this.frameScene(frame, 0);
      return;
    }
    const hasFocusChanged = frame.focus?.event.id !== previous.focus?.event.id;
    const isOtherDay = !isSameDay(frame.models, previous.models);

    if (isOtherDay || frame.mode === 'playing' || frame.mode === 'paused') {
      this.savedPose = null;
    } else if (previous.mode === 'day' && frame.mode === 'selected') {
      this.savedPose = this.isManual ? this.camera.destination.pose : null;
    }

    // A running replay that moves on to its next event does not take the camera back.
    const hasStartedPlaying = frame.mode === 'playing' && frame.playback !== previous.playback;
    if (isOtherDay || hasStartedPlaying || (hasFocusChanged && frame.mode !== 'playing')) {
      this.releaseCamera();
    }

    if (frame.mode === 'day' && this.savedPose) {
      this.takeCamera().startFlight(this.savedPose, FLIGHT_DURATION_MS);
      this.savedPose = null;
    }

    const isFramingOutdated =
      hasFocusChanged ||
      frame.models !== previous.models ||
      this.camera.view.viewport !== this.framedViewport;
    if (isFramingOutdated && !this.isManual) this.frameScene(frame, getFlightDurationMs(frame));
  }

  private frameScene({ models, focus }: SceneFrame, durationMs: number): void {
    this.framedViewport = this.camera.view.viewport;
    const subject = focus ? getEventSubject(focus) : getDaySubject(models);
    this.camera.startFlight(frameSubject(subject, this.framedViewport), durationMs);
  }
}

function getFlightDurationMs({ mode, focusTimeMs }: SceneFrame): number {
  if (mode !== 'playing') return FLIGHT_DURATION_MS;
  return Math.max(MIN_APPROACH_MS, -focusTimeMs - ARRIVAL_LEAD_MS);
}

/** A refresh of the same day keeps some of its events, or stays empty. */
function isSameDay(models: EventModel[], otherModels: EventModel[]): boolean {
  if (models === otherModels || models.length + otherModels.length === 0) return true;
  const eventIds = new Set(models.map((model) => model.event.id));
  return otherModels.some((model) => eventIds.has(model.event.id));
}
