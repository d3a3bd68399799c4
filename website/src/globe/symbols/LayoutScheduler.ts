import type { MapLabel } from '../basemap/tileData';
import type { GlobeCamera } from '../camera/GlobeCamera';
import type { GlobeView } from '../camera/GlobeView';
import { convertToVector } from '../camera/sphere';
import type { SceneFrame } from '../SceneState';
import { layOutMarkers, layOutSymbols } from './layOutSymbols';
import type { SymbolLayout } from './SymbolLayout';

/** Between layouts the GPU keeps each symbol on its position, so only collisions go stale. */
const LAYOUT_INTERVAL_MS = 300;
const MAX_NEARBY_SCALE_RATIO = 2.6;
const MAX_NEARBY_DISTANCE_PX = 200;

interface LayoutInput {
  frame: SceneFrame;
  view: GlobeView;
  /** Null in the middle of a flight, where labels would pass too fast to read. */
  mapLabels: MapLabel[] | null;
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
  updateLayout(
    frame: SceneFrame,
    camera: GlobeCamera,
    mapLabels: MapLabel[],
    nowMs: number,
  ): SymbolLayout | null {
    const input = areViewsNearby(camera.view, camera.destination)
      ? { frame, view: camera.destination, mapLabels }
      : { frame, view: camera.view, mapLabels: null };
    const previous = this.laidOutInput;
    if (previous && hasSameContent(input, previous)) {
      this.isPending = input.view !== previous.view || input.mapLabels !== previous.mapLabels;
      if (!this.isPending || nowMs - this.laidOutAtMs < LAYOUT_INTERVAL_MS) return null;
    }
    this.isPending = false;
    this.laidOutInput = input;
    this.laidOutAtMs = nowMs;
    return input.mapLabels
      ? layOutSymbols(frame, input.view, input.mapLabels)
      : layOutMarkers(frame, input.view);
  }
}

function areViewsNearby(view: GlobeView, other: GlobeView): boolean {
  const minScale = Math.min(view.scale, other.scale);
  const distance = convertToVector(view.pose).distanceTo(convertToVector(other.pose));
  return (
    Math.max(view.scale, other.scale) < MAX_NEARBY_SCALE_RATIO * minScale &&
    distance * minScale < MAX_NEARBY_DISTANCE_PX
  );
}

function hasSameContent({ frame, mapLabels }: LayoutInput, other: LayoutInput): boolean {
  return (
    frame.models === other.frame.models &&
    frame.focus === other.frame.focus &&
    frame.shownCount === other.frame.shownCount &&
    Boolean(mapLabels) === Boolean(other.mapLabels)
  );
}
