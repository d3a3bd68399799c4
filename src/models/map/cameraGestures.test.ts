import { panCamera, zoomCamera } from './cameraGestures';
import { MAX_MAP_ZOOM, projectToScreen, unprojectFromScreen } from './viewport';

const VIEWPORT = { x: 0.6, y: 0.4, zoom: 4, width: 400, height: 800 };
const TOUCH_POINT = { x: 100, y: 200 };
const TOUCHED_WORLD_POINT = unprojectFromScreen(TOUCH_POINT, VIEWPORT);

test('panCamera moves the map with the finger', () => {
  const camera = panCamera(VIEWPORT, { x: 30, y: -50 });

  const actual = projectToScreen(TOUCHED_WORLD_POINT, { ...VIEWPORT, ...camera });
  expect(actual).toEqual({ x: expect.closeTo(130), y: expect.closeTo(150) });
});

test('panCamera keeps the centre on the world square', () => {
  expect(panCamera(VIEWPORT, { x: 0, y: 100_000 }).y).toBeGreaterThan(0);
});

test('zoomCamera keeps the focal point in place', () => {
  const camera = zoomCamera(VIEWPORT, TOUCH_POINT, 3);

  const actual = projectToScreen(TOUCHED_WORLD_POINT, { ...VIEWPORT, ...camera });
  expect(actual).toEqual({ x: expect.closeTo(100), y: expect.closeTo(200) });
});

test('zoomCamera stops at the maximum zoom', () => {
  expect(zoomCamera(VIEWPORT, TOUCH_POINT, 1000).zoom).toBe(MAX_MAP_ZOOM);
});
