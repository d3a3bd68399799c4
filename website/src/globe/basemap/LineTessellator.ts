import type { Vector3Like } from 'three';

import { TILE_EXTENT, type TileId } from '@/constants/basemap';
import type { Point } from '@/models/map/mercator';

import { type GeometryData, packIndices } from './tileData';
import { getMaxEdgeLength, projectTilePoint } from './tileProjection';

/** Two segments share their vertices when the cosine of the turn between them exceeds this. */
const MIN_JOIN_COSINE = 0.4;
const MAX_INT8 = 127;

/** A unit vector, and its length before it was normalized. */
interface Direction extends Vector3Like {
  length: number;
}

/** Turns the lines of one tile into triangle strips, which the vertex shader widens. */
export class LineTessellator {
  private readonly positions: number[] = [];
  private readonly tangents: number[] = [];
  private readonly indices: number[] = [];

  constructor(private readonly tileId: TileId) {}

  addLine(line: Point[], styleIndex: number, isDashed: boolean): void {
    const points = subdivideLine(line, getMaxEdgeLength(this.tileId));
    const positions = points.map((point) => projectTilePoint(this.tileId, point));
    let incoming: Direction | undefined;
    let dashDistance = 0;
    positions.forEach((position, index) => {
      const next = positions[index + 1];
      const isDrawn = next && isSegmentDrawn(points[index], points[index + 1]);
      const outgoing = isDrawn ? getDirection(position, next) : undefined;
      const joinTangent = incoming && outgoing && getJoinTangent(incoming, outgoing);
      if (incoming) {
        this.addVertexPair(position, joinTangent ?? incoming, dashDistance, styleIndex);
        this.connectLastPairs();
      }
      if (outgoing && !joinTangent)
        this.addVertexPair(position, outgoing, dashDistance, styleIndex);
      if (outgoing && isDashed) dashDistance += outgoing.length;
      incoming = outgoing;
    });
  }

  buildGeometry(): GeometryData {
    return {
      attributes: {
        position: { array: new Float32Array(this.positions), itemSize: 4 },
        tangent: { array: new Int8Array(this.tangents), itemSize: 4 },
      },
      indices: packIndices(this.indices, this.positions.length / 4),
    };
  }

  private addVertexPair(
    position: Vector3Like,
    { x, y, z }: Vector3Like,
    dashDistance: number,
    styleIndex: number,
  ): void {
    for (let side = 0; side < 2; side++) {
      this.positions.push(position.x, position.y, position.z, dashDistance);
      this.tangents.push(x * MAX_INT8, y * MAX_INT8, z * MAX_INT8, styleIndex);
    }
  }

  private connectLastPairs(): void {
    const first = this.positions.length / 4 - 4;
    this.indices.push(first, first + 1, first + 2, first + 1, first + 2, first + 3);
  }
}

function subdivideLine(line: Point[], maxLength: number): Point[] {
  return line.flatMap((start, index) => {
    const end = line[index + 1] ?? start;
    const [width, height] = [end.x - start.x, end.y - start.y];
    const partCount = Math.ceil(Math.hypot(width, height) / maxLength);
    if (partCount <= 1) return start;
    return Array.from({ length: partCount }, (_, part) => ({
      x: start.x + (width * part) / partCount,
      y: start.y + (height * part) / partCount,
    }));
  });
}

function normalizeVector(x: number, y: number, z: number): Direction {
  const length = Math.sqrt(x * x + y * y + z * z);
  return { x: x / length, y: y / length, z: z / length, length };
}

function getDirection(start: Vector3Like, end: Vector3Like): Direction {
  return normalizeVector(end.x - start.x, end.y - start.y, end.z - start.z);
}

/** Returns the mean of two directions, or undefined when the turn is too sharp for a join. */
function getJoinTangent(a: Direction, b: Direction): Direction | undefined {
  const cosine = a.x * b.x + a.y * b.y + a.z * b.z;
  return cosine > MIN_JOIN_COSINE ? normalizeVector(a.x + b.x, a.y + b.y, a.z + b.z) : undefined;
}

/** Omits segments in the tile's buffer, which include the edges along which a polygon was cut. */
function isSegmentDrawn(start?: Point, end?: Point): boolean {
  if (!start || !end || (start.x === end.x && start.y === end.y)) return false;
  return overlapsTile(start.x, end.x) && overlapsTile(start.y, end.y);
}

function overlapsTile(start: number, end: number): boolean {
  return Math.max(start, end) >= 0 && Math.min(start, end) <= TILE_EXTENT;
}
