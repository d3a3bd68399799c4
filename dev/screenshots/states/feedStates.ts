import type { ReportedEvent } from '@/models/api';

import type { ScreenDriver, ScreenStates } from '../ScreenDriver';

const RECENT_EVENT_ID = 'rs-2026-12-26-riyadh';

/** Returns the states that Feed and Theaters share, since both show the feed. */
function buildSyncStates(screen: 'feed' | 'theaters'): ScreenStates {
  const path = `/${screen}`;
  return {
    [`${screen}-loaded`]: (driver) => driver.openLoadedApp(path),
    async [`${screen}-loading`](driver) {
      driver.stub.delayMs = 60_000;
      await driver.openApp(path);
    },
    async [`${screen}-offline`](driver) {
      await driver.openLoadedApp(path);
      await driver.setDeviceState({ isOffline: true });
    },
    async [`${screen}-failed`](driver) {
      driver.stub.failure = 'serverError';
      await driver.openLoadedApp(path);
    },
    async [`${screen}-stale`](driver) {
      const { data } = driver.stub;
      data.fronts = data.fronts.map((front) =>
        front.id === 'ukraine' ? { ...front, staleSince: '2026-12-20T08:00:00Z' } : front,
      );
      await driver.openLoadedApp(path);
    },
    async [`${screen}-empty`](driver) {
      const { data } = driver.stub;
      data.events = [];
      data.fronts = data.fronts.map((front) => ({ ...front, counts7d: [0, 0, 0, 0, 0, 0, 0] }));
      await driver.openLoadedApp(path);
    },
  };
}

async function openStrikeDetail(
  driver: ScreenDriver,
  fields: Partial<ReportedEvent> = {},
): Promise<void> {
  const { data } = driver.stub;
  data.events = data.events.filter(({ id }) => id === RECENT_EVENT_ID);
  driver.updateEvent(RECENT_EVENT_ID, fields);
  await driver.openLoadedApp('/feed');
  await driver.page.getByTestId('event-row').click();
}

async function searchArchive(driver: ScreenDriver, text: string): Promise<void> {
  await driver.openLoadedApp('/feed');
  await driver.pressControls('Search');
  await driver.page.getByLabel('Search the archive').fill(text);
  await driver.waitUntilLoaded();
}

export const FEED_STATES: ScreenStates = {
  ...buildSyncStates('feed'),
  'feed-filtered': (driver) => driver.openLoadedApp('/feed/red_sea'),
  'feed-filtered-empty': (driver) => driver.openLoadedApp('/feed/east_congo'),
  // The preview has no Mapbox, so each of these also shows the map without tiles.
  'detail-path': (driver) => openStrikeDetail(driver),
  'detail-single-point': (driver) =>
    openStrikeDetail(driver, { launch: null, interception: null, hardware: [] }),
  'detail-no-location': (driver) =>
    openStrikeDetail(driver, { launch: null, interception: null, impact: null, hardware: [] }),
  'search-initial': (driver) => searchArchive(driver, ''),
  'search-results': (driver) => searchArchive(driver, 'kyiv drone'),
  async 'search-none'(driver) {
    await searchArchive(driver, 'atlantis');
    await driver.pressControls('More filters', 'Naval');
  },
  async 'search-needs-connection'(driver) {
    driver.stub.failure = 'serverError';
    await searchArchive(driver, '');
  },
  ...buildSyncStates('theaters'),
  async 'theaters-straits'(driver) {
    await driver.openLoadedApp('/theaters');
    await driver.scrollToText('Kerch');
  },
  async 'theaters-strait-sources'(driver) {
    await driver.openLoadedApp('/theaters');
    await driver.pressControls(/Hormuz/);
  },
};
