// The lines of a basemap tile. Each point has two consecutive vertices, one for each side.

// By style index: the colour, and the zoom at which the layer appears.
uniform vec4 uStyles[STYLE_COUNT];
uniform float uWidths[STYLE_COUNT];
// Thins every line in a view of the whole planet.
uniform float uWidthScale;

// w: the distance along a dashed line, and 0 on a solid one.
in vec4 position;
// xyz: the direction of the line. w: the style index.
in vec4 tangent;

out vec4 vColor;
out float vOffset;
out float vHalfWidth;
out float vDashPhase;

const float DASH_PERIOD = 7.0;

void main() {
  vec4 style = uStyles[int(tangent.w)];
  float side = gl_VertexID % 2 == 0 ? -1.0 : 1.0;
  float width = uWidths[int(tangent.w)] * uWidthScale;
  // A line thinner than one device pixel is drawn one pixel wide, and fainter.
  float drawnWidth = max(width, 1.0 / uPixelRatio);
  float opacity = getLayerOpacity(position.xyz, style.a) * getVisibility(position.xyz);

  vColor = vec4(style.rgb, 1.0) * opacity * width / drawnWidth;
  vHalfWidth = drawnWidth / 2.0;
  vOffset = opacity > 0.0 ? side * (vHalfWidth + 0.5 / uPixelRatio) : 0.0;
  // Rounding the scale to a power of two keeps the dashes from sliding during a zoom.
  vDashPhase = position.w * exp2(round(log2(uScale))) / DASH_PERIOD;
  gl_Position = extrudeLine(projectPoint(position.xyz), tangent.xyz, vOffset);
}
