import { expect, test } from '@playwright/test';

import {
  DESKTOP,
  EVENING_EVENT,
  getButton,
  getEventLink,
  getEventTitle,
  getGlobe,
  getStatus,
  MORNING_EVENT,
  openArchive,
  PHONE,
  PUBLISHED_EVENT,
} from './homePage';
import { disableWebGl } from './stubs';

test.describe('with WebGL', () => {
  test.use(DESKTOP);

  test('opens the event of a clicked marker', async ({ page }) => {
    await openArchive(page, [MORNING_EVENT]);

    await getGlobe(page).getByRole('button', { name: 'Impact: Morning strike' }).click();

    await expect(page).toHaveURL('/e/morning');
  });

  test('lists the events that share a clicked marker', async ({ page }) => {
    await openArchive(page, [
      { ...MORNING_EVENT, launch: null },
      { ...EVENING_EVENT, launch: null },
    ]);

    await getGlobe(page)
      .getByRole('button', { name: /^2 events/ })
      .click();

    const list = page.getByRole('region', { name: '2 events here' });
    await expect(list.getByRole('listitem')).toHaveText([/Morning strike/, /Evening strike/]);
  });
});

test.describe('without WebGL', () => {
  test.use(PHONE);
  test.beforeEach(({ page }) => disableWebGl(page));

  test('shows the day as a list', async ({ page }) => {
    await page.goto(PUBLISHED_EVENT.dayPath);

    await expect(getEventLink(page, PUBLISHED_EVENT.title)).toBeVisible();
  });

  test('shows an event’s card without a replay button', async ({ page }) => {
    await page.goto(PUBLISHED_EVENT.path);
    await getStatus(page, 'The globe isn’t available').waitFor();

    await expect(getEventTitle(page)).toHaveText(PUBLISHED_EVENT.title);
    await expect(getButton(page, 'Replay on globe')).toBeHidden();
  });
});
