import { mapColors } from '@/constants/theme';
import { hasTownDot } from '@/models/map/LabelPlacer';
import type { Point } from '@/models/map/mercator';

import type { MapLabel } from '../basemap/tileData';
import { ESTIMATED_AREA_RADIUS } from '../events/discGeometry';
import { createLabelImage, wrapText } from './labelImages';
import { createDotImage } from './markerImages';
import type { SymbolImage } from './SymbolAtlas';
import type { MapSymbol, SymbolLayout } from './SymbolLayout';
import type { TextStyle } from './text';

/** The alpha suffixes rank names below the labels of events. */
const LABEL_STYLES: Record<MapLabel['kind'], TextStyle> = {
  country: { weight: 600, sizePx: 9, letterSpacingPx: 1.6, color: mapColors.countryLabel },
  sea: { weight: 500, sizePx: 11, letterSpacingPx: 1, color: mapColors.seaLabel },
  city: { weight: 500, sizePx: 11, color: `${mapColors.cityLabel}D8` },
  town: { weight: 500, sizePx: 10, color: `${mapColors.cityLabel}B0` },
};

const DOT_IMAGE = createDotImage(LABEL_STYLES.town.color, 3.5);
const DOT_GAP_PX = 5;
const MAX_LINE_LENGTH = 20;
const LABEL_MARGIN_PX = 11;
const MIN_FACING = 0.3;
/** From orbit, a label near the horizon would extend into space. */
const MIN_ORBIT_FACING = 0.5;
const SCREEN_AREA_PER_LABEL_PX = 9000;
const MAX_LABEL_COUNT = 90;
/** A town this close to an estimated position would read as its name. */
const MIN_ESTIMATE_CLEARANCE_PX = 44;

const images = new WeakMap<MapLabel, SymbolImage>();

interface Circle extends Point {
  radius: number;
}

/** Fills the space that events leave with the names of places. labels is sorted by rank. */
export function placeMapLabels(layout: SymbolLayout, labels: MapLabel[]): void {
  const { view } = layout;
  const estimatedAreas = listEstimatedAreas(layout);
  const minFacing = view.isOrbit ? MIN_ORBIT_FACING : MIN_FACING;
  const screenArea = view.viewport.width * view.viewport.height;
  let remainingCount = Math.min(MAX_LABEL_COUNT, screenArea / SCREEN_AREA_PER_LABEL_PX);

  for (const label of labels) {
    if (remainingCount <= 0) return;
    const point = layout.projectVisiblePoint(label.position, minFacing);
    if (!point || label.minZoom > view.getZoomAt(label.position)) continue;
    if (layout.locationNames.has(label.name)) continue;
    const isSettlement = hasTownDot(label.kind);
    if (isSettlement && estimatedAreas.some((area) => containsPoint(area, point))) continue;
    const symbols = isSettlement ? fitSettlement(layout, label) : fitArea(layout, label);
    symbols.forEach((symbol) => layout.addSymbol(symbol));
    if (symbols.length > 0) remainingCount--;
  }
}

function listEstimatedAreas({ targets, view }: SymbolLayout): Circle[] {
  const radius = Math.max(MIN_ESTIMATE_CLEARANCE_PX, ESTIMATED_AREA_RADIUS * view.scale);
  return targets
    .filter((target) => target.type === 'events' && target.marker.isEstimated)
    .map(({ symbol }) => ({ ...view.projectPoint(symbol.position), radius }));
}

function containsPoint({ x, y, radius }: Circle, point: Point): boolean {
  return (point.x - x) ** 2 + (point.y - y) ** 2 < radius ** 2;
}

function createSymbol(label: MapLabel): MapSymbol {
  const style = LABEL_STYLES[label.kind];
  let image = images.get(label);
  if (!image) {
    const text = label.kind === 'country' ? label.name.toUpperCase() : label.name;
    image = createLabelImage(wrapText(text, style, MAX_LINE_LENGTH));
    images.set(label, image);
  }
  return { image, position: label.position };
}

function isUnobstructed(layout: SymbolLayout, symbol: MapSymbol): boolean {
  return layout.hasSpaceFor(symbol, LABEL_MARGIN_PX) && !layout.crossesPath(symbol);
}

function fitArea(layout: SymbolLayout, label: MapLabel): MapSymbol[] {
  const symbol = createSymbol(label);
  return isUnobstructed(layout, symbol) ? [symbol] : [];
}

/** Returns a dot with the name to its right or left, or nothing when neither fits. */
function fitSettlement(layout: SymbolLayout, label: MapLabel): MapSymbol[] {
  const dot = { image: DOT_IMAGE, position: label.position };
  if (!isUnobstructed(layout, dot)) return [];
  const symbol = createSymbol(label);
  const name = [1, -1]
    .map((side) => ({
      ...symbol,
      offset: { x: side * (DOT_GAP_PX + symbol.image.width / 2), y: 0 },
    }))
    .find((placement) => isUnobstructed(layout, placement));
  return name ? [dot, name] : [];
}
