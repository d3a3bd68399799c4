import { markerColors } from '@/constants/theme';

import type { EventModel, Marker } from '../events/eventModel';
import type { SceneFrame } from '../SceneState';
import { clusterMarkers, isMainCluster, type MarkerCluster } from './markerClusters';
import { createClusterImage, createMarkerImage } from './markerImages';
import type { SymbolImage } from './SymbolAtlas';
import { listPlacementsAround, type MapSymbol, type SymbolLayout } from './SymbolLayout';

const FOCUSED_SIZE_PX = 24;
const DEFAULT_SIZE_PX = 19;
const ORBIT_SIZE_PX = 12;
const DIMMED_OPACITY = 0.5;

export function placeMarkers(layout: SymbolLayout, frame: SceneFrame): void {
  const { focus } = frame;
  const clusters = clusterMarkers(layout, frame);
  for (const cluster of clusters) {
    const { marker, models } = cluster;
    const symbol = createMarkerSymbol(models[0], marker, focus);
    if (models[0] !== focus) symbol.image = createBackgroundImage(cluster, layout.view.isOrbit);
    layout.addSymbol(symbol);
    layout.targets.push({ type: 'events', symbol, marker, models });
  }

  if (focus) {
    placeHardware(layout, focus, focus);
  } else if (!layout.view.isOrbit) {
    clusters
      .filter((cluster) => isMainCluster(cluster) && cluster.models.length === 1)
      .forEach(({ models }) => placeHardware(layout, models[0], focus));
  }
}

function createMarkerSymbol(
  model: EventModel,
  marker: Marker,
  focus: EventModel | null,
): MapSymbol {
  const { position, timeMs } = marker;
  if (model === focus) {
    return { position, image: createMarkerImage(marker, FOCUSED_SIZE_PX), entranceTimeMs: timeMs };
  }
  const image = createMarkerImage(marker, DEFAULT_SIZE_PX);
  return { position, image, opacity: focus ? DIMMED_OPACITY : 1 };
}

function createBackgroundImage(cluster: MarkerCluster, isOrbit: boolean): SymbolImage {
  const { marker, models } = cluster;
  // From orbit, the front labels carry the counts.
  if (isOrbit) return createMarkerImage(marker, ORBIT_SIZE_PX);
  if (models.length === 1 || !isMainCluster(cluster)) {
    return createMarkerImage(marker, DEFAULT_SIZE_PX);
  }
  const hasImpact = models.some(({ mainMarker }) => mainMarker.type === 'impact');
  const color = markerColors[hasImpact ? 'impact' : marker.type];
  return createClusterImage(models.length, color, marker.isEstimated);
}

/** Hardware that shares its position with a marker, as a ship that was hit does, is drawn beside it. */
function placeHardware(layout: SymbolLayout, model: EventModel, focus: EventModel | null): void {
  for (const marker of model.hardware) {
    if (marker === model.mainMarker || !layout.projectVisiblePoint(marker.position)) continue;
    const centered = createMarkerSymbol(model, marker, focus);
    const symbol = layout.hasSpaceFor(centered)
      ? centered
      : layout.findPlacement(listPlacementsAround(centered, centered.image.width / 2 + 4));
    if (!symbol) continue;
    layout.addSymbol(symbol);
    layout.targets.push({ type: 'events', symbol, marker, models: [model] });
  }
}
