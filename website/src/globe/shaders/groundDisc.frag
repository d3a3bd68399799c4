// Shades a disc by its type. Each function returns the opacity at radius, which is 1 at the rim.

in vec2 vCorner;
in vec4 vColor;
flat in int vType;
flat in float vRadiusPx;
flat in float vProgress;

out vec4 fragmentColor;

float shadeOutline(float radius, float outlineRadius, float widthPx) {
  return 1.0 - smoothstep(0.0, widthPx, abs(radius - outlineRadius) * vRadiusPx);
}

// Starts bright and settles to a faint, lasting glow.
float shadeGlow(float radius) {
  float falloff = max(1.0 - radius, 0.0);
  return falloff * falloff * mix(1.0, 0.5, vProgress);
}

// An empty centre and a soft rim: the position is somewhere in this area.
float shadeEstimatedArea(float radius) {
  float rim = 0.92;
  float fill = (0.04 + 0.13 * smoothstep(0.35, rim, radius)) * step(radius, rim);
  return (fill + 0.3 * shadeOutline(radius, rim, 1.3)) * vProgress;
}

float shadeWave(float radius, float waveRadius) {
  float wake = smoothstep(waveRadius * 0.5, waveRadius, radius) * step(radius, waveRadius);
  return 0.2 * wake + 0.8 * shadeOutline(radius, waveRadius, 2.0);
}

void main() {
  float radius = length(vCorner);
  float remaining = 1.0 - vProgress;
  float opacity;
  if (vType == GLOW) {
    opacity = shadeGlow(radius);
  } else if (vType == ESTIMATED_AREA) {
    opacity = shadeEstimatedArea(radius);
  } else if (vType == EXPANDING_WAVE) {
    opacity = shadeWave(radius, 0.96 - 0.88 * remaining * remaining) * remaining;
  } else {
    opacity = shadeOutline(radius, 0.96 - 0.84 * vProgress * vProgress, 1.8) * vProgress;
  }
  fragmentColor = vColor * opacity;
}
