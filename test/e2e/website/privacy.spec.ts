import { expect, type Page, test } from '@playwright/test';

import {
  DESKTOP,
  getButton,
  getEventLink,
  openEvent,
  PUBLISHED_EVENT,
  waitForGlobe,
} from './homePage';

test.use(DESKTOP);

async function visitEveryPage(page: Page) {
  await page.goto(PUBLISHED_EVENT.dayPath);
  await waitForGlobe(page);
  await getEventLink(page, PUBLISHED_EVENT.title).click();
  await getButton(page, 'Replay on globe').click();
  await getButton(page, 'Play').waitFor();
  await page.goto('/about/');
  await page.goto('/unknown-page');
}

test('no request leaves our origin', async ({ page, context, baseURL }) => {
  const origins = new Set<string>();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));

  await visitEveryPage(page);

  expect([...origins]).toEqual([baseURL]);
});

test('no page attempts what the Content-Security-Policy forbids', async ({ page }) => {
  const blockedUris: string[] = [];
  await page.exposeFunction('reportBlockedUri', (uri: string) => blockedUris.push(uri));
  await page.addInitScript(
    "addEventListener('securitypolicyviolation', (event) => reportBlockedUri(event.blockedURI))",
  );

  await visitEveryPage(page);

  expect(blockedUris).toEqual([]);
});

test('a visit leaves no cookie and no stored data', async ({ page, context }) => {
  await visitEveryPage(page);

  expect(await context.storageState({ indexedDB: true })).toEqual({ cookies: [], origins: [] });
});

test('a link to a report sends no referrer', async ({ page }) => {
  await openEvent(page);

  await expect(page.getByRole('region', { name: 'Sources' }).getByRole('link')).toHaveAttribute(
    'rel',
    'noreferrer',
  );
});
