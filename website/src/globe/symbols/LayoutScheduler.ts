import type { MapLabel } from '../basemap/tileData';
import type { GlobeView } from '../camera/GlobeView';
import type { SceneFrame } from '../SceneState';
import { layOutSymbols } from './layOutSymbols';
import type { SymbolLayout } from './SymbolLayout';

/** Between layouts the GPU keeps each symbol on its position, so only collisions go stale. */
const LAYOUT_INTERVAL_MS = 250;

interface LayoutInput {
  frame: SceneFrame;
  view: GlobeView;
  mapLabels: MapLabel[];
}

/** Lays symbols out at once when the events change, and at intervals while the view does. */
export class LayoutScheduler {
  /** Whether the last input is still waiting for its layout. */
  isPending = false;
  private laidOutInput: LayoutInput | null = null;
  private laidOutAtMs = -Infinity;

  invalidateLayout(): void {
    this.laidOutInput = null;
  }

  /** Returns a new layout, or null when none is due. */
  updateLayout(input: LayoutInput, nowMs: number): SymbolLayout | null {
    const { frame, view, mapLabels } = input;
    const previous = this.laidOutInput;
    if (previous && hasSameEvents(frame, previous.frame)) {
      this.isPending = view !== previous.view || mapLabels !== previous.mapLabels;
      if (!this.isPending || nowMs - this.laidOutAtMs < LAYOUT_INTERVAL_MS) return null;
    }
    this.isPending = false;
    this.laidOutInput = input;
    this.laidOutAtMs = nowMs;
    return layOutSymbols(frame, view, mapLabels);
  }
}

function hasSameEvents(frame: SceneFrame, other: SceneFrame): boolean {
  return (
    frame.models === other.models &&
    frame.focus === other.focus &&
    frame.shownCount === other.shownCount
  );
}
