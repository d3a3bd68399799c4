import { expect, test } from '@playwright/test';
import { buildEvent, buildSource } from '@test/builders';

import {
  DESKTOP,
  getDayList,
  getEventCard,
  getEventTitle,
  getStatus,
  MORNING_EVENT,
  openArchive,
  openEvent,
  waitForGlobe,
} from './homePage';
import { stubRetraction } from './stubs';

const MARKUP = '<img src=x onerror=alert(1)> A & B';
const SCRIPT_URL = 'javascript:alert(1)';

test.use(DESKTOP);

test.describe('markup in a report', () => {
  test('is text in the list', async ({ page }) => {
    await openArchive(page, [buildEvent({ title: MARKUP })]);

    await expect(getDayList(page)).toContainText(MARKUP);
  });

  test('is text in the card and on the globe', async ({ page }) => {
    await openEvent(page, {
      title: MARKUP,
      summary: MARKUP,
      locationName: MARKUP,
      casualtiesText: MARKUP,
      correctionNote: MARKUP,
      hardware: [{ type: 'ship', label: MARKUP, side: MARKUP, lat: 12, lon: 46, estimated: false }],
      sources: [buildSource({ outlet: MARKUP, headline: MARKUP })],
    });
    await waitForGlobe(page);

    await expect(getEventTitle(page)).toHaveText(MARKUP);
    await expect(page.locator('img[onerror]')).toHaveCount(0);
  });

  test('is text in a retraction note', async ({ page }) => {
    await stubRetraction(page, 'withdrawn', MARKUP);

    await page.goto('/e/withdrawn');

    await expect(getEventCard(page)).toContainText(MARKUP);
  });
});

test.describe('a javascript: URL', () => {
  test('in a source keeps its event out of the list', async ({ page }) => {
    await openArchive(page, [
      MORNING_EVENT,
      buildEvent({ sources: [buildSource({ url: SCRIPT_URL })] }),
    ]);

    await expect(getDayList(page).getByRole('listitem')).toHaveText([/Morning strike/]);
  });

  const overridesByField = {
    'a source': { sources: [buildSource({ url: SCRIPT_URL })] },
    'the attribution': { attribution: { name: 'Example', url: SCRIPT_URL, license: 'CC BY' } },
  };
  for (const [field, overrides] of Object.entries(overridesByField)) {
    test(`in ${field} of a linked event never becomes a link`, async ({ page }) => {
      await openEvent(page, overrides);

      await expect(getStatus(page, 'Couldn’t load this event')).toBeVisible();
      await expect(page.locator('[href^="javascript:"]')).toHaveCount(0);
    });
  }
});

test('an HTML body with status 200 is a failure, not an empty day', async ({ page }) => {
  await page.route('/days/*', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Sign in to Wi-Fi</h1>' }),
  );

  await page.goto('/');

  await expect(getStatus(page, 'Couldn’t load the reports')).toBeVisible();
});
