import { markerColors } from '@/constants/theme';

import type { EventModel, Marker } from '../events/eventModel';
import type { SceneFrame } from '../SceneState';
import { clusterMarkers, isMainCluster, type MarkerCluster } from './markerClusters';
import { createClusterImage, createMarkerImage } from './markerImages';
import type { SymbolImage } from './SymbolAtlas';
import { listPlacementsAround, type MapSymbol, type SymbolLayout } from './SymbolLayout';

const FOCUSED_SIZE_PX = 24;
const DEFAULT_SIZE_PX = 19;
const SMALL_SIZE_PX = 14;
const DIMMED_OPACITY = 0.5;
/** Markers of the focused event that share a position form a column, with one label to a row. */
const COLUMN_OFFSETS_PX = [34, 60, 86, 112, -34, -60, -86];

export function placeMarkers(layout: SymbolLayout, frame: SceneFrame): void {
  const { focus } = frame;
  const { isSmallScale } = layout.view;
  const clusters = clusterMarkers(layout, frame);
  for (const cluster of clusters) {
    const { marker, models } = cluster;
    const symbol =
      models[0] === focus
        ? createFocusedSymbol(layout, marker)
        : {
            position: marker.position,
            image: createBackgroundImage(cluster, isSmallScale),
            opacity: focus ? DIMMED_OPACITY : 1,
          };
    if (focus && models[0] !== focus && layout.overlapsSymbol(symbol)) continue;
    layout.addTarget({ type: 'events', symbol, marker, models });
  }

  if (focus || isSmallScale) return;
  clusters
    .filter((cluster) => isMainCluster(cluster) && cluster.models.length === 1)
    .forEach(({ models }) => placeHardware(layout, models[0]));
}

function createFocusedSymbol(layout: SymbolLayout, marker: Marker): MapSymbol {
  const { type, position, timeMs } = marker;
  const image = createMarkerImage(marker, FOCUSED_SIZE_PX);
  const symbol = { position, image, entranceTimeMs: timeMs };
  if (!layout.overlapsSymbol(symbol)) return symbol;
  const direction = type === 'interception' ? -1 : 1;
  const placements = COLUMN_OFFSETS_PX.map((y) => ({
    ...symbol,
    offset: { x: 0, y: direction * y },
  }));
  return placements.find((placement) => layout.hasSpaceFor(placement)) ?? symbol;
}

function createBackgroundImage(cluster: MarkerCluster, isSmallScale: boolean): SymbolImage {
  const { marker, models } = cluster;
  // The front labels carry the counts.
  if (isSmallScale) return createMarkerImage(marker, SMALL_SIZE_PX);
  if (models.length === 1 || !isMainCluster(cluster)) {
    return createMarkerImage(marker, DEFAULT_SIZE_PX);
  }
  const hasImpact = models.some(({ mainMarker }) => mainMarker.type === 'impact');
  const color = markerColors[hasImpact ? 'impact' : marker.type];
  return createClusterImage(models.length, color, marker.isEstimated);
}

/** Hardware that shares its position with a marker, as a ship that was hit does, is drawn beside it. */
function placeHardware(layout: SymbolLayout, model: EventModel): void {
  for (const marker of model.hardware) {
    const { position } = marker;
    if (marker === model.mainMarker || !layout.projectVisiblePoint(position)) continue;
    const centered = { position, image: createMarkerImage(marker, DEFAULT_SIZE_PX) };
    const symbol = layout.hasSpaceFor(centered)
      ? centered
      : layout.findPlacement(listPlacementsAround(centered, DEFAULT_SIZE_PX / 2 + 3));
    if (symbol) layout.addTarget({ type: 'events', symbol, marker, models: [model] });
  }
}
