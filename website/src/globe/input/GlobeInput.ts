import { sizes } from '@/constants/theme';
import type { Point } from '@/models/map/mercator';

import type { CameraDirector } from '../camera/CameraDirector';
import { frameSubject } from '../camera/framing';
import type { GlobeCamera } from '../camera/GlobeCamera';
import { GlobeView } from '../camera/GlobeView';
import { zoomPose } from '../camera/poseChanges';
import { getClusterSubject, getFrontSubject } from '../camera/subjects';
import type { EventModel } from '../events/eventModel';
import type { SceneFrame } from '../SceneState';
import { areMarkersApart, isMainCluster } from '../symbols/markerClusters';
import { hasSymbolEntered, type SymbolLayout, type TapTarget } from '../symbols/SymbolLayout';
import { attachGestures, getLocalPoint } from './gestures';
import { handleKeyDown, KEYBOARD_HELP } from './keyboard';
import { findTargetAt } from './tapTargets';
import { TargetButtons } from './TargetButtons';

const DOUBLE_TAP_TIMEOUT_MS = 350;
const DOUBLE_TAP_ZOOM_FACTOR = 2.5;
const DOUBLE_TAP_ZOOM_DURATION_MS = 350;

interface InputOptions {
  camera: GlobeCamera;
  director: CameraDirector;
  signal: AbortSignal;
  onTap: (eventIds: string[]) => void;
}

/** Makes element interactive, and decides what a tap on it does. */
export class GlobeInput {
  private readonly buttons = new TargetButtons();
  private targets: TapTarget[] = [];
  private models: EventModel[] = [];
  private previousTap: { point: Point; timeMs: number; isOnTarget: boolean } | null = null;

  constructor(
    private readonly element: HTMLElement,
    private readonly options: InputOptions,
  ) {
    const { director, signal } = options;
    element.tabIndex = 0;
    element.role = 'group';
    element.ariaLabel = `Map of reported events. ${KEYBOARD_HELP}`;
    element.append(this.buttons.element);
    attachGestures(element, director, signal);
    element.addEventListener('keydown', (event) => handleKeyDown(event, director), { signal });
    element.addEventListener('click', (event) => this.handleClick(event), { signal });
  }

  applyFrame({ models, focusTimeMs }: SceneFrame, layout: SymbolLayout): void {
    const { camera } = this.options;
    this.models = models;
    this.targets = layout.targets;
    const isAtRest = camera.isAtRest && layout.view === camera.view;
    this.buttons.setBusy(!isAtRest);
    if (!isAtRest) return;
    const entered = layout.targets.filter(({ symbol }) => hasSymbolEntered(symbol, focusTimeMs));
    this.buttons.setTargets(entered, camera.view);
  }

  private handleClick(event: MouseEvent): void {
    const buttonTarget = this.buttons.getTarget(event.target);
    // A click from a keyboard has no position. One from a pointer may be on overlapping buttons.
    if (buttonTarget && event.detail === 0) this.activateTarget(buttonTarget);
    else this.handleTap(getLocalPoint(this.element, event.clientX, event.clientY), event.timeStamp);
  }

  private handleTap(point: Point, timeMs: number): void {
    const { camera, director } = this.options;
    const previous = this.previousTap;
    const isDoubleTap =
      previous !== null &&
      timeMs - previous.timeMs < DOUBLE_TAP_TIMEOUT_MS &&
      Math.hypot(point.x - previous.point.x, point.y - previous.point.y) < sizes.touchTarget / 2;
    if (isDoubleTap) {
      this.previousTap = null;
      if (previous.isOnTarget) return;
      const pose = zoomPose(camera.view, DOUBLE_TAP_ZOOM_FACTOR, point);
      director.takeCamera().startFlight(pose, DOUBLE_TAP_ZOOM_DURATION_MS);
      return;
    }
    const target = findTargetAt(this.targets, camera.view, point);
    this.previousTap = { point, timeMs, isOnTarget: target !== undefined };
    if (target) this.activateTarget(target);
  }

  private activateTarget(target: TapTarget): void {
    const { director, onTap } = this.options;
    if (target.type === 'front') {
      director.flyToSubject(getFrontSubject(target.front.id, this.models));
    } else if (isMainCluster(target) && this.canSeparateByZoom(target.models)) {
      director.flyToSubject(getClusterSubject(target.models));
    } else {
      onTap(target.models.toSorted((a, b) => a.index - b.index).map(({ event }) => event.id));
    }
  }

  private canSeparateByZoom(models: EventModel[]): boolean {
    const { viewport, scale } = this.options.camera.view;
    const closeView = new GlobeView(frameSubject(getClusterSubject(models), viewport), viewport);
    return closeView.scale > 1.2 * scale && areMarkersApart(models, closeView);
  }
}
