/** Decides what both 2D maps draw over the basemap for one viewport. */
import type { ViewInsets } from '../globeMessages';
import { type BasemapLabel, readLabels, selectTiles } from './bundledTiles';
import { buildFlightArc, type FlightArc } from './flightArc';
import { hasTownDot, LabelPlacer, type PlacedLabel } from './LabelPlacer';
import { getMarkerCaption } from './markerCaption';
import {
  AREA_RING_SIZE,
  CLUSTER_SIZE,
  layOutMarkers,
  type MapMarker,
  MARKER_SIZE,
} from './markerLayout';
import { containsBox, createBox, getEnclosingBox, getWorldSize } from './mercator';
import type { SceneFocus } from './sceneFocus';
import { getUncoveredBox, getWorldBox, type Viewport } from './viewport';

export type SceneMarker = MapMarker & {
  /** A cluster shows the number of its events in place of a glyph. */
  isCluster: boolean;
  isDimmed: boolean;
  caption: PlacedLabel | null;
};

interface SceneLayout {
  /** Most important first. */
  markers: SceneMarker[];
  labels: PlacedLabel[];
  focusedArc: FlightArc | null;
  otherArcs: FlightArc[];
}

/** Markers this many points outside the view are kept, so that a pan reveals them at once. */
const MARKER_OVERSCAN = 150;
const CAPTION_GAP = 4;
const AREA_RING_CLEARANCE = 8;
const TOWN_LABEL_GAP = 6;
/** The view has at most one basemap label for each of this many square points. */
const AREA_PER_LABEL = 8000;

export function layOutScene(
  focus: SceneFocus,
  viewport: Viewport,
  insets: ViewInsets,
): SceneLayout {
  const focusedArc = focus.focusedEvent && buildFlightArc(focus.focusedEvent);
  const otherArcs = listOtherArcs(focus, viewport.zoom);
  const markers = listSceneMarkers(focus, viewport);

  const screenBox = getUncoveredBox(viewport, insets);
  const placer = new LabelPlacer(viewport, screenBox);
  if (focusedArc) placer.addLineObstacle(focusedArc.points);
  for (const arc of otherArcs) placer.addLineObstacle(arc.points);
  for (const marker of markers) placer.addSquareObstacle(marker.worldPoint, getMarkerSize(marker));

  const basemapLabels = listBasemapLabels(viewport);
  const towns = basemapLabels.filter((label) => hasTownDot(label.kind));
  for (const marker of markers) {
    if (needsCaption(marker, focus)) marker.caption = placeCaption(placer, marker, towns);
  }

  // A town's name beside an area ring would read as the name of the estimated position.
  for (const marker of markers.filter(({ isEstimated }) => isEstimated)) {
    placer.addSquareObstacle(marker.worldPoint, AREA_RING_SIZE + 2 * AREA_RING_CLEARANCE);
  }

  const captions = new Set(markers.map((marker) => marker.caption?.text));
  const screenArea = (screenBox.maxX - screenBox.minX) * (screenBox.maxY - screenBox.minY);
  const labels = placeBasemapLabels(
    placer,
    basemapLabels.filter((label) => !captions.has(label.name)),
    screenArea / AREA_PER_LABEL,
  );
  return { markers, labels, focusedArc, otherArcs };
}

/** Omits the flights that are too short at zoom to show their launch marker. */
function listOtherArcs({ events, focusedEvent }: SceneFocus, zoom: number): FlightArc[] {
  return events
    .filter((event) => event !== focusedEvent)
    .flatMap((event) => buildFlightArc(event) ?? [])
    .filter((arc) => {
      const { minX, minY, maxX, maxY } = getEnclosingBox(arc.points);
      return Math.max(maxX - minX, maxY - minY) * getWorldSize(zoom) > MARKER_SIZE;
    });
}

function listSceneMarkers(focus: SceneFocus, viewport: Viewport): SceneMarker[] {
  const worldBox = getWorldBox(viewport, MARKER_OVERSCAN);
  return layOutMarkers(focus, viewport.zoom)
    .filter((marker) => containsBox(worldBox, createBox(marker.worldPoint, 0)))
    .map((marker) => {
      const isFocused = marker.event === focus.focusedEvent;
      return {
        ...marker,
        isCluster: !isFocused && marker.isPrimary && marker.events.length > 1,
        isDimmed: !isFocused && focus.focusedEvent !== null,
        caption: null,
      };
    });
}

function getMarkerSize(marker: SceneMarker): number {
  return marker.isCluster ? CLUSTER_SIZE : MARKER_SIZE;
}

/** Without a focus, a marker is named only when all its events report the same location. */
function needsCaption({ event, events, isPrimary }: SceneMarker, focus: SceneFocus): boolean {
  if (focus.focusedEvent) return event === focus.focusedEvent;
  return isPrimary && events.every(({ locationName }) => locationName === event.locationName);
}

function placeCaption(
  placer: LabelPlacer,
  marker: SceneMarker,
  towns: BasemapLabel[],
): PlacedLabel | null {
  const text = getMarkerCaption(marker, towns);
  if (text === undefined) return null;
  const gap = getMarkerSize(marker) / 2 + CAPTION_GAP;
  return placer.placeLabel({ text, kind: 'caption', worldPoint: marker.worldPoint, gap });
}

/** Returns the labels inside viewport that its zoom shows, most important first. */
function listBasemapLabels(viewport: Viewport): BasemapLabel[] {
  const worldBox = getWorldBox(viewport);
  const labels = new Set(selectTiles(worldBox, viewport.zoom).flatMap(readLabels));
  return [...labels]
    .filter((label) => label.minZoom <= viewport.zoom)
    .filter((label) => containsBox(worldBox, createBox(label.worldPoint, 0)))
    .sort((first, second) => first.rank - second.rank);
}

function placeBasemapLabels(
  placer: LabelPlacer,
  basemapLabels: BasemapLabel[],
  maxCount: number,
): PlacedLabel[] {
  const labels: PlacedLabel[] = [];
  for (const { name, kind, worldPoint } of basemapLabels) {
    if (labels.length >= maxCount) break;
    const text = kind === 'country' ? name.toUpperCase() : name;
    const gap = hasTownDot(kind) ? TOWN_LABEL_GAP : 0;
    const label = placer.placeLabel({ text, kind, worldPoint, gap });
    if (label) labels.push(label);
  }
  return labels;
}
