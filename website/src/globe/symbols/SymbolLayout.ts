import RBush from 'rbush';
import type { Vector3Like } from 'three';

import { type Box, createBox, type Point } from '@/models/map/mercator';

import type { GlobeView } from '../camera/GlobeView';
import { isUncovered } from '../camera/viewport';
import type { EventModel, Marker } from '../events/eventModel';
import type { FrontSummary } from '../events/fronts';
import type { SymbolImage } from './SymbolAtlas';

export interface MapSymbol {
  image: SymbolImage;
  position: Vector3Like;
  /** From the projection of position to the centre of image. */
  offset?: Point;
  opacity?: number;
  /** Until the focused event reaches this time, the symbol is faint. */
  entranceTimeMs?: number;
}

export interface MarkerTarget {
  type: 'events';
  symbol: MapSymbol;
  marker: Marker;
  /** The event of marker, then the others that the symbol stands for. */
  models: [EventModel, ...EventModel[]];
}

export type TapTarget = MarkerTarget | { type: 'front'; symbol: MapSymbol; front: FrontSummary };

/** Directions from an anchor, in order of preference. */
const SIDES: Point[] = [
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0, y: 1 },
  { x: 0, y: -1 },
  { x: 1, y: 0.7 },
  { x: -1, y: 0.7 },
  { x: 1, y: -0.7 },
  { x: -1, y: -0.7 },
  { x: 0.5, y: 1 },
  { x: -0.5, y: 1 },
  { x: 0.5, y: -1 },
  { x: -0.5, y: -1 },
];

/** Markers just off the screen are placed too, so that a drag does not wait for them. */
const OFFSCREEN_MARGIN_PX = 60;
const EDGE_MARGIN_PX = 4;
const PATH_MARGIN_PX = 2;

export function getSymbolCenter({ position, offset }: MapSymbol, view: GlobeView): Point {
  const { x, y } = view.projectPoint(position);
  return { x: x + (offset?.x ?? 0), y: y + (offset?.y ?? 0) };
}

export function hasSymbolEntered({ entranceTimeMs }: MapSymbol, focusTimeMs: number): boolean {
  return entranceTimeMs === undefined || entranceTimeMs <= focusTimeMs;
}

/** Returns symbol on each side of its anchor, which is its present centre, gapPx away from it. */
export function listPlacementsAround(symbol: MapSymbol, gapPx: number): MapSymbol[] {
  const { image, offset = { x: 0, y: 0 } } = symbol;
  return SIDES.map(({ x, y }) => ({
    ...symbol,
    offset: {
      x: offset.x + x * (gapPx + image.width / 2),
      y: offset.y + y * (gapPx + image.height / 2),
    },
  }));
}

/** The symbols placed for one view, and the screen space that they and the flight paths take. */
export class SymbolLayout {
  readonly symbols: MapSymbol[] = [];
  readonly targets: TapTarget[] = [];
  /** The place names that event labels show, which the basemap does not repeat. */
  readonly locationNames = new Set<string>();
  private readonly symbolIndex = new RBush<Box>();
  private readonly pathIndex = new RBush<Box>();

  constructor(readonly view: GlobeView) {}

  /** Returns null when position is off the screen or behind the horizon. */
  projectVisiblePoint(position: Vector3Like, minFacing = 0.08): Point | null {
    if (this.view.getFacing(position) < minFacing) return null;
    const { width, height } = this.view.viewport;
    const point = this.view.projectPoint(position);
    const overflowPx = Math.max(-point.x, -point.y, point.x - width, point.y - height);
    return overflowPx < OFFSCREEN_MARGIN_PX ? point : null;
  }

  addSymbol(symbol: MapSymbol): void {
    this.symbols.push(symbol);
    this.symbolIndex.insert(this.getSymbolBox(symbol, 0));
  }

  addTarget(target: TapTarget): void {
    this.addSymbol(target.symbol);
    this.targets.push(target);
  }

  reservePath(positions: Vector3Like[]): void {
    const points = positions.map((position) => this.projectVisiblePoint(position));
    const boxes = points.flatMap((start, index) => {
      const end = points[index + 1];
      if (!start || !end) return [];
      const center = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
      return createBox(center, Math.abs(end.x - center.x), Math.abs(end.y - center.y));
    });
    this.pathIndex.load(boxes);
  }

  /** Returns whether symbol is clear of the host's controls, and marginPx from other symbols. */
  hasSpaceFor(symbol: MapSymbol, marginPx = 1): boolean {
    return (
      isUncovered(this.getSymbolBox(symbol, EDGE_MARGIN_PX), this.view.viewport) &&
      !this.overlapsSymbol(symbol, marginPx)
    );
  }

  overlapsSymbol(symbol: MapSymbol, marginPx = 0): boolean {
    return this.symbolIndex.collides(this.getSymbolBox(symbol, marginPx));
  }

  crossesPath(symbol: MapSymbol): boolean {
    return this.pathIndex.collides(this.getSymbolBox(symbol, PATH_MARGIN_PX));
  }

  /** Returns the first of placements that has space, preferring one that crosses no path. */
  findPlacement(placements: MapSymbol[]): MapSymbol | undefined {
    return (
      placements.find((symbol) => this.hasSpaceFor(symbol) && !this.crossesPath(symbol)) ??
      placements.find((symbol) => this.hasSpaceFor(symbol))
    );
  }

  private getSymbolBox(symbol: MapSymbol, marginPx: number): Box {
    const { width, height } = symbol.image;
    const center = getSymbolCenter(symbol, this.view);
    return createBox(center, width / 2 + marginPx, height / 2 + marginPx);
  }
}
