import { projectBounds } from './mercator';
import { fitViewport, MIN_MAP_ZOOM, projectToScreen } from './viewport';

const SIZE = { width: 400, height: 800 };
const TALL_BOX = projectBounds([30, 10, 31, 30]);

test('fitViewport keeps the box clear of the insets and the padding', () => {
  const insets = { top: 100, right: 0, bottom: 300, left: 0 };

  const viewport = fitViewport(TALL_BOX, SIZE, { padding: 20, insets });

  expect(projectToScreen({ x: 0, y: TALL_BOX.minY }, viewport).y).toBeCloseTo(120);
  expect(projectToScreen({ x: 0, y: TALL_BOX.maxY }, viewport).y).toBeCloseTo(480);
});

test('fitViewport returns the minimum zoom when the insets cover the view', () => {
  const insets = { top: 500, right: 0, bottom: 500, left: 0 };

  expect(fitViewport(TALL_BOX, SIZE, { padding: 20, insets }).zoom).toBe(MIN_MAP_ZOOM);
});
