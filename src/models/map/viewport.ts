import type { ViewInsets } from '../globeMessages';
import { type Box, createBox, getWorldSize, type Point } from './mercator';

export interface Size {
  width: number;
  height: number;
}

/** x and y are the position on the world square that is at the centre of the view. */
export interface MapCamera extends Point {
  zoom: number;
}

/** A camera and the size of its view, in points. */
export interface Viewport extends MapCamera, Size {}

export const MIN_MAP_ZOOM = 0.5;
export const MAX_MAP_ZOOM = 8.5;

export function projectToScreen(worldPoint: Point, viewport: Viewport): Point {
  'worklet';
  const worldSize = getWorldSize(viewport.zoom);
  return {
    x: (worldPoint.x - viewport.x) * worldSize + viewport.width / 2,
    y: (worldPoint.y - viewport.y) * worldSize + viewport.height / 2,
  };
}

export function unprojectFromScreen(screenPoint: Point, viewport: Viewport): Point {
  'worklet';
  const worldSize = getWorldSize(viewport.zoom);
  return {
    x: (screenPoint.x - viewport.width / 2) / worldSize + viewport.x,
    y: (screenPoint.y - viewport.height / 2) / worldSize + viewport.y,
  };
}

/** Returns the camera that shows worldPoint at screenPoint, with zoom limited to the map's range. */
export function alignCamera(
  worldPoint: Point,
  screenPoint: Point,
  zoom: number,
  size: Size,
): MapCamera {
  'worklet';
  const limitedZoom = Math.min(MAX_MAP_ZOOM, Math.max(MIN_MAP_ZOOM, zoom));
  const worldSize = getWorldSize(limitedZoom);
  return {
    x: worldPoint.x - (screenPoint.x - size.width / 2) / worldSize,
    y: worldPoint.y - (screenPoint.y - size.height / 2) / worldSize,
    zoom: limitedZoom,
  };
}

/** Returns the part of the world square that viewport shows, plus margin points on each side. */
export function getWorldBox(viewport: Viewport, margin = 0): Box {
  const worldSize = getWorldSize(viewport.zoom);
  const halfWidth = (viewport.width / 2 + margin) / worldSize;
  return createBox(viewport, halfWidth, (viewport.height / 2 + margin) / worldSize);
}

/** Returns the part of the screen that insets leave uncovered. */
export function getUncoveredBox({ width, height }: Size, insets: ViewInsets): Box {
  return {
    minX: insets.left,
    minY: insets.top,
    maxX: width - insets.right,
    maxY: height - insets.bottom,
  };
}

interface FitOptions {
  /** The least distance from the box to the edge of the uncovered area, in points. */
  padding: number;
  insets?: ViewInsets;
  maxZoom?: number;
}

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Returns the closest viewport that has worldBox in the middle of its uncovered area. */
export function fitViewport(
  worldBox: Box,
  size: Size,
  { padding, insets = NO_INSETS, maxZoom = MAX_MAP_ZOOM }: FitOptions,
): Viewport {
  const screenBox = getUncoveredBox(size, insets);
  const worldSize = Math.min(
    Math.max(1, screenBox.maxX - screenBox.minX - 2 * padding) / (worldBox.maxX - worldBox.minX),
    Math.max(1, screenBox.maxY - screenBox.minY - 2 * padding) / (worldBox.maxY - worldBox.minY),
  );
  const zoom = Math.min(maxZoom, Math.log2(worldSize / getWorldSize(0)));
  const camera = alignCamera(getBoxCenter(worldBox), getBoxCenter(screenBox), zoom, size);
  return { ...camera, width: size.width, height: size.height };
}

/** Returns the viewport that shows exactly worldBox at zoom, plus margin points on each side. */
export function coverWorldBox(worldBox: Box, zoom: number, margin: number): Viewport {
  const worldSize = getWorldSize(zoom);
  return {
    ...getBoxCenter(worldBox),
    zoom,
    width: Math.round((worldBox.maxX - worldBox.minX) * worldSize) + 2 * margin,
    height: Math.round((worldBox.maxY - worldBox.minY) * worldSize) + 2 * margin,
  };
}

export function getViewportKey({ x, y, zoom, width, height }: Viewport): string {
  return [x, y, zoom, width, height].join();
}

function getBoxCenter({ minX, minY, maxX, maxY }: Box): Point {
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
}
