import type { ReportedEvent } from '@/models/api';

import type { ScreenDriver, ScreenStates } from '../ScreenDriver';

const EVENT_ID = 'rs-2024-01-15-gibraltar-eagle';

async function openEventDay(driver: ScreenDriver): Promise<void> {
  await driver.openLoadedApp(`/replay/${EVENT_ID}`);
  await driver.pressControls('Show the whole day');
}

async function openCard(driver: ScreenDriver, fields: Partial<ReportedEvent> = {}): Promise<void> {
  driver.updateEvent(EVENT_ID, fields);
  await driver.openLoadedApp(`/replay/${EVENT_ID}`);
  await driver.pressControls(/^Details of/);
}

export const GLOBE_STATES: ScreenStates = {
  async 'globe-loading'(driver) {
    driver.stub.delayMs = 60_000;
    await driver.page.route('**/globe/', (route) => route.fulfill({ body: '' }));
    await driver.openApp('/');
  },
  'globe-day': (driver) => driver.openLoadedApp('/'),
  'globe-playing': (driver) => driver.openLoadedApp(`/replay/${EVENT_ID}`),
  async 'globe-paused'(driver) {
    await openEventDay(driver);
    await driver.pressControls('Replay position');
  },
  async 'globe-empty-day'(driver) {
    driver.stub.data.events = [];
    await driver.openLoadedApp('/');
  },
  async 'globe-needs-connection'(driver) {
    await driver.openLoadedApp(`/replay/${EVENT_ID}`);
    await driver.setDeviceState({ isOffline: true });
    await driver.pressControls(/^16 Jan 2024,/);
  },
  async 'globe-2d-fallback'(driver) {
    await driver.page.route('**/globe/', (route) => route.abort());
    await openEventDay(driver);
  },
  async 'globe-list'(driver) {
    await openEventDay(driver);
    await driver.pressControls('List view');
  },
  async 'globe-calendar'(driver) {
    await driver.openLoadedApp('/');
    await driver.pressControls(/Choose a day/);
  },
  async 'globe-legend'(driver) {
    await driver.openLoadedApp('/');
    await driver.pressControls('Legend');
  },
  async 'globe-cluster'(driver) {
    const { data } = driver.stub;
    const occurredAt = '2026-12-28T12:00:00Z';
    const position = {
      impact: { lat: 50.45, lon: 30.52 },
      launch: null,
      interception: null,
      hardware: [],
    };
    const kyivEvents = data.events.filter(({ title }) => title.includes('Kyiv')).slice(-3);
    data.events = kyivEvents.map((event) => ({ ...event, ...position, occurredAt }));
    await driver.openLoadedApp('/');
    await driver.page
      .frameLocator('iframe')
      .getByRole('button', { name: /^3 events/ })
      .click();
  },
  'card-full': (driver) => openCard(driver),
  async 'card-estimated'(driver) {
    await openCard(driver);
    await driver.scrollToText('Estimated position');
  },
  'card-date-only': (driver) => openCard(driver, { timePrecision: 'day' }),
  'card-corrected': (driver) =>
    openCard(driver, { correctionNote: 'Sample note: the position was corrected.' }),
  'card-long-text': (driver) =>
    openCard(driver, {
      title: 'Sample of a very long title that names Kamianets-Podilskyi. '.repeat(2),
      summary: 'Sample of a very long summary. '.repeat(30),
    }),
  async 'card-no-location'(driver) {
    driver.updateEvent(EVENT_ID, { launch: null, impact: null, hardware: [] });
    await driver.openLoadedApp(`/replay/${EVENT_ID}`);
  },
  async 'card-retracted'(driver) {
    driver.stub.data.retractions = { sample: 'Sample note: the outlet withdrew its report.' };
    await driver.openLoadedApp('/replay/sample');
  },
  'card-not-found': (driver) => driver.openLoadedApp('/replay/unknown'),
};

export const WEBSITE_STATES: ScreenStates = {
  'website-home': (driver) => driver.openWebsite('/'),
  'website-event': (driver) => driver.openWebsite(`/e/${EVENT_ID}`),
  'website-about': (driver) => driver.openWebsite('/about/'),
  'website-not-found': (driver) => driver.openWebsite('/unknown'),
};
