import { expect, type Page } from '@playwright/test';
import { buildEvent } from '@test/builders';

import type { Point } from '@/models/map/mercator';

import { type GlobePage, test } from './GlobePage';

const STEP_COUNT = 6;
const STEP_INTERVAL_SECONDS = 0.016;

test.use({ hasTouch: true });

test.beforeEach(({ globe }) =>
  globe.loadEvents([
    buildEvent({ launch: { lat: 15.4, lon: 44 }, impact: { lat: 14.6, lon: 44.8 } }),
  ]),
);

/** Sends one touch event for each list of finger positions. An empty list lifts the fingers. */
async function dispatchTouches(page: Page, steps: Point[][]) {
  const session = await page.context().newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  for (const [index, fingers] of steps.entries()) {
    const contactType = steps[index - 1]?.length ? 'touchMove' : 'touchStart';
    await session.send('Input.dispatchTouchEvent', {
      type: fingers.length === 0 ? 'touchEnd' : contactType,
      touchPoints: fingers.map((finger, id) => ({ ...finger, id })),
      timestamp: startSeconds + index * STEP_INTERVAL_SECONDS,
    });
  }
}

/** getFingers receives the gesture's progress from 0 to 1. */
async function moveFingers(page: Page, getFingers: (progress: number) => Point[]) {
  const steps = Array.from({ length: STEP_COUNT + 1 }, (_, index) =>
    getFingers(index / STEP_COUNT),
  );
  await dispatchTouches(page, [...steps, []]);
}

/** Returns the launch's screen position, and the extent from there to the impact. */
async function getFlightBox(globe: GlobePage) {
  const launch = await globe.getCenter(globe.getMarker('Launch:'));
  const impact = await globe.getCenter(globe.getMarker('Impact:'));
  return { ...launch, width: impact.x - launch.x, height: impact.y - launch.y };
}

async function measureChange(globe: GlobePage, action: () => Promise<void>) {
  const before = await getFlightBox(globe);
  await action();
  const after = await getFlightBox(globe);
  return {
    offsetX: after.x - before.x,
    widthRatio: after.width / before.width,
    heightRatio: after.height / before.height,
  };
}

function dragRight(page: Page) {
  return moveFingers(page, (progress) => [{ x: 100 + 40 * progress, y: 600 }]);
}

test('moves the surface with a dragging finger', async ({ globe, page }) => {
  const { offsetX } = await measureChange(globe, () => dragRight(page));

  expect(offsetX).toBeGreaterThan(25);
  expect(offsetX).toBeLessThanOrEqual(40);
});

test('keeps moving after a flick', async ({ globe, page }) => {
  await globe.setViewport({ isMotionReduced: false });

  const { offsetX } = await measureChange(globe, () => dragRight(page));

  expect(offsetX).toBeGreaterThan(80);
});

test('stops with a finger that rests before it lifts', async ({ globe, page }) => {
  await globe.setViewport({ isMotionReduced: false });
  const steps = [100, 120, ...Array(20).fill(140)].map((x) => [{ x, y: 600 }]);

  const { offsetX } = await measureChange(globe, () => dispatchTouches(page, [...steps, []]));

  expect(offsetX).toBeLessThanOrEqual(40);
});

test('reports no tap for a drag that starts on a marker', async ({ globe, page }) => {
  const { x, y } = await getFlightBox(globe);

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 60, y, { steps: 3 });
  await page.mouse.up();
  await globe.waitForRest();

  expect(globe.listTaps()).toEqual([]);
});

test('zooms by as much as two fingers spread', async ({ globe, page }) => {
  const { widthRatio } = await measureChange(globe, () =>
    moveFingers(page, (progress) => [
      { x: 145 - 50 * progress, y: 422 },
      { x: 245 + 50 * progress, y: 422 },
    ]),
  );

  expect(widthRatio).toBeCloseTo(2, 1);
});

test('tilts towards overhead when two fingers move down', async ({ globe, page }) => {
  const { widthRatio, heightRatio } = await measureChange(globe, () =>
    moveFingers(page, (progress) => [145, 245].map((x) => ({ x, y: 600 + 120 * progress }))),
  );

  expect(widthRatio).toBeCloseTo(1, 1);
  expect(heightRatio).toBeGreaterThan(1.2);
});

test('turns clockwise with two fingers', async ({ globe, page }) => {
  const { widthRatio, heightRatio } = await measureChange(globe, () =>
    moveFingers(page, (progress) =>
      [-80, 80].map((radius) => ({
        x: 195 + radius * Math.cos(progress * 0.7),
        y: 422 + radius * Math.sin(progress * 0.7),
      })),
    ),
  );

  expect(widthRatio).toBeLessThan(0.6);
  expect(heightRatio).toBeGreaterThan(1.2);
});

test('zooms in on a double tap', async ({ globe, page }) => {
  const finger = { x: 230, y: 370 };

  const { widthRatio } = await measureChange(globe, () =>
    dispatchTouches(page, [[finger], [], [finger], []]),
  );

  expect(widthRatio).toBeGreaterThan(2);
});

test('zooms in with the wheel', async ({ globe, page }) => {
  await page.mouse.move(195, 422);

  const { widthRatio } = await measureChange(globe, () => page.mouse.wheel(0, -300));

  expect(widthRatio).toBeCloseTo(2, 1);
});

test('zooms in with the plus key', async ({ globe, page }) => {
  const { widthRatio } = await measureChange(globe, () => page.getByRole('group').press('+'));

  expect(widthRatio).toBeCloseTo(2, 1);
});

test('pans with an arrow key', async ({ globe, page }) => {
  const { offsetX } = await measureChange(globe, () => page.getByRole('group').press('ArrowLeft'));

  expect(offsetX).toBeGreaterThan(90);
});

test('resets the view with the Home key', async ({ globe, page }) => {
  const { offsetX } = await measureChange(globe, async () => {
    await dragRight(page);
    await page.getByRole('group').press('Home');
  });

  expect(offsetX).toBeCloseTo(0);
});
