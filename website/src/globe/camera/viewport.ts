/** Screen space is in CSS pixels, from the top left corner of the globe's container. */
import type { ViewInsets } from '@/models/globeMessages';
import type { Box, Point } from '@/models/map/mercator';

export interface ScreenSize {
  width: number;
  height: number;
}

export interface Viewport extends ScreenSize {
  insets: ViewInsets;
}

const VERTICAL_FIELD_OF_VIEW_RADIANS = 0.62;
const MIN_UNCOVERED_SIZE_PX = 120;

export function getFocalLength({ height }: ScreenSize): number {
  return height / 2 / Math.tan(VERTICAL_FIELD_OF_VIEW_RADIANS / 2);
}

/** Returns whether box is on the screen and clear of the host's controls. */
export function isUncovered(box: Box, { width, height, insets }: Viewport): boolean {
  return (
    box.minX >= insets.left &&
    box.minY >= insets.top &&
    box.maxX <= width - insets.right &&
    box.maxY <= height - insets.bottom
  );
}

/** Returns the centre and size of the area that the host's controls leave uncovered. */
export function getUncoveredArea({ width, height, insets }: Viewport): Point & ScreenSize {
  return {
    x: (insets.left + width - insets.right) / 2,
    y: (insets.top + height - insets.bottom) / 2,
    width: Math.max(MIN_UNCOVERED_SIZE_PX, width - insets.left - insets.right),
    height: Math.max(MIN_UNCOVERED_SIZE_PX, height - insets.top - insets.bottom),
  };
}
