import { expect, test } from '@playwright/test';

import {
  DESKTOP,
  getButton,
  getEventCard,
  getEventLink,
  getRail,
  getReplayControls,
  PHONE,
  PUBLISHED_EVENT,
} from './homePage';

test.use(DESKTOP);

test.describe('the rail', () => {
  test('moves one day with an arrow key', async ({ page }) => {
    await page.goto('/?day=2024-01-15');

    await getRail(page).press('ArrowRight');

    await expect(page).toHaveURL('/?day=2024-01-16');
  });

  test('stops at the first day of the archive', async ({ page }) => {
    await page.goto('/?day=2024-01-03');

    await getRail(page).press('ArrowUp');

    await expect(page).toHaveURL('/?day=2024-01-01');
  });
});

test.describe('the calendar', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/?day=2024-01-29');
    await getButton(page, /Choose a day/).press('Enter');
  });

  test('moves the focus a week on from the selected day, into the next month', async ({ page }) => {
    await page.keyboard.press('ArrowDown');

    await expect(getButton(page, /^5 Feb 2024/)).toBeFocused();
  });

  test('returns the focus to the date chip on Escape', async ({ page }) => {
    await page.keyboard.press('Escape');

    await expect(getButton(page, /Choose a day/)).toBeFocused();
  });
});

test.describe('the event card', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto(PUBLISHED_EVENT.dayPath);
    await getEventLink(page, PUBLISHED_EVENT.title).press('Enter');
  });

  test('takes the focus', async ({ page }) => {
    await expect(getEventCard(page)).toBeFocused();
  });

  test('returns the focus to its row on Escape', async ({ page }) => {
    await page.keyboard.press('Escape');

    await expect(getEventLink(page, PUBLISHED_EVENT.title)).toBeFocused();
  });

  test('stays open when Escape closes a dialog above it', async ({ page }) => {
    await getButton(page, 'Legend').press('Enter');

    await page.keyboard.press('Escape');

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(getEventCard(page)).toBeVisible();
  });
});

test('keeps the focus in the replay controls after "Stop replay"', async ({ page }) => {
  await page.goto(PUBLISHED_EVENT.dayPath);
  await getButton(page, 'Play').press('Enter');

  await getButton(page, 'Stop replay').press('Enter');
  await page.keyboard.press('Tab');

  await expect(getButton(page, 'Play')).toBeFocused();
});

test.describe('on a phone', () => {
  test.use(PHONE);

  test('moves the focus to the replay controls when a replay hides the card', async ({ page }) => {
    await page.goto(PUBLISHED_EVENT.path);

    await getButton(page, 'Replay on globe').press('Enter');

    await expect(getReplayControls(page)).toBeFocused();
  });
});
