// Fades the surface under a flight in, behind the flight's head.

in vec4 vColor;
in float vAgeMs;

out vec4 fragmentColor;

void main() {
  fragmentColor = vColor * smoothstep(0.0, 250.0, vAgeMs);
}
