import RBush from 'rbush';

import type { HardwareRef, ReportedEvent } from '../api';
import { type EventStage, getEventStages } from '../eventGeometry';
import { buildFlightArc, SEGMENTS_PER_LEG } from './flightArc';
import { type Box, createBox, getWorldSize, type Point, projectToWorld } from './mercator';
import type { SceneFocus } from './sceneFocus';

interface MarkerBase {
  key: string;
  event: ReportedEvent;
  worldPoint: Point;
  isEstimated: boolean;
  /** Whether this is the last stage of event, which stands for the whole event. */
  isPrimary: boolean;
  /** event, then the events whose markers were merged into this one. A tap opens them. */
  events: ReportedEvent[];
}

export type MapMarker = MarkerBase &
  ({ type: 'stage'; stage: EventStage } | { type: 'hardware'; hardware: HardwareRef });

interface IndexEntry extends Box {
  marker: MapMarker;
}

export const MARKER_SIZE = 20;
export const CLUSTER_SIZE = 26;
/** Reports give no error bound, so the ring around an estimated position has a nominal size. */
export const AREA_RING_SIZE = 44;

/** At this distance, in points, the touch target of a marker leaves its neighbour's glyph free. */
const PRIMARY_MARKER_SPACING = 30;
/** Below this zoom, only the focused event shows its hardware. */
const HARDWARE_MIN_ZOOM = 2.5;

/** Screen offsets for a marker of the focused event, nearest first. */
const DISPLACEMENTS: Point[] = [12, 22, 32].flatMap((distance) =>
  [90, 180, 0, 270, 135, 45, 225, 315].map((degrees) => ({
    x: distance * Math.cos((degrees * Math.PI) / 180),
    y: distance * Math.sin((degrees * Math.PI) / 180),
  })),
);

/**
 * Returns markers that do not overlap at zoom, most important first. The focused event keeps all
 * of its markers. Other events merge into clusters, and lose the secondary markers that collide.
 */
export function layOutMarkers({ events, focusedEvent }: SceneFocus, zoom: number): MapMarker[] {
  const worldSize = getWorldSize(zoom);
  const index = new RBush<IndexEntry>();
  const markers: MapMarker[] = [];

  function addMarker(marker: MapMarker): void {
    index.insert({ ...createBox(marker.worldPoint, 0), marker });
    markers.push(marker);
  }

  function findNeighbor(worldPoint: Point, distance: number): MapMarker | undefined {
    return index.search(createBox(worldPoint, distance / worldSize))[0]?.marker;
  }

  for (const marker of focusedEvent ? listEventMarkers(focusedEvent) : []) {
    const worldPoint = listCandidatePoints(marker, worldSize).find(
      (candidate) => !findNeighbor(candidate, MARKER_SIZE),
    );
    if (worldPoint) addMarker({ ...marker, worldPoint });
  }

  const otherMarkers = events
    .filter((event) => event !== focusedEvent)
    .flatMap(listEventMarkers)
    .filter((marker) => marker.isPrimary || marker.type === 'stage' || zoom >= HARDWARE_MIN_ZOOM)
    .sort(compareImportance);
  for (const marker of otherMarkers) {
    const spacing = marker.isPrimary ? PRIMARY_MARKER_SPACING : MARKER_SIZE;
    const neighbor = findNeighbor(marker.worldPoint, spacing);
    if (!neighbor) addMarker(marker);
    else if (canMerge(marker, neighbor)) neighbor.events.push(marker.event);
  }
  return markers;
}

/** Returns the markers of the stages of event from last to first, then those of its hardware. */
function listEventMarkers(event: ReportedEvent): MapMarker[] {
  const stageMarkers = getEventStages(event).map((stage) => ({
    type: 'stage' as const,
    stage,
    worldPoint: projectToWorld(stage),
    isEstimated: stage.isEstimated,
  }));
  const hardwareMarkers = event.hardware.map((hardware) => ({
    type: 'hardware' as const,
    hardware,
    worldPoint: projectToWorld(hardware),
    isEstimated: hardware.estimated,
  }));
  return [...stageMarkers.reverse(), ...hardwareMarkers].map((marker, markerIndex) => ({
    ...marker,
    key: `${event.id}/${markerIndex}`,
    event,
    isPrimary: markerIndex === 0,
    events: [event],
  }));
}

/** Returns where marker may be drawn, best first. A displaced burst stays on its flight path. */
function listCandidatePoints(marker: MapMarker, worldSize: number): Point[] {
  const { x, y } = marker.worldPoint;
  const isBurst = marker.type === 'stage' && marker.stage.type === 'interception';
  const arc = isBurst ? buildFlightArc(marker.event) : null;
  return [
    marker.worldPoint,
    ...(arc?.points.slice(0, SEGMENTS_PER_LEG).reverse() ?? []),
    ...DISPLACEMENTS.map((offset) => ({
      x: x + offset.x / worldSize,
      y: y + offset.y / worldSize,
    })),
  ];
}

/** Orders primary markers first, then exact positions, then higher severities. */
function compareImportance(first: MapMarker, second: MapMarker): number {
  return (
    Number(second.isPrimary) - Number(first.isPrimary) ||
    Number(first.isEstimated) - Number(second.isEstimated) ||
    second.event.severity - first.event.severity
  );
}

/** A cluster counts the events that end there, so a secondary marker never joins one. */
function canMerge(marker: MapMarker, neighbor: MapMarker): boolean {
  return (marker.isPrimary || !neighbor.isPrimary) && !neighbor.events.includes(marker.event);
}
