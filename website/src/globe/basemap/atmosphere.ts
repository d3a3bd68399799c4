import { BufferGeometry, Float32BufferAttribute } from 'three';

import { mapColors } from '@/constants/theme';

import { createMaterial, createMesh, type ShaderMesh } from '../rendering/meshes';
import { parseColor, type SharedUniforms } from '../rendering/uniforms';
import fragmentShader from '../shaders/atmosphere.frag?raw';
import vertexShader from '../shaders/atmosphere.vert?raw';

const SPACE_COLOR = '#0B0D10';
const SCREEN_TRIANGLE = [-1, -1, 3, -1, -1, 3];

export function createAtmosphereMesh(sharedUniforms: SharedUniforms): ShaderMesh {
  const material = createMaterial(sharedUniforms, {
    vertexShader,
    fragmentShader,
    uniforms: {
      uAtmosphereColor: { value: parseColor(mapColors.atmosphere) },
      uSpaceColor: { value: parseColor(SPACE_COLOR) },
    },
  });
  const positions = new Float32BufferAttribute(SCREEN_TRIANGLE, 2);
  return createMesh(material, new BufferGeometry().setAttribute('position', positions));
}
