import { expect, test } from '@playwright/test';

import { buildEventFilePath } from '@/models/apiRequests';

import {
  DESKTOP,
  EVENING_EVENT,
  getButton,
  getDayList,
  getEventLink,
  getEventTitle,
  getRail,
  getStatus,
  MORNING_EVENT,
  openArchive,
  PUBLISHED_EVENT,
} from './homePage';
import { failNextRequest, stubArchive, stubJson, stubRetraction } from './stubs';

test.use(DESKTOP);

test.describe('the link to a published event', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto(PUBLISHED_EVENT.path);
  });

  test('opens its card', async ({ page }) => {
    await expect(getEventTitle(page)).toHaveText(PUBLISHED_EVENT.title);
  });

  test('selects its day on the rail', async ({ page }) => {
    await expect(getRail(page).getByRole('option', { selected: true })).toHaveAccessibleName(
      /^15 Jan 2024/,
    );
  });

  test('has its title in the link preview', async ({ page }) => {
    await expect(page.locator('meta[property="og:title"]')).toHaveAttribute(
      'content',
      PUBLISHED_EVENT.title,
    );
  });

  test('links into the app', async ({ page }) => {
    await expect(page.getByRole('link', { name: 'Open in app' })).toHaveAttribute(
      'href',
      `groundtrack://replay/${PUBLISHED_EVENT.id}`,
    );
  });

  test('can be copied', async ({ page, context }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);

    await getButton(page, 'Copy link').click();

    await expect(page.getByText('Link copied')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(page.url());
  });
});

test('the link to a replaced event replays its replacement', async ({ page }) => {
  await stubArchive(page, [MORNING_EVENT]);
  await stubJson(page, buildEventFilePath('replaced'), MORNING_EVENT);
  await page.goto('/e/replaced');

  await getButton(page, 'Replay on globe').click();

  await expect(getStatus(page, MORNING_EVENT.title)).toBeVisible();
});

test.describe('a link without an event', () => {
  test('says that an unknown event was not found', async ({ page }) => {
    await page.goto('/e/unknown-event');

    await expect(getStatus(page, 'Event not found')).toBeVisible();
  });

  test('gives the reason for a retraction', async ({ page }) => {
    await stubRetraction(page, 'withdrawn', 'The outlet withdrew its report.');

    await page.goto('/e/withdrawn');

    await expect(getStatus(page, 'This report was retracted')).toContainText(
      'The outlet withdrew its report.',
    );
  });

  test('opens the card after a failed request and "Try again"', async ({ page }) => {
    await failNextRequest(page, buildEventFilePath(PUBLISHED_EVENT.id));
    await page.goto(PUBLISHED_EVENT.path);

    await getButton(page, 'Try again').click();

    await expect(getEventTitle(page)).toHaveText(PUBLISHED_EVENT.title);
  });
});

test.describe('from the day’s list', () => {
  test.beforeEach(async ({ page }) => {
    await openArchive(page, [MORNING_EVENT, EVENING_EVENT]);
    await getEventLink(page, MORNING_EVENT.title).waitFor();
  });

  test('puts the opened event into the address', async ({ page }) => {
    await getEventLink(page, MORNING_EVENT.title).click();

    await expect(page).toHaveURL('/e/morning');
  });

  test('steps to the next event of the day', async ({ page }) => {
    await getEventLink(page, MORNING_EVENT.title).click();

    await getButton(page, 'Next event').click();

    await expect(page).toHaveURL('/e/evening');
  });

  test('stops listing an event that turns out to be retracted', async ({ page }) => {
    await stubArchive(page, [EVENING_EVENT], 2);
    await stubRetraction(page, MORNING_EVENT.id, 'The outlet withdrew its report.');

    await getEventLink(page, MORNING_EVENT.title).click();
    await getStatus(page, 'This report was retracted').waitFor();
    await page.goBack();

    await expect(getDayList(page).getByRole('listitem')).toHaveText([/Evening strike/]);
  });
});
