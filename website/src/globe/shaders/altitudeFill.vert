// The translucent surface between the focused flight and its ground track, which shows altitude.

in vec3 position;
in vec3 color;
// 1 on the flight path and 0 on the ground.
in float heightFraction;
// When the flight passes this point.
in float timeMs;

out vec4 vColor;
out float vAgeMs;

void main() {
  vColor = vec4(color, 1.0) * mix(0.01, 0.15, heightFraction) * getVisibility(position);
  vColor *= uFocusTransition;
  vAgeMs = uFocusTimeMs - timeMs;
  gl_Position = projectPoint(position);
}
