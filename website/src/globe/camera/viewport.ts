/** Screen space is in CSS pixels, from the top left corner of the globe's container. */
import type { ViewInsets } from '@/models/globeMessages';
import { type Box, containsBox, type Point } from '@/models/map/mercator';
import { getUncoveredBox, type Size } from '@/models/map/viewport';

export interface Viewport extends Size {
  insets: ViewInsets;
}

export const NO_INSETS: ViewInsets = { top: 0, right: 0, bottom: 0, left: 0 };

const VERTICAL_FIELD_OF_VIEW_RADIANS = 0.62;
const MIN_UNCOVERED_SIZE_PX = 120;

export function getFocalLength({ height }: Size): number {
  return height / 2 / Math.tan(VERTICAL_FIELD_OF_VIEW_RADIANS / 2);
}

/** Returns whether box is on the screen and clear of the host's controls. */
export function isUncovered(box: Box, viewport: Viewport): boolean {
  return containsBox(getUncoveredBox(viewport, viewport.insets), box);
}

/** Returns the centre and size of the area that the host's controls leave uncovered. */
export function getUncoveredArea({ width, height, insets }: Viewport): Point & Size {
  return {
    x: (insets.left + width - insets.right) / 2,
    y: (insets.top + height - insets.bottom) / 2,
    width: Math.max(MIN_UNCOVERED_SIZE_PX, width - insets.left - insets.right),
    height: Math.max(MIN_UNCOVERED_SIZE_PX, height - insets.top - insets.bottom),
  };
}
