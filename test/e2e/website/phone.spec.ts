import { expect, test } from '@playwright/test';

import {
  getButton,
  getEventCard,
  getEventLink,
  getEventTitle,
  getRail,
  openEvent,
  PUBLISHED_EVENT,
  SMALL_PHONE,
} from './homePage';

test.use(SMALL_PHONE);

test('shows the day’s events in the list view', async ({ page }) => {
  await page.goto(PUBLISHED_EVENT.dayPath);

  await getButton(page, 'List view').click();

  await expect(getEventLink(page, PUBLISHED_EVENT.title)).toBeVisible();
});

test('returns from an event to its row in the list', async ({ page }) => {
  await page.goto(PUBLISHED_EVENT.dayPath);
  await getButton(page, 'List view').click();
  await getEventLink(page, PUBLISHED_EVENT.title).click();

  await page.goBack();

  await expect(getEventLink(page, PUBLISHED_EVENT.title)).toBeInViewport();
});

test('scrolls the rail to the event’s day when its card closes', async ({ page }) => {
  await page.goto(PUBLISHED_EVENT.path);

  await page.getByRole('link', { name: 'Back to 15 Jan 2024' }).click();

  await expect(getRail(page).getByRole('option', { selected: true })).toBeInViewport();
});

test('hides the card for the duration of its replay', async ({ page }) => {
  await openEvent(page);

  await getButton(page, 'Replay on globe').click();

  await expect(getEventCard(page)).toBeHidden();
  await expect(getEventCard(page)).toBeVisible();
});

test('scrolls a long card to its sources', async ({ page }) => {
  await openEvent(page, { summary: 'A long summary. '.repeat(60) });

  await getEventTitle(page).hover();
  await page.mouse.wheel(0, 5000);

  await expect(page.getByRole('region', { name: 'Sources' })).toBeInViewport();
});

test('wraps a title that has no spaces', async ({ page }) => {
  await openEvent(page, { title: 'W'.repeat(40) });

  await expect(getEventTitle(page)).toBeInViewport({ ratio: 1 });
});
