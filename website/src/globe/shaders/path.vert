// Flight paths, ground tracks and the stems under bursts, for all events in one draw call.

in vec3 position;
in vec3 tangent;
in vec3 color;
// x: the side (-1 or 1). y: the width. z: the opacity. w: the distance along a dashed line, or 0.
in vec4 stroke;
// x: the event's index. y: when the flight passes this point.
in vec2 timing;

out vec4 vColor;
out float vOffset;
out float vHalfWidth;
out float vDashDistance;
out float vAgeMs;

void main() {
  float opacity = stroke.z * getEventOpacity(timing.x) * getVisibility(position);
  vColor = vec4(color, opacity);
  vHalfWidth = stroke.y * (isFocused(timing.x) ? 0.65 : 0.5);
  vOffset = opacity > 0.0 ? stroke.x * vHalfWidth * float(GLOW_WIDTH_RATIO) : 0.0;
  vDashDistance = stroke.w * uScale;
  vAgeMs = getEventTimeMs(timing.x) - timing.y;
  gl_Position = extrudeLine(projectPoint(position), tangent, vOffset);
}
