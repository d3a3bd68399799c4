import type { ScreenDriver, ScreenStates } from '../ScreenDriver';

async function addMaps(driver: ScreenDriver, ...frontNames: string[]): Promise<void> {
  await driver.openLoadedApp('/settings/widgets');
  for (const frontName of frontNames) await driver.pressControls('Add map widget', frontName);
  await driver.page.getByRole('heading', { name: 'Conflict map' }).waitFor();
}

export const WIDGET_STATES: ScreenStates = {
  'widgets-none': (driver) => addMaps(driver),
  'widgets-list': (driver) => addMaps(driver, 'Ukraine', 'Red Sea', 'Israel–Iran'),
  async 'widgets-instructions'(driver) {
    await addMaps(driver);
    await driver.scrollToText(/^Add a widget/);
  },
  async 'widgets-theater'(driver) {
    await addMaps(driver, 'Ukraine', 'Sudan');
    await driver.pressControls('Sudan, Edit');
  },
  async 'widgets-never-synced'(driver) {
    driver.stub.failure = 'serverError';
    await addMaps(driver, 'Sudan');
  },
  async 'widgets-empty'(driver) {
    driver.stub.data.events = [];
    await addMaps(driver, 'Sudan', 'Eastern Congo');
  },
  async 'widgets-stale'(driver) {
    const { data } = driver.stub;
    data.fronts = data.fronts.map((front) => ({ ...front, staleSince: '2026-12-26T08:00:00Z' }));
    await addMaps(driver, 'Ukraine', 'Myanmar');
  },
};
