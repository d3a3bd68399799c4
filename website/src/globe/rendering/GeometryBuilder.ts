import { BufferGeometry, Float32BufferAttribute, Vector2 } from 'three';

/** The corners of a square, in triangle strip order. */
export const QUAD_CORNERS = [
  new Vector2(-1, -1),
  new Vector2(1, -1),
  new Vector2(-1, 1),
  new Vector2(1, 1),
];

/** A number, or a three.js vector or colour. */
type AttributeValue = number | { toArray(array: number[], offset: number): unknown };

/** Collects triangle strips whose vertex fields become the shader attributes of the same names. */
export class GeometryBuilder {
  private readonly attributeValues: Record<string, number[]> = {};
  private readonly indices: number[] = [];
  private vertexCount = 0;

  /** Every vertex of a geometry must have the same fields. */
  addStrip(vertices: Record<string, AttributeValue>[]): void {
    vertices.forEach((vertex, stripIndex) => {
      for (const name in vertex) {
        const values = (this.attributeValues[name] ??= []);
        const value = vertex[name];
        if (typeof value === 'number') values.push(value);
        else value?.toArray(values, values.length);
      }
      const index = this.vertexCount++;
      if (stripIndex >= 2) this.indices.push(index - 2, index - 1, index);
    });
  }

  buildGeometry(): BufferGeometry {
    const geometry = new BufferGeometry().setIndex(this.indices);
    for (const [name, values] of Object.entries(this.attributeValues)) {
      const itemSize = values.length / this.vertexCount;
      geometry.setAttribute(name, new Float32BufferAttribute(values, itemSize));
    }
    return geometry;
  }
}
