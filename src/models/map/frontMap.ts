/** The small map of one front, as drawn on a Theaters card and in the widgets. */
import type { ReportedEvent } from '../api';
import { type BoundingBox, getEventStages } from '../eventGeometry';
import { type Point, projectBounds, projectToWorld } from './mercator';
import { buildOutlinePath } from './outlinePath';
import { fitViewport, projectToScreen, type Size, type Viewport } from './viewport';

/** SVG path data in screen points, in drawing order over the ocean colour. */
export interface FrontOutlines {
  land: string;
  lakes: string;
  borders: string;
  /** Drawn dashed. */
  disputedBorders: string;
}

export interface EventDot extends Point {
  eventId: string;
  severity: number;
  /** An estimated position is drawn hollow. */
  isEstimated: boolean;
}

export function frameFront(bbox: BoundingBox, size: Size): Viewport {
  return fitViewport(projectBounds(bbox), size, { padding: 0 });
}

export function buildFrontOutlines(viewport: Viewport): FrontOutlines {
  return {
    land: buildOutlinePath(viewport, 'land'),
    lakes: buildOutlinePath(viewport, 'lakes'),
    borders: buildOutlinePath(viewport, 'borders'),
    disputedBorders: buildOutlinePath(viewport, 'disputedBorders'),
  };
}

/**
 * Returns a dot at the impact, else the interception, of each event inside viewport, most severe
 * last. An event with only a launch has none, because a dot there would read as a strike.
 */
export function projectEventDots(events: ReportedEvent[], viewport: Viewport): EventDot[] {
  return events
    .flatMap((event) => {
      const stage = getEventStages(event).at(-1);
      if (!stage || stage.type === 'launch') return [];
      const { x, y } = projectToScreen(projectToWorld(stage), viewport);
      return { x, y, eventId: event.id, severity: event.severity, isEstimated: stage.isEstimated };
    })
    .filter(({ x, y }) => x >= 0 && x <= viewport.width && y >= 0 && y <= viewport.height)
    .sort((first, second) => first.severity - second.severity);
}
