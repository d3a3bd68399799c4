// Antialiases a basemap line and cuts its dashes, so that the canvas needs no multisampling.

in vec4 vColor;
in float vOffset;
in float vHalfWidth;
in float vDashPhase;

out vec4 fragmentColor;

void main() {
  fragmentColor = vColor * getCoverage(vHalfWidth - abs(vOffset)) * step(fract(vDashPhase), 0.58);
}
