// The polygons of a basemap tile.

// By style index: the colour, and the zoom at which the layer appears.
uniform vec4 uStyles[STYLE_COUNT];

in vec3 position;
// xy: tile coordinates. z: the style index.
in vec4 tilePoint;

out vec2 vUv;
out vec4 vColor;
// Negative beyond the horizon.
out float vHorizonDistance;

void main() {
  vec4 style = uStyles[int(tilePoint.z)];
  vUv = tilePoint.xy / float(TILE_EXTENT);
  vColor = vec4(style.rgb, getLayerOpacity(position, style.a));
  vHorizonDistance = dot(position, uCameraPosition) - 1.0;
  gl_Position = projectPoint(position);
}
