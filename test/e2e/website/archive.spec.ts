import { expect, test } from '@playwright/test';
import { buildEvent, buildFront } from '@test/builders';

import { DAY_INDEX_PATH } from '@/models/apiRequests';

import {
  DESKTOP,
  getButton,
  getDayList,
  getEventLink,
  getRail,
  getStatus,
  MORNING_EVENT,
  openArchive,
  PUBLISHED_EVENT,
} from './homePage';
import { failNextRequest, stubArchive, stubFronts } from './stubs';

test.use(DESKTOP);

test.describe('choosing a day', () => {
  test('opens on the newest day that has events', async ({ page }) => {
    await openArchive(page, [MORNING_EVENT, buildEvent({ occurredAt: '2024-03-02T10:00:00Z' })]);

    await expect(getDayList(page).getByRole('heading')).toHaveText('Sat 2 Mar 2024');
  });

  test('lists the day that the address names', async ({ page }) => {
    await page.goto(PUBLISHED_EVENT.dayPath);

    await expect(getEventLink(page, PUBLISHED_EVENT.title)).toBeVisible();
  });

  test('puts the day picked on the rail into the address', async ({ page }) => {
    await page.goto('/?day=2024-01-15');

    await getRail(page)
      .getByRole('option', { name: /^16 Jan 2024/ })
      .click();

    await expect(page).toHaveURL('/?day=2024-01-16');
  });

  test('opens a day of another month from the calendar', async ({ page }) => {
    await page.goto('/?day=2024-01-15');

    await getButton(page, /Choose a day/).click();
    await page.getByRole('combobox', { name: 'Month' }).selectOption('April 2024');
    await getButton(page, /^13 Apr 2024/).click();

    await expect(page).toHaveURL('/?day=2024-04-13');
  });

  test('returns to the previous day with the browser’s Back', async ({ page }) => {
    await page.goto('/?day=2024-01-15');
    await getButton(page, 'Next day').click();

    await page.goBack();

    await expect(getDayList(page).getByRole('heading')).toHaveText('Mon 15 Jan 2024');
  });

  for (const day of ['2023-12-31', '2024-02-30', 'yesterday']) {
    test(`says that day=${day} is not in the archive`, async ({ page }) => {
      await page.goto(`/?day=${day}`);

      await expect(getStatus(page, 'That day isn’t in the archive')).toBeVisible();
    });
  }

  test('leads from an empty day to the previous day with events', async ({ page }) => {
    await stubArchive(page, [MORNING_EVENT]);
    await page.goto('/?day=2024-01-20');

    await getStatus(page, 'No reported events this day').getByRole('button').click();

    await expect(page).toHaveURL('/?day=2024-01-15');
  });
});

test.describe('when the day index fails to load', () => {
  test.beforeEach(async ({ page }) => {
    await failNextRequest(page, DAY_INDEX_PATH);
    await page.goto(PUBLISHED_EVENT.dayPath);
    await expect(getStatus(page, 'Couldn’t load the reports')).toBeVisible();
  });

  test('shows no count on the rail, rather than zero', async ({ page }) => {
    await expect(getRail(page).getByRole('option', { selected: true })).toHaveAccessibleName(
      '15 Jan 2024',
    );
  });

  test('lists the day after "Try again"', async ({ page }) => {
    await getButton(page, 'Try again').click();

    await expect(getEventLink(page, PUBLISHED_EVENT.title)).toBeVisible();
  });
});

test.describe('when a front is stale', () => {
  test.beforeEach(async ({ page }) => {
    await stubFronts(page, [
      buildFront({ id: 'ukraine', staleSince: '2024-01-15T12:00:00Z' }),
      buildFront({ id: 'sudan' }),
    ]);
    await page.goto('/?day=2024-01-15');
  });

  test('names the front and the date', async ({ page }) => {
    await expect(getStatus(page, 'Not updated')).toHaveText(
      'Not updated since 15 Jan 2024: Ukraine',
    );
  });

  test('omits the notice on an earlier day', async ({ page }) => {
    await getStatus(page, 'Not updated').waitFor();

    await getButton(page, 'Previous day').click();

    await expect(getStatus(page, 'Not updated')).toBeHidden();
  });
});
