// The image at the head of a flight, turned so that its top points along the path.

uniform vec3 uPosition;
uniform vec3 uDirection;
uniform vec2 uImageSize;
// The image's left, top, right and bottom in the atlas.
uniform vec4 uUvBounds;

// From (-1, -1) at the image's top left corner to (1, 1).
in vec2 position;

out vec2 vUv;
out float vOpacity;

void main() {
  vec4 center = projectPoint(uPosition);
  vec2 forward = projectDirection(center, uDirection);
  vec2 corner = position * uImageSize / 2.0;
  vUv = mix(uUvBounds.xy, uUvBounds.zw, position * 0.5 + 0.5);
  vOpacity = getVisibility(uPosition);
  gl_Position = offsetByPixels(center, vec2(forward.y, -forward.x) * corner.x - forward * corner.y);
}
