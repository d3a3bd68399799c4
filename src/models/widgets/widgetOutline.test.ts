import type { Coordinates } from '../eventGeometry';
import { type Point, projectToWorld } from '../map/mercator';
import { projectToScreen } from '../map/viewport';
import { getOutlineScale, getWidgetOutline } from './widgetOutline';

const KYIV = { lat: 50.45, lon: 30.52 };

const ukraine = getWidgetOutline([22, 43, 43, 56.5]);

function listSegments(pathData: string) {
  return pathData.split('M').flatMap((subpath) => {
    const points = subpath.split('L').map((pair) => {
      const [x, y] = pair.split(' ');
      return { x: Number(x), y: Number(y) };
    });
    return points.slice(1).map((end, index) => [points[index]!, end] as const);
  });
}

function isClockwise(a: Point, b: Point, c: Point) {
  return (b.x - a.x) * (c.y - a.y) > (b.y - a.y) * (c.x - a.x);
}

/** Counts the solid and dashed borders on the straight line from Kyiv to destination. */
function countBordersFromKyiv(destination: Coordinates) {
  const start = projectToScreen(projectToWorld(KYIV), ukraine.viewport);
  const end = projectToScreen(projectToWorld(destination), ukraine.viewport);
  return listSegments(ukraine.paths.borders + ukraine.paths.disputedBorders).filter(
    ([a, b]) =>
      isClockwise(start, end, a) !== isClockwise(start, end, b) &&
      isClockwise(a, b, start) !== isClockwise(a, b, end),
  ).length;
}

test('no border separates 44.95 N 34.10 E in Crimea from Kyiv', () => {
  expect(countBordersFromKyiv({ lat: 44.95, lon: 34.1 })).toBe(0);
});

test('a border separates Kursk from Kyiv', () => {
  expect(countBordersFromKyiv({ lat: 51.73, lon: 36.19 })).toBeGreaterThan(0);
});

test('the paths cover a widget that is wider than the maximum aspect ratio', () => {
  const scale = getOutlineScale(ukraine, { width: 700, height: 110 });

  expect(ukraine.viewport.width * scale).toBeCloseTo(700);
});
