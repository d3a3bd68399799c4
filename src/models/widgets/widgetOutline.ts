import type { BoundingBox } from '../eventGeometry';
import { buildFrontOutlines, frameFront, type FrontOutlines } from '../map/frontMap';
import { projectBounds } from '../map/mercator';
import { coverWorldBox, type Size, type Viewport } from '../map/viewport';

/** The size at which a front is projected, which sets the detail of its paths. */
const PROJECTION_SIZE: Size = { width: 180, height: 180 };
/** Keeps a dot on the edge of the bounding box inside the widget. */
const FRONT_MARGIN = 8;
/** A widget whose width divided by its height is in this range shows the whole front. */
const MIN_ASPECT_RATIO = 0.65;
const MAX_ASPECT_RATIO = 2.6;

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
    height: Math.max(height, width / MIN_ASPECT_RATIO),
  };
  return { viewport, frontSize: { width, height }, paths: buildFrontOutlines(viewport) };
}

/** Returns the scale that fits the front into size, or a larger one if the paths must cover size. */
export function getOutlineScale({ viewport, frontSize }: WidgetOutline, size: Size): number {
  const fitScale = Math.min(size.width / frontSize.width, size.height / frontSize.height);
  return Math.max(fitScale, size.width / viewport.width, size.height / viewport.height);
}
