import { buildAlertDraft } from '@test/builders';
import { createFakeDevice, type FakeDevice } from '@test/fakes/createFakeDevice';
import { launchOnTab, pressControl, setSwitch } from '@test/launchApp';
import { fireEvent, screen } from '@testing-library/react-native';

import { STRAIT_NAMES } from '@/constants/vocabulary';
import { createServices } from '@/services/createServices';

const STRAIT_SWITCH_LABEL = 'Tell me when a status changes';

async function openNewRule() {
  const device = await createFakeDevice();
  await launchOnTab('Alerts', device);
  await pressControl('Create alert');
  return device;
}

async function openExistingRule() {
  const device = await createFakeDevice();
  await createServices(device).alerts.saveRule(buildAlertDraft());
  await launchOnTab('Alerts', device);
  await pressControl('Edit Red Sea');
  return device;
}

async function saveRule() {
  await pressControl('Save');
  await screen.findByLabelText('Send a test notification');
}

function readStoredRules(device: FakeDevice) {
  return createServices(device).alerts.rules.loadState();
}

test('asks for permission when the first rule is saved', async () => {
  const device = await openNewRule();
  await pressControl('Sudan');

  await saveRule();

  expect(device.notifier.permissionRequestCount).toBe(1);
});

test('says before the first save that this is not a warning system', async () => {
  await openNewRule();

  expect(screen.getByText(/This is not a warning system/)).toBeOnTheScreen();
});

test('requires a front or strait changes', async () => {
  await openNewRule();

  await pressControl('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Choose at least one front/);
});

test('rejects a name above 40 characters', async () => {
  await openExistingRule();
  await fireEvent.changeText(screen.getByLabelText('Name'), 'x'.repeat(41));

  await pressControl('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/at most 40 characters/);
});

test('a default name follows a change of fronts', async () => {
  const device = await openExistingRule();
  await pressControl('Sudan');

  await saveRule();

  expect(await readStoredRules(device)).toMatchObject([{ name: 'Red Sea, Sudan' }]);
});

test('stores edited quiet hours', async () => {
  const device = await openExistingRule();
  await setSwitch('Stay silent', true);
  await fireEvent.changeText(screen.getByLabelText('From'), '23:15');

  await saveRule();

  expect(await readStoredRules(device)).toMatchObject([{ quietStart: '23:15', quietEnd: '07:00' }]);
});

test('selects all straits when strait changes are switched on', async () => {
  await openNewRule();

  await setSwitch(STRAIT_SWITCH_LABEL, true);

  expect(screen.getByText('All straits')).toBeOnTheScreen();
});

test('switches strait changes off when the last strait is deselected', async () => {
  const device = await openExistingRule();
  await setSwitch(STRAIT_SWITCH_LABEL, true);
  await pressControl(/^Straits/);

  for (const name of Object.values(STRAIT_NAMES)) await pressControl(name);
  await pressControl('Back');
  await saveRule();

  expect(await readStoredRules(device)).toMatchObject([{ straitChanges: false }]);
});

test('deletes a rule after confirmation', async () => {
  const device = await openExistingRule();

  await pressControl('Delete alert');

  expect(await screen.findByText('Create your first alert')).toBeOnTheScreen();
  expect(await readStoredRules(device)).toEqual([]);
});

test('keeps a rule when its deletion is declined', async () => {
  const device = await openExistingRule();
  device.confirmAction.mockResolvedValue(false);

  await pressControl('Delete alert');

  expect(await readStoredRules(device)).toHaveLength(1);
});

test('keeps the draft when discarding is declined', async () => {
  const device = await openNewRule();
  device.confirmAction.mockResolvedValue(false);
  await pressControl('Sudan');

  await pressControl('Cancel');

  expect(screen.getByLabelText('Sudan')).toBeChecked();
});

test('keeps the draft and says so when saving fails', async () => {
  const device = await openNewRule();
  await pressControl('Sudan');
  device.storage.failsToWrite = true;

  await pressControl('Save');

  expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Sudan')).toBeChecked();
});
