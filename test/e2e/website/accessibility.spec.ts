import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { DAY_INDEX_PATH } from '@/models/apiRequests';

import { DESKTOP, getButton, getStatus, PHONE, PUBLISHED_EVENT, waitForGlobe } from './homePage';
import { disableWebGl, failNextRequest, stallRequests } from './stubs';

const OPENERS_BY_STATE: Record<string, (page: Page) => Promise<unknown>> = {
  'a paused replay': async (page) => {
    await page.goto(PUBLISHED_EVENT.dayPath);
    await waitForGlobe(page);
    await page.getByRole('slider').press('ArrowRight');
  },
  'an event': async (page) => {
    await page.goto(PUBLISHED_EVENT.path);
    await page.getByRole('article').waitFor();
  },
  'an unknown event': async (page) => {
    await page.goto('/e/unknown-event');
    await getStatus(page, 'Event not found').waitFor();
  },
  'the calendar': async (page) => {
    await page.goto(PUBLISHED_EVENT.dayPath);
    await getButton(page, /Choose a day/).click();
  },
  'the legend': async (page) => {
    await page.goto(PUBLISHED_EVENT.dayPath);
    await getButton(page, 'Legend').click();
  },
  'a failed day': async (page) => {
    await failNextRequest(page, DAY_INDEX_PATH);
    await page.goto('/');
    await getButton(page, 'Try again').waitFor();
  },
  'the list without WebGL': async (page) => {
    await disableWebGl(page);
    await page.goto(PUBLISHED_EVENT.dayPath);
    await getButton(page, 'Retry globe').waitFor();
  },
  'the About page': (page) => page.goto('/about/'),
  'the 404 page': (page) => page.goto('/unknown-page'),
};

for (const [deviceName, device] of Object.entries({ phone: PHONE, desktop: DESKTOP })) {
  test.describe(`on a ${deviceName}`, () => {
    test.use(device);

    for (const [state, openState] of Object.entries(OPENERS_BY_STATE)) {
      test(`axe finds no violation in ${state}`, async ({ page }) => {
        await openState(page);

        const { violations } = await new AxeBuilder({ page }).analyze();

        expect(
          violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
        ).toEqual([]);
      });
    }
  });
}

test('stops the loading animation with reduced motion', async ({ page }) => {
  const countAnimations = () => page.evaluate(() => document.getAnimations().length);
  await stallRequests(page, DAY_INDEX_PATH);
  await page.goto('/', { waitUntil: 'domcontentloaded' });
  await expect.poll(countAnimations).toBeGreaterThan(0);

  await page.emulateMedia({ reducedMotion: 'reduce' });

  await expect.poll(countAnimations, { timeout: 3000 }).toBe(0);
});
