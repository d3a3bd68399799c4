import {
  BufferAttribute,
  BufferGeometry,
  DataTexture,
  LinearFilter,
  MathUtils,
  type RawShaderMaterial,
  RedFormat,
  type Texture,
} from 'three';

import { BASEMAP_LAYERS, TILE_EXTENT, type TileId } from '@/constants/basemap';

import { createMaterial, createMesh, type ShaderMesh } from '../rendering/meshes';
import { parseColor, type SharedUniforms } from '../rendering/uniforms';
import fillFragmentShader from '../shaders/tileFill.frag?raw';
import fillVertexShader from '../shaders/tileFill.vert?raw';
import lineFragmentShader from '../shaders/tileLine.frag?raw';
import lineVertexShader from '../shaders/tileLine.vert?raw';
import { FILL_STYLES, type LayerStyle, LINE_STYLES } from './layerStyles';
import { type GeometryData, listBuffers, type MapLabel, type TileData } from './tileData';

export interface Tile {
  id: TileId;
  fillMesh: ShaderMesh;
  lineMesh: ShaderMesh;
  labels: MapLabel[];
  byteCount: number;
  dispose(): void;
}

/** Creates the meshes of tiles, which all share one fill material and one line material. */
export class TileFactory {
  readonly fillMaterial: RawShaderMaterial;
  readonly lineMaterial: RawShaderMaterial;
  private readonly uHillshade: { value: Texture | null } = { value: null };
  private readonly uHillshadeStrength = { value: 1 };
  private readonly uWidthScale = { value: 1 };

  constructor(sharedUniforms: SharedUniforms) {
    const { uHillshade, uHillshadeStrength, uWidthScale } = this;
    this.fillMaterial = createMaterial(sharedUniforms, {
      vertexShader: fillVertexShader,
      fragmentShader: fillFragmentShader,
      defines: { STYLE_COUNT: FILL_STYLES.length, TILE_EXTENT },
      uniforms: { uStyles: { value: packStyles(FILL_STYLES) }, uHillshade, uHillshadeStrength },
    });
    this.lineMaterial = createMaterial(sharedUniforms, {
      vertexShader: lineVertexShader,
      fragmentShader: lineFragmentShader,
      defines: { STYLE_COUNT: LINE_STYLES.length },
      uniforms: {
        uStyles: { value: packStyles(LINE_STYLES) },
        uWidths: { value: LINE_STYLES.map((style) => style.widthPx) },
        uWidthScale,
      },
    });
  }

  /** Thins the lines from orbit, and softens the hillshade where its pixels would show. */
  setZoom(zoom: number): void {
    this.uWidthScale.value = MathUtils.lerp(0.42, 1, MathUtils.smoothstep(zoom, 1, 5.5));
    this.uHillshadeStrength.value = MathUtils.lerp(1.35, 0.6, MathUtils.smoothstep(zoom, 4, 7.5));
  }

  createTile(id: TileId, data: TileData): Tile {
    const hillshade = createHillshadeTexture(data.hillshade);
    const fillMesh = createMesh(this.fillMaterial, createGeometry(data.fills));
    const lineMesh = createMesh(this.lineMaterial, createGeometry(data.lines));
    fillMesh.onBeforeRender = () => {
      this.uHillshade.value = hillshade;
      this.fillMaterial.uniformsNeedUpdate = true;
    };
    return {
      id,
      fillMesh,
      lineMesh,
      labels: data.labels,
      byteCount: listBuffers(data).reduce((sum, buffer) => sum + buffer.byteLength, 0),
      dispose() {
        hillshade.dispose();
        fillMesh.geometry.dispose();
        lineMesh.geometry.dispose();
      },
    };
  }
}

function packStyles(styles: LayerStyle[]): Float32Array {
  return new Float32Array(
    styles.flatMap(({ layer, color }) => {
      // The worker adds the ocean to tiles of every zoom.
      const minZoom = layer === 'ocean' ? 0 : BASEMAP_LAYERS[layer].minZoom;
      return [...parseColor(color), minZoom];
    }),
  );
}

function createGeometry({ attributes, indices }: GeometryData): BufferGeometry {
  const geometry = new BufferGeometry().setIndex(new BufferAttribute(indices, 1));
  for (const [name, { array, itemSize }] of Object.entries(attributes)) {
    geometry.setAttribute(name, new BufferAttribute(array, itemSize));
  }
  return geometry;
}

function createHillshadeTexture(pixels: Uint8Array): DataTexture {
  const size = Math.sqrt(pixels.length);
  const texture = new DataTexture(pixels, size, size, RedFormat);
  texture.magFilter = LinearFilter;
  texture.minFilter = LinearFilter;
  texture.needsUpdate = true;
  return texture;
}
