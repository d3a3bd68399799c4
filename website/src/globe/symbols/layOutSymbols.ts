import type { MapLabel } from '../basemap/tileData';
import type { GlobeView } from '../camera/GlobeView';
import type { SceneFrame } from '../SceneState';
import { placeEventLabels } from './placeEventLabels';
import { placeFrontLabels } from './placeFrontLabels';
import { placeMapLabels } from './placeMapLabels';
import { placeMarkers } from './placeMarkers';
import { SymbolLayout } from './SymbolLayout';

/** Labels avoid flight paths only up to this many, since more would leave no space for any. */
const MAX_AVOIDED_PATH_COUNT = 8;

export function layOutMarkers(frame: SceneFrame, view: GlobeView): SymbolLayout {
  const layout = new SymbolLayout(view);
  placeMarkers(layout, frame);
  return layout;
}

/** Places every marker and label, the most important first. */
export function layOutSymbols(
  frame: SceneFrame,
  view: GlobeView,
  mapLabels: MapLabel[],
): SymbolLayout {
  const layout = new SymbolLayout(view);
  const { focus, models, fronts } = frame;
  const flights = (focus ? [focus] : models).filter(({ path }) => path.length > 0);
  if (flights.length <= MAX_AVOIDED_PATH_COUNT) {
    for (const { path } of flights) layout.reservePath(path.map(({ position }) => position));
  }
  placeMarkers(layout, frame);
  if (view.isOrbit && !focus) placeFrontLabels(layout, fronts);
  if (focus || !view.isSmallScale) placeEventLabels(layout, focus);
  placeMapLabels(layout, mapLabels);
  return layout;
}
