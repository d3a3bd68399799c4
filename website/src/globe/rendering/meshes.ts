import {
  BufferGeometry,
  DoubleSide,
  GLSL3,
  Mesh,
  RawShaderMaterial,
  type ShaderMaterialParameters,
} from 'three';

import focusChunk from '../shaders/focus.glsl?raw';
import viewChunk from '../shaders/view.glsl?raw';
import type { SharedUniforms } from './uniforms';

export type ShaderMesh = Mesh<BufferGeometry, RawShaderMaterial>;

interface MaterialOptions extends ShaderMaterialParameters {
  vertexShader: string;
  fragmentShader: string;
}

/** The globe has no depth buffer: meshes are blended in scene order, and shaders hide the far side. */
export function createMaterial(
  sharedUniforms: SharedUniforms,
  { vertexShader, fragmentShader, uniforms, ...parameters }: MaterialOptions,
): RawShaderMaterial {
  return new RawShaderMaterial({
    glslVersion: GLSL3,
    vertexShader: viewChunk + focusChunk + vertexShader,
    fragmentShader: viewChunk + fragmentShader,
    uniforms: { ...sharedUniforms, ...uniforms },
    transparent: true,
    premultipliedAlpha: true,
    depthTest: false,
    side: DoubleSide,
    ...parameters,
  });
}

export function createMesh(
  material: RawShaderMaterial,
  geometry = new BufferGeometry(),
): ShaderMesh {
  const mesh = new Mesh(geometry, material);
  mesh.frustumCulled = false;
  return mesh;
}

/** Frees the previous geometry's buffers. An empty mesh stays visible, which compiles its shaders early. */
export function replaceGeometry(mesh: ShaderMesh, geometry: BufferGeometry): void {
  mesh.geometry.dispose();
  mesh.geometry = geometry;
}
