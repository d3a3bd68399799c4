// One triangle that covers the screen, with the camera's ray through each pixel.

uniform mat4 uCameraToWorld;
// The principal point of the projection, from the top left corner.
uniform vec2 uAnchor;

in vec2 position;

out vec3 vRay;
out vec3 vLightDirection;

// In camera space, so that no front is ever on a night side.
const vec3 LIGHT_DIRECTION = normalize(vec3(-0.45, 0.6, 0.66));

void main() {
  vec2 pixel = vec2(1.0 + position.x, 1.0 - position.y) * uViewportSize / 2.0;
  mat3 rotation = mat3(uCameraToWorld);
  vRay = rotation * vec3(pixel.x - uAnchor.x, uAnchor.y - pixel.y, -uFocalLength);
  vLightDirection = rotation * LIGHT_DIRECTION;
  gl_Position = vec4(position, 0.0, 1.0);
}
