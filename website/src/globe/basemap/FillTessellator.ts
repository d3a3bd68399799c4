import earcut, { flatten, refine } from 'earcut';

import type { TileId } from '@/constants/basemap';
import type { Point } from '@/models/map/mercator';

import { type GeometryData, packIndices } from './tileData';
import { getMaxEdgeLength, projectTilePoint } from './tileProjection';

interface Vertex extends Point {
  index: number;
}

/** Triangulates the polygons of one tile, finely enough to follow the sphere. */
export class FillTessellator {
  private readonly positions: number[] = [];
  private readonly tilePoints: number[] = [];
  private readonly indices: number[] = [];
  private readonly maxEdgeLength: number;

  constructor(private readonly tileId: TileId) {
    this.maxEdgeLength = getMaxEdgeLength(tileId);
  }

  /** rings is the outer ring, followed by its holes. */
  addPolygon(rings: Point[][], styleIndex: number): void {
    const vertices = rings.flat().map((point) => this.addVertex(point, styleIndex));
    const flattened = flatten(rings.map((ring) => ring.map(({ x, y }) => [x, y])));
    const triangles = earcut(flattened.vertices, flattened.holes);
    refine(triangles, flattened.vertices);
    for (let offset = 0; offset < triangles.length; offset += 3) {
      const [a, b, c] = triangles.slice(offset, offset + 3).map((index) => vertices[index]);
      if (a && b && c) this.addTriangle(a, b, c, styleIndex);
    }
  }

  buildGeometry(): GeometryData {
    return {
      attributes: {
        position: { array: new Float32Array(this.positions), itemSize: 3 },
        tilePoint: { array: new Int16Array(this.tilePoints), itemSize: 4 },
      },
      indices: packIndices(this.indices, this.positions.length / 3),
    };
  }

  private addVertex({ x, y }: Point, styleIndex: number): Vertex {
    const index = this.positions.length / 3;
    const position = projectTilePoint(this.tileId, { x, y });
    this.positions.push(position.x, position.y, position.z);
    this.tilePoints.push(x, y, styleIndex, 0);
    return { x, y, index };
  }

  /** Bisects the longest edge until none exceeds maxEdgeLength. */
  private addTriangle(a: Vertex, b: Vertex, c: Vertex, styleIndex: number): void {
    const squaredLength = getSquaredDistance(a, b);
    if (squaredLength < getSquaredDistance(b, c) || squaredLength < getSquaredDistance(c, a)) {
      this.addTriangle(b, c, a, styleIndex);
    } else if (squaredLength <= this.maxEdgeLength ** 2) {
      this.indices.push(a.index, b.index, c.index);
    } else {
      const midpoint = this.addVertex({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 }, styleIndex);
      this.addTriangle(a, midpoint, c, styleIndex);
      this.addTriangle(midpoint, b, c, styleIndex);
    }
  }
}

function getSquaredDistance(a: Point, b: Point): number {
  return (a.x - b.x) ** 2 + (a.y - b.y) ** 2;
}
