// A square that lies on the ground and holds one disc: a glow, an estimated area or a wave.

in vec3 position;
// From (-1, -1) to (1, 1).
in vec2 corner;
in vec3 color;
// x: the disc's type. y: its least radius in pixels. z: its radius on the ground.
// w: its opacity while its event is not focused.
in vec4 shape;
// x: the event's index. y: when the animation starts. z: its duration.
in vec3 timing;

out vec2 vCorner;
out vec4 vColor;
flat out int vType;
flat out float vRadiusPx;
flat out float vProgress;

void main() {
  float pixelSize = projectPoint(position).w / uFocalLength;
  // From orbit, discs at full size would cover whole countries.
  float sizeRatio = isFocused(timing.x) ? 1.0 : mix(0.42, 0.9, smoothstep(200.0, 1600.0, uScale));
  float radius = max(shape.y * sizeRatio * pixelSize, shape.z);
  vec3 east = normalize(vec3(position.z, 0.0, -position.x));
  vec3 north = cross(position, east);

  vCorner = corner;
  vColor = vec4(color, 1.0) * getEventOpacity(timing.x) * getVisibility(position);
  if (!isFocused(timing.x)) vColor *= shape.w;
  vType = int(shape.x);
  vRadiusPx = radius / pixelSize;
  vProgress = clamp((getEventTimeMs(timing.x) - timing.y) / timing.z, 0.0, 1.0);

  bool hasEnded = vProgress == 1.0 && (vType == EXPANDING_WAVE || vType == CONTRACTING_WAVE);
  gl_Position = hasEnded || vProgress == 0.0 || vColor.a == 0.0
    ? CULLED_POSITION
    : projectPoint(position + (east * corner.x + north * corner.y) * radius);
}
