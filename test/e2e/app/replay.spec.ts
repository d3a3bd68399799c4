/** The app preview against the real server, PostgreSQL and the WebGL globe. */
import { expect, type Page, test } from '@playwright/test';

test.use({ reducedMotion: 'reduce' });

async function openGibraltarEagleCard(page: Page) {
  await page.goto(`${process.env.E2E_PREVIEW_URL}/?server=${process.env.E2E_BASE_URL}`);
  await page.getByLabel('Play', { exact: true }).waitFor();
  await page.getByLabel(/Choose a day/).click();
  const previousYear = page.getByLabel('Previous year');
  while (await previousYear.isEnabled()) await previousYear.click();
  await page.getByLabel(/^15 Jan 2024,/).click();

  const globe = page.frameLocator('iframe[title=Globe]');
  await globe.getByRole('button', { name: /^Red Sea: / }).click();
  await globe.getByRole('button', { name: /^Gibraltar Eagle: / }).click();
  return page.getByTestId('event-sheet');
}

test('tapping a glyph of 15 January 2024 opens its card', async ({ page }) => {
  const card = await openGibraltarEagleCard(page);

  await expect(card.getByRole('heading')).toHaveText(
    'Missile strikes the Gibraltar Eagle in the Gulf of Aden',
  );
});

test('the app requests nothing from another origin', async ({ page }) => {
  const origins = new Set<string>();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await openGibraltarEagleCard(page);

  expect([...origins]).toEqual([process.env.E2E_PREVIEW_URL, process.env.E2E_BASE_URL]);
});
