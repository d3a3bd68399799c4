// Draws the part of a path that has been flown, with a soft glow and a bright head.

in vec4 vColor;
in float vOffset;
in float vHalfWidth;
in float vDashDistance;
in float vAgeMs;

out vec4 fragmentColor;

const float DASH_PERIOD = 10.0;
const float DASH_LENGTH = 6.0;
const float HEAD_FADE_MS = 380.0;

void main() {
  float distanceFromDash = abs(fract(vDashDistance / DASH_PERIOD + 0.5) - 0.5) * DASH_PERIOD;
  float dash = getCoverage(DASH_LENGTH / 2.0 - distanceFromDash);
  float core = getCoverage(vHalfWidth - abs(vOffset)) * dash;
  float head = exp(-max(vAgeMs, 0.0) / HEAD_FADE_MS);
  float falloff = 1.0 - abs(vOffset) / (vHalfWidth * float(GLOW_WIDTH_RATIO));
  float glow = falloff * falloff * (0.2 + 0.5 * head) * (1.0 - core);

  vec3 coreColor = mix(vColor.rgb, vec3(1.0), head);
  fragmentColor = vec4(coreColor * core + vColor.rgb * glow, core + glow);
  fragmentColor *= vColor.a * step(0.0, vAgeMs);
}
