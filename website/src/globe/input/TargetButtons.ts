import { type Box, createBox } from '@/models/map/mercator';

import type { GlobeView } from '../camera/GlobeView';
import { isUncovered } from '../camera/viewport';
import { getSymbolCenter, type TapTarget } from '../symbols/SymbolLayout';
import { describeTarget, getTargetBox } from './tapTargets';

/** Keeps a transparent button over each marker, for keyboards, screen readers and press feedback. */
export class TargetButtons {
  readonly element = document.createElement('div');
  private readonly targetsByButton = new Map<EventTarget | null, TapTarget>();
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

  /** Reuses the button of each target that remains, so that it keeps its focus and pressed state. */
  setTargets(targets: TapTarget[], view: GlobeView): void {
    if (targets[0] === this.shownTargets[0] && targets.length === this.shownTargets.length) return;
    this.shownTargets = targets;
    const hadFocus = this.element.contains(document.activeElement);
    const unusedButtons = new Set(this.element.querySelectorAll('button'));
    this.targetsByButton.clear();

    const buttons = targets
      .filter((target) => isTargetUncovered(target, view))
      .map((target) => {
        const name = describeTarget(target);
        const button = [...unusedButtons].find(({ title }) => title === name) ?? createButton(name);
        unusedButtons.delete(button);
        setButtonBox(button, getTargetBox(target, view));
        this.targetsByButton.set(button, target);
        return button;
      });

    unusedButtons.forEach((button) => button.remove());
    buttons.forEach((button, index) => {
      const child = this.element.children.item(index);
      if (child !== button) this.element.insertBefore(button, child);
    });
    if (hadFocus && !this.element.contains(document.activeElement)) {
      this.element.parentElement?.focus();
    }
  }
}

function isTargetUncovered({ symbol }: TapTarget, view: GlobeView): boolean {
  return isUncovered(createBox(getSymbolCenter(symbol, view), 0), view.viewport);
}

function createButton(name: string): HTMLButtonElement {
  const button = document.createElement('button');
  button.type = 'button';
  button.title = name;
  button.ariaLabel = name;
  return button;
}

function setButtonBox({ style }: HTMLButtonElement, { minX, minY, maxX, maxY }: Box): void {
  style.left = `${minX}px`;
  style.top = `${minY}px`;
  style.width = `${maxX - minX}px`;
  style.height = `${maxY - minY}px`;
}
