import type { ReportedEvent } from '../api';
import { type BoundingBox, getEventBounds, getEventStages } from '../eventGeometry';
import type { ViewInsets } from '../globeMessages';
import { projectBounds } from './mercator';
import type { SceneFocus } from './sceneFocus';
import { fitViewport, type Size, type Viewport } from './viewport';

const ALL_FRONTS_BOUNDS: BoundingBox = [-12.5, -6, 101.5, 56.5];
/** Leaves room for a marker, its area ring and a caption above or below it. */
const FRAME_PADDING = 52;
const MAX_PADDING_RATIO = 0.18;

const TOWN_MAX_ZOOM = 5.8;
const REGION_MAX_ZOOM = 4.5;

/** Returns the viewport that frames the focused event, else all events, else the seven fronts. */
export function frameScene(focus: SceneFocus, size: Size, insets: ViewInsets): Viewport {
  const { events, focusedEvent } = focus;
  const bounds = getEventBounds(focusedEvent ? [focusedEvent] : events) ?? ALL_FRONTS_BOUNDS;
  // A close view of an estimate would suggest a precision that the report lacks.
  const maxZoom = focusedEvent && hasExactStage(focusedEvent) ? TOWN_MAX_ZOOM : REGION_MAX_ZOOM;
  const uncoveredHeight = size.height - insets.top - insets.bottom;
  const padding = Math.min(FRAME_PADDING, uncoveredHeight * MAX_PADDING_RATIO);
  return fitViewport(projectBounds(bounds), size, { padding, insets, maxZoom });
}

function hasExactStage(event: ReportedEvent): boolean {
  return getEventStages(event).some((stage) => !stage.isEstimated);
}
