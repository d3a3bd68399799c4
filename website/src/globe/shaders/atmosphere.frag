// Drawn over the basemap. Where the ray meets the Earth, it shades the surface and adds haze
// towards the horizon. Elsewhere it paints space and the atmosphere's halo.

uniform vec3 uAtmosphereColor;
uniform vec3 uSpaceColor;

in vec3 vRay;
in vec3 vLightDirection;

out vec4 fragmentColor;

// Returns noise of one 8-bit step, which hides banding in dark gradients.
float getDither() {
  return (fract(dot(gl_FragCoord.xy, vec2(0.7548777, 0.5698403))) - 0.5) / 255.0;
}

void main() {
  vec3 ray = normalize(vRay);
  vec3 closestPoint = uCameraPosition - ray * dot(uCameraPosition, ray);
  float radius = length(closestPoint);
  // 1 where the surface is seen from overhead, 0 on the horizon and in space.
  float facing = sqrt(max(1.0 - radius * radius, 0.0));
  float light = 0.5 + 0.5 * dot(normalize(closestPoint - ray * facing), vLightDirection);
  float exposure = 0.22 + 0.78 * light * light;

  float grazing = 1.0 - facing;
  float haze = 0.62 * exposure * grazing * grazing * grazing;
  float shade = min(0.5 + 0.56 * light, 1.0);
  vec4 surface = vec4(uAtmosphereColor * haze, 1.0 - shade * (1.0 - haze));

  float altitude = max(radius - 1.0, 0.0);
  float halo = 0.55 * exp(-110.0 * altitude) + 0.3 * exp(-16.0 * altitude);
  vec4 space = vec4(uSpaceColor + uAtmosphereColor * exposure * halo, 1.0);

  float edgeWidth = fwidth(radius);
  fragmentColor = mix(surface, space, smoothstep(1.0 - edgeWidth, 1.0 + edgeWidth, radius));
  fragmentColor.rgb += getDither();
}
