import { Vector2, Vector3, Vector4 } from 'three';

import { sampleTrajectory } from '../events/trajectory';
import { GeometryBuilder, QUAD_CORNERS } from '../rendering/GeometryBuilder';
import { createMaterial, createMesh, type ShaderMesh } from '../rendering/meshes';
import type { SharedUniforms } from '../rendering/uniforms';
import type { SceneFrame } from '../SceneState';
import vertexShader from '../shaders/projectile.vert?raw';
import fragmentShader from '../shaders/symbol.frag?raw';
import { createProjectileImage } from './markerImages';
import type { SymbolAtlas } from './SymbolAtlas';

/** Draws the missile, drone or aircraft at the head of the focused flight. */
export class ProjectileLayer {
  readonly mesh: ShaderMesh;
  private readonly uniforms = {
    uPosition: { value: new Vector3() },
    uDirection: { value: new Vector3() },
    uImageSize: { value: new Vector2() },
    uUvBounds: { value: new Vector4() },
  };

  constructor(
    sharedUniforms: SharedUniforms,
    private readonly atlas: SymbolAtlas,
  ) {
    const uniforms = { ...this.uniforms, uAtlas: { value: atlas.texture } };
    const material = createMaterial(sharedUniforms, { vertexShader, fragmentShader, uniforms });
    const builder = new GeometryBuilder();
    builder.addStrip(QUAD_CORNERS.map((position) => ({ position })));
    this.mesh = createMesh(material, builder.buildGeometry());
  }

  applyFrame({ focus, focusTimeMs }: SceneFrame): void {
    const sample = focus && sampleTrajectory(focus.path, focusTimeMs);
    const entry = sample && this.atlas.getEntry(createProjectileImage(focus.event.kind));
    this.mesh.geometry.setDrawRange(0, entry ? Infinity : 0);
    if (!entry) return;
    this.uniforms.uPosition.value = sample.position;
    this.uniforms.uDirection.value = sample.direction;
    this.uniforms.uImageSize.value = entry.size;
    this.uniforms.uUvBounds.value = entry.uvBounds;
  }
}
