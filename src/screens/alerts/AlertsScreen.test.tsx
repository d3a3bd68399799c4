import { buildAlertDraft } from '@test/builders';
import { createFakeDevice } from '@test/fakes/createFakeDevice';
import {
  launchOnTab,
  pressControl,
  returnToForeground,
  setSwitch,
  syncDevice,
} from '@test/launchApp';
import { screen, waitFor } from '@testing-library/react-native';

import { HOUR_MS } from '@/models/calendar';

async function createDeviceWithRule() {
  const device = await createFakeDevice();
  const { alerts } = await syncDevice(device);
  await alerts.saveRule(buildAlertDraft());
  return device;
}

test('the switch disables a rule', async () => {
  const { services } = await launchOnTab('Alerts', await createDeviceWithRule());

  await setSwitch('Red Sea', false);

  await waitFor(() =>
    expect(services.alerts.rules.store.getState()).toMatchObject([{ enabled: false }]),
  );
});

test('the banner clears on return from Settings with notifications allowed', async () => {
  const device = await createDeviceWithRule();
  device.notifier.permissionStatus = 'denied';
  await launchOnTab('Alerts', device);
  await screen.findByText('Notifications are off');

  device.notifier.permissionStatus = 'granted';
  await returnToForeground();

  await waitFor(() => expect(screen.queryByText('Notifications are off')).toBeNull());
});

test('shows when the last check ran after 26 hours without one', async () => {
  const device = await createDeviceWithRule();
  device.clock.nowMs += 26 * HOUR_MS;
  device.server.failure = 'unreachable';

  await launchOnTab('Alerts', device);

  expect(await screen.findByText('Last checked 17 Jan 2024, 12:00')).toBeOnTheScreen();
});

test('sends a test notification', async () => {
  const device = await createDeviceWithRule();
  await launchOnTab('Alerts', device);

  await pressControl('Send a test notification');

  expect(device.notifier.notifications).toMatchObject([{ title: 'Test notification' }]);
});

test('shows an error, not the empty state, when storage cannot be read', async () => {
  const device = await createDeviceWithRule();
  device.storage.failsToRead = true;

  await launchOnTab('Alerts', device);

  expect(await screen.findByText('Couldn’t read your alerts')).toBeOnTheScreen();
  expect(screen.queryByText('Create your first alert')).toBeNull();
});
