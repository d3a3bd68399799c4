import RBush from 'rbush';

import { estimateTextWidth, LABEL_HEIGHT, type LabelKind } from './labelStyles';
import { type Box, containsBox, createBox, getEnclosingBox, type Point } from './mercator';
import { projectToScreen, type Viewport } from './viewport';

interface LabelRequest {
  text: string;
  kind: LabelKind;
  worldPoint: Point;
  /** The distance from worldPoint to the text, in points. With 0 the text is centred on it. */
  gap: number;
}

export interface PlacedLabel extends LabelRequest {
  /** From worldPoint to the centre of the text, in points. */
  offset: Point;
  width: number;
}

/** The space that a label keeps free around itself, in points. */
const LABEL_MARGIN = { x: 10, y: 6 };
const TOWN_DOT_CLEARANCE = 3;

/** Positions labels one at a time, each clear of the obstacles and of all earlier labels. */
export class LabelPlacer {
  private readonly occupiedBoxes = new RBush<Box>();

  /** Labels stay inside screenBox. */
  constructor(
    private readonly viewport: Viewport,
    private readonly screenBox: Box,
  ) {}

  addSquareObstacle(worldPoint: Point, size: number): void {
    this.occupiedBoxes.insert(createBox(projectToScreen(worldPoint, this.viewport), size / 2));
  }

  addLineObstacle(worldPoints: Point[]): void {
    const points = worldPoints.map((point) => projectToScreen(point, this.viewport));
    this.occupiedBoxes.load(
      points.map((_, index) => getEnclosingBox(points.slice(index, index + 2))),
    );
  }

  /** Returns null when no side of request.worldPoint has room. */
  placeLabel(request: LabelRequest): PlacedLabel | null {
    const anchor = projectToScreen(request.worldPoint, this.viewport);
    const dotBox = createBox(anchor, TOWN_DOT_CLEARANCE);
    if (!containsBox(this.screenBox, dotBox)) return null;
    if (hasTownDot(request.kind) && !this.isFree(dotBox)) return null;

    const width = estimateTextWidth(request.text, request.kind);
    for (const offset of listTextOffsets(width, request)) {
      const center = { x: anchor.x + offset.x, y: anchor.y + offset.y };
      if (!this.isFree(createBox(center, width / 2, LABEL_HEIGHT / 2))) continue;
      this.occupiedBoxes.insert(dotBox);
      this.occupiedBoxes.insert(
        createBox(center, width / 2 + LABEL_MARGIN.x, LABEL_HEIGHT / 2 + LABEL_MARGIN.y),
      );
      return { ...request, offset, width };
    }
    return null;
  }

  private isFree(box: Box): boolean {
    return containsBox(this.screenBox, box) && !this.occupiedBoxes.collides(box);
  }
}

export function hasTownDot(kind: LabelKind): boolean {
  return kind === 'city' || kind === 'town';
}

/** Returns the candidate offsets of the text's centre, in order of preference. */
function listTextOffsets(width: number, { kind, gap }: LabelRequest): Point[] {
  const x = gap + width / 2;
  const y = gap + LABEL_HEIGHT / 2;
  const sideOffsets = [
    { x, y: 0 },
    { x: -x, y: 0 },
  ];
  if (hasTownDot(kind)) return sideOffsets;
  if (kind !== 'caption') return [0, 0.5, -0.5].map((line) => ({ x: 0, y: line * LABEL_HEIGHT }));
  const stackedOffsets = [0, x - 2 * gap, 2 * gap - x].flatMap((offsetX) => [
    { x: offsetX, y },
    { x: offsetX, y: -y },
  ]);
  return [...sideOffsets, ...stackedOffsets];
}
