import type { ScreenDriver, ScreenStates } from '../ScreenDriver';

async function openNewRule(driver: ScreenDriver): Promise<void> {
  await driver.openLoadedApp('/alerts');
  await driver.pressControls('Create alert');
}

async function createRules(driver: ScreenDriver): Promise<void> {
  await openNewRule(driver);
  await driver.page.getByLabel('Name').fill('Shipping lanes');
  await driver.pressControls('Red Sea', 'Stay silent', 'Tell me when a status changes', 'Save');
  await driver.pressControls('New alert', 'Ukraine', 'Sudan', 'Severity 4 and above', 'Save');
}

export const SETTINGS_STATES: ScreenStates = {
  'alerts-empty': (driver) => driver.openLoadedApp('/alerts'),
  'alerts-rules': createRules,
  async 'alerts-notifications-off'(driver) {
    await createRules(driver);
    await driver.setDeviceState({ permissionStatus: 'denied' });
  },
  'editor-new': openNewRule,
  async 'editor-edit'(driver) {
    await createRules(driver);
    await driver.pressControls('Edit Shipping lanes');
    await driver.scrollToText('Delete alert');
  },
  async 'editor-invalid'(driver) {
    await openNewRule(driver);
    await driver.page.getByLabel('Name').fill('A name that is longer than forty characters');
    await driver.pressControls('Save');
  },
  async 'editor-straits'(driver) {
    await openNewRule(driver);
    await driver.pressControls('Tell me when a status changes', /^Straits/, 'Kerch Strait');
  },
  settings: (driver) => driver.openLoadedApp('/settings'),
  async about(driver) {
    await driver.openLoadedApp('/settings');
    await driver.pressControls(/^About/);
  },
};
