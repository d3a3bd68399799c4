import type { BoundingBox } from '../eventGeometry';
import { buildFrontOutlines, frameFront, type FrontOutlines } from '../map/frontMap';
import { projectBounds } from '../map/mercator';
import { coverWorldBox, type Size, type Viewport } from '../map/viewport';

/** The size at which a front is projected, which sets the detail of its paths. */
const PROJECTION_SIZE: Size = { width: 180, height: 180 };
/** Keeps a dot on the edge of the bounding box inside the widget. */
const FRONT_MARGIN = 8;
/** The paths extend around the front to these ratios of width to height. Beyond them it is cropped. */
const MIN_ASPECT_RATIO = 0.6;
const MAX_ASPECT_RATIO = 3;
/** The least height of the paths divided by that of the front. The excess lies behind the heading. */
const MIN_HEIGHT_RATIO = 1.5;

/** The front is centred below this many points, so that the widget's heading covers no dot. */
export const HEADING_HEIGHT = 30;

/** A front and its surroundings, projected once for widgets of every size. */
export interface WidgetOutline {
  /** The projection and extent of paths. */
  viewport: Viewport;
  /** The size of the front's bounding box and its margin, centred in viewport. */
  frontSize: Size;
  paths: FrontOutlines;
}

const outlinesByBbox = new Map<string, WidgetOutline>();

export function getWidgetOutline(bbox: BoundingBox): WidgetOutline {
  const outline = outlinesByBbox.get(bbox.join()) ?? buildWidgetOutline(bbox);
  outlinesByBbox.set(bbox.join(), outline);
  return outline;
}

function buildWidgetOutline(bbox: BoundingBox): WidgetOutline {
  const { zoom } = frameFront(bbox, PROJECTION_SIZE);
  const { width, height, ...camera } = coverWorldBox(projectBounds(bbox), zoom, FRONT_MARGIN);
  const viewport = {
    ...camera,
    width: Math.max(width, height * MAX_ASPECT_RATIO),
    height: Math.max(height * MIN_HEIGHT_RATIO, width / MIN_ASPECT_RATIO),
  };
  return { viewport, frontSize: { width, height }, paths: buildFrontOutlines(viewport) };
}

/** Returns the scale that fits the front below the heading, or a larger one that covers size. */
export function getOutlineScale({ viewport, frontSize }: WidgetOutline, size: Size): number {
  const { width, height } = size;
  const fitScale = Math.min(width / frontSize.width, (height - HEADING_HEIGHT) / frontSize.height);
  const coverScale = Math.max(width / viewport.width, (height + HEADING_HEIGHT) / viewport.height);
  return Math.max(fitScale, coverScale);
}
