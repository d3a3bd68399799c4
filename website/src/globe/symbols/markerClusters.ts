import RBush from 'rbush';

import { type Box, createBox } from '@/models/map/mercator';

import type { GlobeView } from '../camera/GlobeView';
import type { EventModel, Marker } from '../events/eventModel';
import type { SceneFrame } from '../SceneState';
import type { MarkerTarget, SymbolLayout } from './SymbolLayout';

/** One marker on the screen. It stays on its first event's position, never on an average. */
export type MarkerCluster = Box & Pick<MarkerTarget, 'marker' | 'models'>;

const CLUSTER_SPACING_PX = 29;
const GLYPH_SPACING_PX = 23;
const SMALL_GLYPH_SPACING_PX = 15;

/**
 * Merges the markers that would overlap on the screen. The focused event keeps all of its
 * own. Any other event's main marker is counted in exactly one cluster.
 */
export function clusterMarkers(layout: SymbolLayout, frame: SceneFrame): MarkerCluster[] {
  const clusters: MarkerCluster[] = [];
  const index = new RBush<MarkerCluster>();

  function addMarker(model: EventModel, marker: Marker): void {
    const point = layout.projectVisiblePoint(marker.position);
    if (!point) return;
    const isMain = marker === model.mainMarker;
    const spacingPx = getSpacingPx(layout.view, isMain);
    const [neighbor] = model === frame.focus ? [] : index.search(createBox(point, spacingPx));
    if (!neighbor) {
      const cluster: MarkerCluster = { ...createBox(point, 0), marker, models: [model] };
      clusters.push(cluster);
      index.insert(cluster);
    } else if (isMain || (!isMainCluster(neighbor) && neighbor.marker.type === marker.type)) {
      neighbor.models.push(model);
    }
  }

  const { focus, models, shownCount } = frame;
  const backgroundModels = models.slice(0, shownCount).filter((model) => model !== focus);
  focus?.markers.forEach((marker) => addMarker(focus, marker));
  for (const model of backgroundModels) addMarker(model, model.mainMarker);
  for (const model of backgroundModels) {
    for (const marker of model.earlierStages) addMarker(model, marker);
  }
  return clusters;
}

function getSpacingPx(view: GlobeView, isMain: boolean): number {
  if (view.isSmallScale) return SMALL_GLYPH_SPACING_PX;
  return isMain ? CLUSTER_SPACING_PX : GLYPH_SPACING_PX;
}

/** Returns whether the main markers of models would form more than one cluster in view. */
export function areMarkersApart(models: EventModel[], view: GlobeView): boolean {
  const [first, ...others] = models.map(({ mainMarker }) => view.projectPoint(mainMarker.position));
  if (!first) return false;
  return others.some(
    ({ x, y }) => Math.max(Math.abs(x - first.x), Math.abs(y - first.y)) > CLUSTER_SPACING_PX,
  );
}

export function isMainCluster({ marker, models }: MarkerCluster | MarkerTarget): boolean {
  return marker === models[0].mainMarker;
}
