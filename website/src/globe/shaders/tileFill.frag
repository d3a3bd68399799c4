// Multiplies a polygon's colour by the tile's hillshade, in which 0.5 is level ground or water.

uniform sampler2D uHillshade;
uniform float uHillshadeStrength;

in vec2 vUv;
in vec4 vColor;
in float vHorizonDistance;

out vec4 fragmentColor;

void main() {
  float shade = 1.0 + (texture(uHillshade, vUv).r - 0.5) * uHillshadeStrength;
  // Polygons continue past the tile's edge. A sliver of that overlap is kept to close cracks.
  vec2 isInside = step(abs(vUv - 0.5), vec2(0.501));
  float opacity = vColor.a * isInside.x * isInside.y * step(0.0, vHorizonDistance);
  fragmentColor = vec4(vColor.rgb * shade, 1.0) * opacity;
}
