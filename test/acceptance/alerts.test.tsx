import { buildEvent, buildStrait } from '@test/builders';
import { createFakeDevice, type FakeDevice } from '@test/fakes/createFakeDevice';
import { getTimeHoursAgo } from '@test/fakes/FakeClock';
import { launchApp, openTab, pressControl, setSwitch, syncDevice } from '@test/launchApp';
import { screen } from '@testing-library/react-native';

import { createServices } from '@/services/createServices';

const severeEvent = buildEvent({ theater: 'red_sea', severity: 4, occurredAt: getTimeHoursAgo(0) });

/** Saves a Red Sea rule with minimum severity 3 through the editor, with the named switches on. */
async function createRule(device: FakeDevice, switchLabels: string[] = []) {
  await syncDevice(device);
  await launchApp(device);
  await openTab('Alerts');
  await pressControl('Create alert');
  await pressControl('Red Sea');
  await pressControl('Severity 3 and above');
  for (const label of switchLabels) await setSwitch(label, true);
  await pressControl('Save');
  await screen.findByLabelText('Edit Red Sea');
}

/** Runs the check as the background task does: with new services and without React. */
async function runBackgroundCheck(device: FakeDevice) {
  await createServices(device).syncFeed();
}

test('check 1: a fresh install shows "Create your first alert" and no rules', async () => {
  await launchApp(await createFakeDevice());

  await openTab('Alerts');

  expect(await screen.findByText('Create your first alert')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});

test('check 3: a new matching event notifies once in two checks', async () => {
  const device = await createFakeDevice();
  await createRule(device);
  device.server.data.events = [severeEvent];

  await runBackgroundCheck(device);
  await runBackgroundCheck(device);

  expect(device.notifier.notifications).toHaveLength(1);
});

test('check 4: an event found at 23:30 in quiet hours 22:00–07:00 never notifies', async () => {
  const device = await createFakeDevice();
  await createRule(device, ['Stay silent']);
  device.server.data.events = [severeEvent];

  device.clock.setTime('2024-01-17T23:30:00Z');
  await runBackgroundCheck(device);
  device.clock.setTime('2024-01-18T07:00:00Z');
  await runBackgroundCheck(device);

  expect(device.notifier.notifications).toEqual([]);
});

test('check 5: a strait that changes from open to restricted notifies with both', async () => {
  const device = await createFakeDevice({ straits: [buildStrait({ status: 'open' })] });
  await createRule(device, ['Tell me when a status changes']);
  device.server.data.straits = [buildStrait({ status: 'restricted' })];

  await runBackgroundCheck(device);

  expect(device.notifier.notifications).toMatchObject([
    { title: 'Strait of Hormuz: status now restricted' },
  ]);
});

test('check 10: with permission denied, the rule is saved and the banner shows', async () => {
  const device = await createFakeDevice();
  device.notifier.permissionStatus = 'denied';

  await createRule(device);

  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  expect(await createServices(device).alerts.rules.loadState()).toHaveLength(1);
});
