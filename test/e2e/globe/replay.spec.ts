import { expect, type Page } from '@playwright/test';
import { buildEvent } from '@test/builders';

import { markerColors } from '@/constants/theme';
import { buildReplayTimeline } from '@/models/replayTimeline';

import { test } from './GlobePage';
import { getColorCoverage } from './pixels';

function buildStrike(time: string, lon: number) {
  const occurredAt = `2024-01-15T${time}:00Z`;
  return buildEvent({ id: time, title: time, occurredAt, launch: null, impact: { lat: 15, lon } });
}

const STRIKES = [buildStrike('18:00', 44), buildStrike('03:00', 44.4), buildStrike('09:00', 44.8)];
const { entries } = buildReplayTimeline(STRIKES);

/** Returns a handle to the marker names that have appeared since the call, in that order. */
function recordMarkerNames(page: Page) {
  return page.evaluateHandle(() => {
    const names = new Set<string | null>();
    new MutationObserver(() => {
      document.querySelectorAll('button').forEach((button) => names.add(button.ariaLabel));
    }).observe(document.body, { childList: true, subtree: true });
    return names;
  });
}

/** Returns how many frames the globe draws in the next second. Each begins with a clear. */
function countFrames(page: Page) {
  return page.evaluate(async () => {
    const { prototype } = WebGL2RenderingContext;
    const { clear } = prototype;
    let frameCount = 0;
    prototype.clear = function (mask) {
      frameCount++;
      clear.call(this, mask);
    };
    await new Promise((resolve) => setTimeout(resolve, 1000));
    await new Promise(requestAnimationFrame);
    prototype.clear = clear;
    return frameCount;
  });
}

test('replays events in time order', async ({ globe, page }) => {
  await globe.loadEvents(STRIKES);
  await globe.seekReplay(0);
  const recordedNames = await recordMarkerNames(page);

  await globe.startReplay();

  await expect
    .poll(() => recordedNames.evaluate((names) => [...names]))
    .toEqual(['Impact: 03:00', 'Impact: 09:00', 'Impact: 18:00']);
});

test('shows launch, interception and impact one after another', async ({ globe }) => {
  const event = buildEvent({ title: 'A', interception: { lat: 13.9, lon: 45.5 } });
  const { stageTimesMs } = buildReplayTimeline([event]).entries[0]!;
  await globe.loadEvents([event]);

  const actual = [];
  for (const timeMs of [stageTimesMs.launch, stageTimesMs.interception, stageTimesMs.impact]) {
    await globe.seekReplay(timeMs + 100);
    actual.push(await globe.listMarkerNames());
  }

  expect(actual).toEqual([
    ['Launch: A'],
    ['Interception: A', 'Launch: A'],
    ['Impact: A', 'Interception: A', 'Launch: A'],
  ]);
});

test('opens an event from its marker before its moment has come', async ({ globe, page }) => {
  await globe.loadEvents(STRIKES);
  await globe.seekReplay(entries[1]!.startMs);

  await page.getByRole('group').click();

  await expect.poll(() => globe.listTaps()).toEqual([['09:00']]);
});

test('removes later events when scrubbed backwards', async ({ globe }) => {
  await globe.loadEvents(STRIKES);
  await globe.seekReplay(entries[2]!.endMs);

  await globe.seekReplay(entries[0]!.endMs - 1);

  expect(await globe.listMarkerNames()).toEqual(['Impact: 03:00']);
});

test('dims a finished event', async ({ globe, page }) => {
  await globe.loadEvents(STRIKES);

  await globe.seekReplay(entries[1]!.endMs - 1);

  const current = await globe.getCenter(globe.getMarker('09:00'));
  const finished = await globe.getCenter(globe.getMarker('03:00'));
  await expect.poll(() => getColorCoverage(page, current, 2, markerColors.impact)).toBe(1);
  await expect.poll(() => getColorCoverage(page, finished, 2, markerColors.impact)).toBe(0);
});

test('frames the selected event above the sheet', async ({ globe }) => {
  const event = buildEvent();
  await globe.loadEvents([event]);

  const insets = { top: 100, right: 0, bottom: 544, left: 0 };
  await globe.setViewport({ insets, isMotionReduced: false });
  await globe.sendMessage({ type: 'setSelection', eventId: event.id });

  expect((await globe.getCenter(globe.getMarker('Launch:'))).y).toBeGreaterThan(122);
  expect((await globe.getCenter(globe.getMarker('Impact:'))).y).toBeLessThan(278);
});

test('leaves the camera with a user who drags during a replay', async ({ globe, page }) => {
  await globe.loadEvents(STRIKES);
  await globe.startReplay();

  await page.mouse.move(195, 300);
  await page.mouse.down();
  await page.mouse.move(195, 500, { steps: 2 });
  await page.mouse.up();

  expect((await globe.getCenter(globe.getMarker('18:00'))).y).toBeGreaterThan(550);
});

test('draws no frame while paused', async ({ globe, page }) => {
  await globe.loadEvents(STRIKES);
  await globe.startReplay();
  expect(await countFrames(page)).toBeGreaterThan(0);

  await globe.seekReplay(1600);

  await expect.poll(() => countFrames(page)).toBe(0);
});

test('draws no frame while hidden', async ({ globe, page }) => {
  await globe.loadEvents(STRIKES);
  await page.evaluate(() => document.body.toggleAttribute('hidden'));

  await globe.startReplay();

  expect(await countFrames(page)).toBe(0);
});
