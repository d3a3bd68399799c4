import { expect, type Page } from '@playwright/test';
import { buildEvent } from '@test/builders';

import type { ReportedEvent } from '@/models/api';

import { stubArchive } from './stubs';

/** With reduced motion the camera cuts, which costs software WebGL far less than a flight. */
const contextOptions = { reducedMotion: 'reduce' } as const;

export const PHONE = { viewport: { width: 390, height: 844 }, contextOptions };
export const SMALL_PHONE = { viewport: { width: 320, height: 568 }, contextOptions };
export const DESKTOP = { viewport: { width: 1280, height: 720 }, contextOptions };

/** One of the editorial records that the test server publishes. */
export const PUBLISHED_EVENT = {
  id: 'rs-2024-01-15-gibraltar-eagle',
  title: /Gibraltar Eagle/,
  path: '/e/rs-2024-01-15-gibraltar-eagle',
  dayPath: '/?day=2024-01-15',
};

export const MORNING_EVENT = buildEvent({
  id: 'morning',
  title: 'Morning strike',
  occurredAt: '2024-01-15T06:00:00Z',
});

export const EVENING_EVENT = buildEvent({
  id: 'evening',
  title: 'Evening strike',
  occurredAt: '2024-01-15T18:00:00Z',
});

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const getGlobe = (page: Page) => page.getByRole('region', { name: 'Globe', exact: true });

export const getReplayControls = (page: Page) => page.getByRole('region', { name: 'Replay' });

export const getRail = (page: Page) => page.getByRole('listbox', { name: 'Days' });

export const getDayList = (page: Page) => page.getByRole('region', { name: 'Events of the day' });

export const getEventLink = (page: Page, name: string | RegExp) =>
  page.getByRole('main').getByRole('link', { name });

export const getEventCard = (page: Page) =>
  page.getByRole('region', { name: 'Event', exact: true });

export const getEventTitle = (page: Page) => getEventCard(page).getByRole('heading', { level: 2 });

export const getStatus = (page: Page, hasText: string) =>
  page.getByRole('status').filter({ hasText });

export async function waitForGlobe(page: Page) {
  await expect(getGlobe(page)).toHaveAttribute('aria-busy', 'false', { timeout: 60_000 });
}

/** Opens the home page on an archive that holds only events. */
export async function openArchive(page: Page, events: ReportedEvent[]) {
  await stubArchive(page, events);
  await page.goto('/');
}

/** Opens the link to an event that has overrides, in an archive that holds only that event. */
export async function openEvent(page: Page, overrides: Partial<ReportedEvent> = {}) {
  const event = buildEvent(overrides);
  await stubArchive(page, [event]);
  await page.goto(`/e/${event.id}`);
}
