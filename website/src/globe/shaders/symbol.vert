// Markers and labels: images from the atlas that face the screen at a constant size.

// The time since the symbols were last placed, as a fraction of the fade's duration.
uniform float uFadeProgress;
// 1 while the camera rests, so that text lands on whole device pixels.
uniform float uPixelSnapping;

in vec3 position;
// xy: from position to the image's centre. zw: from that centre to this corner. y points down.
in vec4 offsets;
in vec2 uv;
// x: the opacity when the symbols were placed. y: the target opacity. z: the entrance time.
in vec3 transition;

out vec2 vUv;
out float vOpacity;

const float ENTRANCE_DURATION_MS = 320.0;
const float ENTRANCE_GROWTH = 0.16;
const float OPACITY_BEFORE_ENTRANCE = 0.45;

void main() {
  float entrance = clamp((uFocusTimeMs - transition.z) / ENTRANCE_DURATION_MS, 0.0, 1.0);
  float fade = transition.x + clamp(transition.y - transition.x, -uFadeProgress, uFadeProgress);
  vUv = uv;
  vOpacity = fade * mix(OPACITY_BEFORE_ENTRANCE, 1.0, sqrt(entrance)) * getVisibility(position);

  vec2 offset = offsets.xy + offsets.zw * (1.0 + ENTRANCE_GROWTH * sin(PI * entrance));
  vec4 clipPosition = offsetByPixels(projectPoint(position), vec2(offset.x, -offset.y));
  vec2 halfSize = floor(uViewportSize * uPixelRatio) / 2.0;
  vec2 devicePixel = (clipPosition.xy / clipPosition.w + 1.0) * halfSize;
  // The bias keeps the corners of a centred image from rounding in different directions.
  devicePixel = mix(devicePixel, floor(devicePixel + 0.47), uPixelSnapping);
  gl_Position = clipPosition.w > 0.0
    ? vec4(devicePixel / halfSize - 1.0, 0.0, 1.0)
    : CULLED_POSITION;
}
