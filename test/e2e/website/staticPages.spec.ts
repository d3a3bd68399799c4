import { expect, test } from '@playwright/test';

test.use({ javaScriptEnabled: false });

test.describe('About, without JavaScript', () => {
  test('says on its first screen that Groundtrack is not a warning system', async ({ page }) => {
    await page.goto('/about/');

    await expect(page.getByText('Groundtrack is not a warning system.')).toBeInViewport();
  });

  test('opens at the privacy statement from its link', async ({ page }) => {
    await page.goto('/about/#privacy');

    await expect(page.getByText('no data leaves the device except feed fetches')).toBeInViewport();
  });
});

test('an unknown address gets the 404 page', async ({ page }) => {
  const response = await page.goto('/unknown/page');

  expect(response?.status()).toBe(404);
  await expect(page.getByRole('heading')).toHaveText('Page not found');
});
