import { expect, test } from '@playwright/test';

import { DESKTOP, getButton, getEventCard, openEvent } from './homePage';

test.use({ ...DESKTOP, timezoneId: 'Pacific/Auckland' });

test('shows the time in UTC and in the visitor’s zone', async ({ page }) => {
  await openEvent(page, { occurredAt: '2024-01-15T13:05:00Z' });

  await expect(page.getByRole('definition')).toHaveText([
    '15 Jan 2024, 13:05',
    '16 Jan 2024, 02:05',
  ]);
});

test('shows only the unconverted date when the time is not reported', async ({ page }) => {
  await openEvent(page, { occurredAt: '2024-01-15T12:00:00Z', timePrecision: 'day' });

  await expect(page.getByRole('definition')).toHaveText(['15 Jan 2024', 'Time not reported']);
});

test('tags only the estimated position', async ({ page }) => {
  await openEvent(page, { launch: { lat: 15.3, lon: 44.2, estimated: true } });

  await expect(page.getByRole('listitem').filter({ hasText: 'Estimated position' })).toHaveText([
    /^Launch/,
  ]);
});

test('quotes casualties verbatim and names whose wording it is', async ({ page }) => {
  await openEvent(page, {
    casualtiesText: 'at least two injured',
    attribution: {
      name: 'Wikipedia contributors',
      url: 'https://example.org',
      license: 'CC BY-SA',
    },
  });

  const quotation = page.getByRole('figure', { name: 'Casualties, as stated by Wikipedia' });
  await expect(quotation.getByRole('blockquote')).toHaveText('at least two injured');
});

test('shows the note of a corrected event', async ({ page }) => {
  await openEvent(page, { correctionNote: 'The time was wrong.' });

  await expect(getEventCard(page)).toContainText('Correction The time was wrong.');
});

test('offers no replay for an event without coordinates', async ({ page }) => {
  await openEvent(page, { launch: null, impact: null });

  await expect(getEventCard(page)).toContainText('Location not reported');
  await expect(getButton(page, 'Replay on globe')).toBeHidden();
});
