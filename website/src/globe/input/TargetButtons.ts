import { createBox } from '@/models/map/mercator';

import type { GlobeView } from '../camera/GlobeView';
import { isUncovered } from '../camera/viewport';
import { getSymbolCenter, type TapTarget } from '../symbols/SymbolLayout';
import { describeTarget, getTargetBox } from './tapTargets';

/** Keeps a transparent button over each marker, for keyboards, screen readers and press feedback. */
export class TargetButtons {
  readonly element = document.createElement('div');
  private targetsByButton = new Map<EventTarget | null, TapTarget>();
  private shownTargets: TapTarget[] = [];

  constructor() {
    this.element.className = 'globe__targets';
    this.setBusy(true);
  }

  getTarget(button: EventTarget | null): TapTarget | undefined {
    return this.targetsByButton.get(button);
  }

  /** Busy buttons are invisible and take no pointer events, but keep the keyboard focus. */
  setBusy(isBusy: boolean): void {
    if (this.element.ariaBusy !== String(isBusy)) this.element.ariaBusy = String(isBusy);
  }

  setTargets(targets: TapTarget[], view: GlobeView): void {
    if (targets[0] === this.shownTargets[0] && targets.length === this.shownTargets.length) return;
    this.shownTargets = targets;
    const focusedTarget = this.getTarget(document.activeElement);
    const entries = targets
      .filter(({ symbol }) =>
        isUncovered(createBox(getSymbolCenter(symbol, view), 0), view.viewport),
      )
      .map((target) => [createButton(target, view), target] as const);
    const buttons = entries.map(([button]) => button);
    this.targetsByButton = new Map(entries);
    this.element.replaceChildren(...buttons);

    if (!focusedTarget) return;
    const successor = buttons.find((button) => button.ariaLabel === describeTarget(focusedTarget));
    (successor ?? this.element.parentElement)?.focus({ preventScroll: true });
  }
}

function createButton(target: TapTarget, view: GlobeView): HTMLButtonElement {
  const { minX, minY, maxX, maxY } = getTargetBox(target, view);
  const button = document.createElement('button');
  button.type = 'button';
  button.title = describeTarget(target);
  button.ariaLabel = button.title;
  button.style.left = `${minX}px`;
  button.style.top = `${minY}px`;
  button.style.width = `${maxX - minX}px`;
  button.style.height = `${maxY - minY}px`;
  return button;
}
