// Copies an image from the atlas, whose colours are premultiplied by alpha.

uniform sampler2D uAtlas;

in vec2 vUv;
in float vOpacity;

out vec4 fragmentColor;

void main() {
  fragmentColor = texture(uAtlas, vUv) * vOpacity;
}
