import type { Vector3 } from 'three';

import { TILE_EXTENT, type TileId } from '@/constants/basemap';
import type { Point } from '@/models/map/mercator';

import { type GeometryData, packIndices } from './tileData';
import { projectTilePoint } from './tileProjection';

/** Two segments share their vertices when the cosine of the turn between them exceeds this. */
const MIN_JOIN_COSINE = 0.4;
const MAX_INT8 = 127;

/** Turns the lines of one tile into triangle strips, which the vertex shader widens. */
export class LineTessellator {
  private readonly positions: number[] = [];
  private readonly tangents: number[] = [];
  private readonly indices: number[] = [];

  constructor(private readonly tileId: TileId) {}

  addLine(points: Point[], styleIndex: number, isDashed: boolean): void {
    const positions = points.map((point) => projectTilePoint(this.tileId, point));
    let incoming: Vector3 | undefined;
    let dashDistance = 0;
    positions.forEach((position, index) => {
      const segment = isSegmentDrawn(points[index], points[index + 1])
        ? positions[index + 1]?.clone().sub(position)
        : undefined;
      const outgoing = segment?.clone().normalize();
      const isJoined = incoming && outgoing && incoming.dot(outgoing) > MIN_JOIN_COSINE;
      if (incoming) {
        const tangent = isJoined ? incoming.add(outgoing).normalize() : incoming;
        this.addVertexPair(position, tangent, dashDistance, styleIndex);
        this.connectLastPairs();
      }
      if (outgoing && !isJoined) this.addVertexPair(position, outgoing, dashDistance, styleIndex);
      if (segment && isDashed) dashDistance += segment.length();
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
    position: Vector3,
    { x, y, z }: Vector3,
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

/** Omits segments in the tile's buffer, which include the edges along which a polygon was cut. */
function isSegmentDrawn(start?: Point, end?: Point): boolean {
  if (!start || !end || (start.x === end.x && start.y === end.y)) return false;
  return overlapsTile(start.x, end.x) && overlapsTile(start.y, end.y);
}

function overlapsTile(start: number, end: number): boolean {
  return Math.max(start, end) >= 0 && Math.min(start, end) <= TILE_EXTENT;
}
