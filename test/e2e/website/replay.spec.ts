import { expect, test } from '@playwright/test';

import { buildReplayTimeline } from '@/models/replayTimeline';

import {
  DESKTOP,
  EVENING_EVENT,
  getButton,
  getDayList,
  getReplayControls,
  MORNING_EVENT,
  openArchive,
} from './homePage';

const START_TIME = new Date('2024-02-01T00:00:00Z');

test.use(DESKTOP);

// A replay's position derives from the clock, so it moves only when a test sets a later time.
test.beforeEach(async ({ page }) => {
  await page.clock.setFixedTime(START_TIME);
});

test('starts with the earliest event', async ({ page }) => {
  await openArchive(page, [EVENING_EVENT, MORNING_EVENT]);

  await getButton(page, 'Play').click();

  await expect(getReplayControls(page).getByRole('status')).toContainText('Morning strike');
});

test('moves the highlight in the list to the next event', async ({ page }) => {
  const { durationMs } = buildReplayTimeline([MORNING_EVENT]);
  await openArchive(page, [MORNING_EVENT, EVENING_EVENT]);
  await getButton(page, 'Play').click();

  await page.clock.setFixedTime(START_TIME.getTime() + durationMs);

  await expect(getDayList(page).locator('[aria-current=true]')).toContainText('Evening strike');
});

test('steps by event with the arrow keys', async ({ page }) => {
  await openArchive(page, [MORNING_EVENT, EVENING_EVENT]);
  const scrubber = page.getByRole('slider', { name: 'Replay position' });

  await scrubber.press('ArrowRight');
  await scrubber.press('ArrowRight');

  await expect(getReplayControls(page).getByRole('status')).toContainText('Evening strike');
});

test('shows no clock time for an event with only a date', async ({ page }) => {
  await openArchive(page, [{ ...MORNING_EVENT, timePrecision: 'day' }]);

  await getButton(page, 'Play').click();

  await expect(getReplayControls(page)).toContainText('Time not reported');
});

test('stops when another day is opened', async ({ page }) => {
  await openArchive(page, [
    MORNING_EVENT,
    { ...EVENING_EVENT, occurredAt: '2024-01-16T18:00:00Z' },
  ]);
  await getButton(page, 'Play').click();

  await getButton(page, 'Previous day').click();

  await expect(getButton(page, 'Play')).toBeVisible();
});
