import { planCameraFlight, sampleKeyframes } from './cameraFlight';

const START = { x: 0.59, y: 0.34, zoom: 6 };

test.each([
  ['another front', { x: 0.77, y: 0.44, zoom: 5 }],
  ['the same camera', START],
])('a flight to %s ends at its target', (_, end) => {
  const actual = sampleKeyframes(planCameraFlight(START, end, 390), 1);

  expect(actual).toEqual({
    x: expect.closeTo(end.x, 8),
    y: expect.closeTo(end.y, 8),
    zoom: expect.closeTo(end.zoom, 6),
  });
});

test('a long flight zooms out on the way', () => {
  const keyframes = planCameraFlight(START, { x: 0.77, y: 0.44, zoom: 6 }, 390);

  expect(sampleKeyframes(keyframes, 0.5).zoom).toBeLessThan(3);
});
