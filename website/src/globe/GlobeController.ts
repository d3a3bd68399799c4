import type { HostMessage } from '@/models/globeMessages';

import { CameraDirector } from './camera/CameraDirector';
import { GlobeCamera } from './camera/GlobeCamera';
import { GlobeInput } from './input/GlobeInput';
import { GlobeRenderer } from './rendering/GlobeRenderer';
import { SceneState } from './SceneState';

export interface GlobeHandlers {
  /** Called once, after the first frame with land. */
  onReady: () => void;
  /** Receives the events under a tap, in time order. */
  onTap: (eventIds: string[]) => void;
  onFailure: (reason: string) => void;
}

/** Connects the host's state, the camera, the input and the renderer. It draws only on a change. */
export class GlobeController {
  private readonly state = new SceneState();
  private readonly camera = new GlobeCamera();
  private readonly director = new CameraDirector(this.camera, () => this.requestFrame());
  private readonly renderer: GlobeRenderer;
  private readonly input: GlobeInput;
  private isFrameRequested = false;
  private hasSize = false;
  private isReady = false;

  constructor(
    element: HTMLElement,
    private readonly handlers: GlobeHandlers,
    private readonly signal: AbortSignal,
  ) {
    const { camera, director } = this;
    const { onTap, onFailure } = handlers;
    this.renderer = new GlobeRenderer({ signal, onFailure, onChange: () => this.requestFrame() });
    element.append(this.renderer.canvas);
    this.input = new GlobeInput(element, { camera, director, signal, onTap });

    const observer = new ResizeObserver(() => this.handleResize(element));
    observer.observe(element);
    signal.addEventListener('abort', () => observer.disconnect());
  }

  applyMessage(message: HostMessage): void {
    switch (message.type) {
      case 'setEvents':
        this.state.setEvents(message.events);
        break;
      case 'setPlayback':
        this.state.setPlayback(message.playback);
        break;
      case 'setSelection':
        this.state.selectedEventId = message.eventId;
        break;
      case 'setViewport':
        this.camera.isMotionReduced = message.isMotionReduced;
        this.camera.updateViewport({ insets: message.insets });
        break;
    }
    this.requestFrame();
  }

  private handleResize({ clientWidth: width, clientHeight: height }: HTMLElement): void {
    this.hasSize = width > 0 && height > 0;
    if (this.hasSize) this.camera.updateViewport({ width, height });
    this.requestFrame();
  }

  /** The browser holds the request back while the page is hidden. */
  private requestFrame(): void {
    if (this.isFrameRequested) return;
    this.isFrameRequested = true;
    requestAnimationFrame(() => {
      this.isFrameRequested = false;
      if (!this.signal.aborted && this.hasSize && this.renderer.canDraw) this.drawFrame();
    });
  }

  private drawFrame(): void {
    const frame = this.state.getFrame(Date.now());
    this.director.applyFrame(frame);
    const nowMs = performance.now();
    this.camera.advanceMotion(nowMs);
    const isInTransition = this.renderer.drawFrame(frame, this.camera, nowMs);
    if (this.renderer.layout) this.input.applyFrame(frame, this.renderer.layout);
    if (isInTransition || !this.camera.isAtRest || frame.mode === 'playing') this.requestFrame();

    if (this.isReady) return;
    this.isReady = true;
    this.handlers.onReady();
  }
}
