import { expect } from '@playwright/test';
import { buildEvent } from '@test/builders';

import { markerColors } from '@/constants/theme';

import { test } from './GlobePage';
import { getColorCoverage } from './pixels';

const LAUNCH = { lat: 15.3, lon: 44.2 };
const KHARKIV = { lat: 49.99, lon: 36.23 };

function buildStrike(id: string, impact = KHARKIV) {
  return buildEvent({ id, title: id, theater: 'ukraine', launch: null, impact });
}

test('draws a reported launch solid', async ({ globe, page }) => {
  await globe.loadEvents([buildEvent({ launch: { ...LAUNCH, estimated: false } })]);

  const center = await globe.getCenter(globe.getMarker('Launch:'));

  await expect.poll(() => getColorCoverage(page, center, 2, markerColors.launch)).toBe(1);
});

test('draws an estimated launch hollow', async ({ globe, page }) => {
  await globe.loadEvents([buildEvent({ launch: { ...LAUNCH, estimated: true } })]);

  const center = await globe.getCenter(globe.getMarker('Launch, estimated position:'));

  await expect
    .poll(() => getColorCoverage(page, center, 20, markerColors.launch))
    .toBeGreaterThan(0.05);
  expect(await getColorCoverage(page, center, 2, markerColors.launch)).toBe(0);
});

test('shows no crater for an intercepted flight', async ({ globe }) => {
  const interception = { lat: 14.1, lon: 42.6 };

  await globe.loadEvents([buildEvent({ title: 'Drone', interception, impact: null })]);

  expect(await globe.listMarkerNames()).toEqual(['Interception: Drone', 'Launch: Drone']);
});

test('shows named hardware', async ({ globe }) => {
  const ship = { type: 'ship', label: 'USS Carney', lat: 12, lon: 44, estimated: false } as const;

  await globe.loadEvents([buildEvent({ hardware: [{ ...ship, side: null }] })]);

  await expect(globe.getMarker('USS Carney:')).toBeVisible();
});

test('draws no marker for an event without coordinates', async ({ globe }) => {
  const unlocated = buildEvent({ theater: 'ukraine', launch: null, impact: null });

  await globe.loadEvents([unlocated, buildStrike('located')]);

  expect(await globe.listMarkerNames()).toEqual(['Impact: located']);
});

test('treats markup in a title as text', async ({ globe, page }) => {
  const title = '<img src=x onerror=alert(1)> A & B';

  await globe.loadEvents([buildStrike(title)]);

  expect(await globe.listMarkerNames()).toEqual([`Impact: ${title}`]);
  await expect(page.locator('img')).toHaveCount(0);
});

test('reports a tap 21 points from the centre of a marker', async ({ globe, page }) => {
  await globe.loadEvents([buildStrike('strike')]);
  const { x, y } = await globe.getCenter(globe.getMarker('Impact:'));

  await page.mouse.click(x + 21, y - 21);

  await expect.poll(() => globe.listTaps()).toEqual([['strike']]);
});

test('reports the marker that the keyboard activates', async ({ globe }) => {
  await globe.loadEvents([buildStrike('strike')]);

  await globe.getMarker('Impact:').press('Enter');

  await expect.poll(() => globe.listTaps()).toEqual([['strike']]);
});

test('lists five events at one point from one marker', async ({ globe }) => {
  const eventIds = ['a', 'b', 'c', 'd', 'e'];
  await globe.loadEvents(eventIds.map((id) => buildStrike(id)));

  await globe.getMarker('5 events:').click();

  await expect.poll(() => globe.listTaps()).toEqual([eventIds]);
});

test('zooms into a cluster whose events are apart', async ({ globe }) => {
  await globe.loadEvents([buildStrike('a'), buildStrike('b', { lat: 49.84, lon: 36.69 })]);

  await globe.getMarker('2 events:').click();

  expect(await globe.listMarkerNames()).toEqual(['Impact: a', 'Impact: b']);
});

test('labels the seven fronts with their counts from orbit', async ({ globe }) => {
  await globe.loadEvents([
    buildStrike('a'),
    buildStrike('b'),
    { ...buildStrike('c', { lat: 21.3, lon: 92.85 }), theater: 'myanmar' },
    { ...buildStrike('d', { lat: 16.77, lon: -3 }), theater: 'sahel' },
  ]);

  expect(await globe.listMarkerNames()).toEqual(
    expect.arrayContaining([
      'Ukraine: 2 events',
      'Myanmar: 1 event',
      'Israel–Iran: 0 events',
      'Red Sea: 0 events',
      'Sudan: 0 events',
      'Sahel: 1 event',
      'Eastern Congo: 0 events',
    ]),
  );
});

test('flies to a front when its label is tapped', async ({ globe }) => {
  await globe.loadEvents([buildStrike('strike'), buildEvent()]);

  await globe.getMarker('Ukraine: 1 event').click();

  expect(await globe.listMarkerNames()).toEqual(['Impact: strike']);
});
