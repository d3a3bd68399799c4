import { TILE_EXTENT } from '@/constants/basemap';

import { LineTessellator } from './LineTessellator';

function countTriangles(y: number) {
  const tessellator = new LineTessellator({ z: 5, x: 18, y: 13 });
  tessellator.addLine(
    [0, TILE_EXTENT].map((x) => ({ x, y })),
    0,
    false,
  );
  return tessellator.buildGeometry().indices.length / 3;
}

test('subdivides a long straight border, so that it follows the sphere', () => {
  expect(countTriangles(100)).toBeGreaterThan(10);
});

test('omits a line that lies in the buffer around the tile', () => {
  expect(countTriangles(-16)).toBe(0);
});
